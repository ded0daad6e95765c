import { range, sumBy } from 'es-toolkit';

import { TEMPLATE_SECTIONS } from '~/api/model/template';
import { createChatClient, startChatServer } from '~/tests/support/startChatServer';
import { stopLoopbackServers } from '~/tests/support/startLoopbackServer';

import { ChatMinutesGenerator } from './ChatMinutesGenerator';
import { estimateTokenCount } from './tokens';

const DECISION = '광고 예산은 1,200만 원으로 결정할게요.';
const REQUEST = '민수 씨, 보고서를 금요일까지 보내 주세요.';
const ACTION_ITEM = {
  title: '보고서 보내기',
  assigneeName: '민수 씨',
  isSelfAssigned: false,
  deadlinePhrase: '금요일까지',
};

afterEach(stopLoopbackServers);

function createSegments(segmentCount, textsByIndex) {
  return range(segmentCount).map((index) => ({
    index,
    speakerLabel: '화자 1',
    text: textsByIndex[index] ?? '지난주에 나온 의견을 하나씩 다시 살펴보겠습니다.',
  }));
}

const SHORT_TRANSCRIPT = createSegments(2, { 0: DECISION, 1: REQUEST });
const LONG_TRANSCRIPT = createSegments(3_000, { 5: REQUEST, 2_000: DECISION, 2_999: REQUEST });

/** The model reports a decision or a task only if it receives the segment. */
function generateReply({ promptName, input }) {
  if (promptName === 'overview') {
    return { title: '전체 제목', summary: '전체 요약', keywords: ['전체'] };
  }
  function findIndexes(text) {
    return input.segments.filter((row) => row[2] === text).map(([index]) => index);
  }
  return {
    title: '제목',
    summary: `${input.segments[0][0]}번부터의 요약`,
    keywords: ['예산'],
    sections: [
      {
        key: 'decisions',
        points: findIndexes(DECISION).map((segmentIndex) => ({ text: DECISION, segmentIndex })),
      },
    ],
    actionItems: findIndexes(REQUEST).map((segmentIndex) => ({ ...ACTION_ITEM, segmentIndex })),
    referencedSources: [],
  };
}

function generateMinutes({ origin }, overrides, contextTokenCount) {
  return new ChatMinutesGenerator(createChatClient(origin, contextTokenCount)).generateMinutes({
    template: 'minutes',
    language: 'ko',
    memberNames: ['김민수'],
    segments: SHORT_TRANSCRIPT,
    signal: new AbortController().signal,
    ...overrides,
  });
}

describe('a transcript that fits the context', () => {
  it('sends the members and the transcript in one request', async () => {
    const server = await startChatServer(generateReply);

    await generateMinutes(server);

    expect(server.calls.map(({ input }) => input)).toEqual([
      {
        memberNames: ['김민수'],
        segments: [
          [0, '화자 1', DECISION],
          [1, '화자 1', REQUEST],
        ],
      },
    ]);
  });

  it('returns the reply with every section of the template', async () => {
    const server = await startChatServer(generateReply);

    await expect(generateMinutes(server)).resolves.toEqual({
      title: '제목',
      summary: '0번부터의 요약',
      keywords: ['예산'],
      sections: [
        { key: 'agenda', points: [] },
        { key: 'discussion', points: [] },
        { key: 'decisions', points: [{ text: DECISION, segmentIndex: 0 }] },
      ],
      actionItems: [{ ...ACTION_ITEM, segmentIndex: 1 }],
      referencedSources: [],
    });
  });

  it('uses one request for 3,000 segments in a large context', async () => {
    const server = await startChatServer(generateReply);

    await generateMinutes(server, { segments: LONG_TRANSCRIPT }, 131_072);

    expect(server.calls).toHaveLength(1);
  });

  it.each(Object.entries(TEMPLATE_SECTIONS))(
    'explains each section of the %s template',
    async (template, sectionKeys) => {
      const server = await startChatServer((call) => ({ ...generateReply(call), sections: [] }));

      await generateMinutes(server, { template });

      const { systemMessage } = server.calls[0];
      expect(sectionKeys.filter((key) => systemMessage.includes(`- ${key}: `))).toEqual(
        sectionKeys
      );
    }
  );

  it('names the language to write in', async () => {
    const server = await startChatServer(generateReply);

    await generateMinutes(server, { language: 'ja' });

    expect(server.calls[0].systemMessage).toContain('Write in Japanese');
  });

  it('rejects a reply without actionItems', async () => {
    const server = await startChatServer((call) => ({
      ...generateReply(call),
      actionItems: undefined,
    }));

    await expect(generateMinutes(server)).rejects.toThrow('path="actionItems"');
  });

  it('rejects when the signal is aborted', async () => {
    const server = await startChatServer(generateReply);

    await expect(generateMinutes(server, { signal: AbortSignal.abort() })).rejects.toThrow(
      'AbortError'
    );
  });
});

describe('a transcript that exceeds the context', () => {
  let server;
  let minutes;

  beforeAll(async () => {
    server = await startChatServer(generateReply);
    minutes = await generateMinutes(server, { segments: LONG_TRANSCRIPT }, 16_384);
  });

  it('sends every segment exactly once', () => {
    const rows = server.calls.flatMap(({ input }) => input.segments ?? []);

    expect(rows.map(([index]) => index)).toEqual(range(3_000));
  });

  it('fits each request and its longest reply in the context', () => {
    const tokenCounts = server.requests
      .map(({ body }) => JSON.parse(body))
      .map(
        (payload) =>
          payload.max_tokens + sumBy(payload.messages, ({ content }) => estimateTokenCount(content))
      );

    expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(16_384);
  });

  it('keeps the decision that only segment 2,000 holds', () => {
    expect(minutes.sections).toContainEqual({
      key: 'decisions',
      points: [{ text: DECISION, segmentIndex: 2_000 }],
    });
  });

  it('keeps the action items of the first and the last part', () => {
    expect(minutes.actionItems.map(({ segmentIndex }) => segmentIndex)).toEqual([5, 2_999]);
  });

  it('gives the summary of every part to the overview request', () => {
    const partSummaries = server.calls.slice(0, -1).map((call) => generateReply(call).summary);

    expect(server.calls.at(-1).input.parts.map(({ summary }) => summary)).toEqual(partSummaries);
  });

  it('takes the title, summary and keywords from the overview', () => {
    expect(minutes).toMatchObject({ title: '전체 제목', summary: '전체 요약', keywords: ['전체'] });
  });
});
