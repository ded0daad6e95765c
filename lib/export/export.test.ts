import { i18n } from '~/locales/i18n';
import { createDocument, createTranscript } from '~/tests/support/search/documentFixtures';

import { createExportContent } from './createExportContent';
import { formatHtml } from './formatHtml';
import { formatMarkdown } from './formatMarkdown';
import { formatPlainText } from './formatPlainText';

const AMBIGUOUS_LINE = '3~5명 10~12시 **예산(안)**을 <b>x</b>';
const SEGMENTS = createTranscript([
  { text: 'Shall we start?', translation: '시작할까요?' },
  'Yes.',
]);
const MEETING_FIELDS = {
  createdAt: new Date(2020, 0, 6, 10, 30),
  recordingId: 'document',
  body: '## Summary\n\nLaunch stays.\n\n## Agenda\n\n## Decisions\n\n- Cap the **budget** [00:05]',
  speakers: [
    { label: 'SPK0', name: 'Jiwoo', userId: null, talkTimeMs: 0 },
    { label: 'SPK1', name: null, userId: null, talkTimeMs: 0 },
  ],
};

function createContent({ tasks = [], segments = [], projectName, ...fields } = {}) {
  const document = createDocument({ ...MEETING_FIELDS, ...fields });
  return createExportContent({
    document,
    projectName,
    tasks,
    segments,
    language: 'en',
    t: i18n.getFixedT('en'),
  });
}

describe('formatPlainText', () => {
  it('writes minutes without markup, times or empty sections', () => {
    const content = createContent({
      projectName: 'App launch',
      keywords: ['launch', 'budget'],
      referencedSources: [{ title: 'Beta report', segmentIndex: null, startMs: null }],
      tasks: [
        {
          title: 'Send the report',
          done: false,
          assigneeName: 'Minsu',
          dueAt: new Date(2020, 0, 10, 18),
        },
        { title: 'Book a room', done: true, assigneeName: null, dueAt: null },
      ],
    });

    expect(formatPlainText(content)).toBe(`Weekly sync
Minutes · Mon, Jan 6, 2020, 10:30
Project: App launch
Speakers: Jiwoo, Speaker 2
Keywords: launch, budget

■ Summary
Launch stays.

■ Decisions
• Cap the budget

■ Action items
☐ Send the report — Minsu · due Fri, Jan 10, 2020, 18:00
☑ Book a room

■ Referenced sources
• Beta report`);
  });

  it('ends with the transcript and its translation', () => {
    expect(formatPlainText(createContent({ segments: SEGMENTS })).split('■ Transcript\n')[1]).toBe(
      'Jiwoo (00:00): Shall we start?\n> 시작할까요?\n\nSpeaker 2 (00:05): Yes.'
    );
  });

  it("keeps a point's time when the transcript is included", () => {
    expect(formatPlainText(createContent({ segments: SEGMENTS }))).toContain(
      'Cap the budget [00:05]'
    );
  });

  it('keeps a time in a typed document', () => {
    expect(formatPlainText(createContent({ recordingId: null, body: 'Lunch [12:30]' }))).toContain(
      'Lunch [12:30]'
    );
  });

  it('writes no times for a transcript without them', () => {
    expect(formatPlainText(createContent({ segments: SEGMENTS, hasTimestamps: false }))).toContain(
      'Speaker 2: Yes.'
    );
  });

  it("keeps a link's address", () => {
    expect(formatPlainText(createContent({ body: '[plan](https://example.com/plan)' }))).toContain(
      'plan (https://example.com/plan)'
    );
  });

  it('keeps tildes and HTML as text', () => {
    expect(formatPlainText(createContent({ body: AMBIGUOUS_LINE }))).toContain(
      '3~5명 10~12시 예산(안)을 <b>x</b>'
    );
  });
});

describe('formatMarkdown', () => {
  it.each([
    [
      'uses HTML for bold text that CommonMark would not close',
      '**예산(안)**을',
      '<strong>예산(안)</strong>을',
    ],
    ['uses HTML for bold text after an emoji', '😀**(안)**', '😀<strong>(안)</strong>'],
    ['uses HTML for adjacent emphasis', '*a`b`*', '<em>a</em><em>`b`</em>'],
    ['keeps a link after an exclamation mark', 'Go\\![a](mailto:a)', 'Go\\![a](<mailto:a>)'],
    ['escapes tildes and HTML', '3~5명 10~12시 <b>x</b>', '3\\~5명 10\\~12시 \\<b>x\\</b>'],
    ['keeps consecutive lines apart', 'First\nSecond', 'First\n\nSecond'],
    ['nests a list by one level at a time', '1. a\n      - b\n2. c', '1. a\n    - b\n2. c'],
    ['does not indent a paragraph into a code block', 'a\n    b', 'a\n\nb'],
    ['keeps a code block', '```\na < b\n  c\n```', '````\na < b\n  c\n````'],
    ['keeps a backtick in inline code', '`` a`b ``', '`` a`b ``'],
    ['keeps spaces outside emphasis markers', '**a *b* c**', '**a** ***b*** **c**'],
    ['keeps a link', '[plan](https://example.com/a_(b))', '[plan](<https://example.com/a_(b)>)'],
  ])('%s', (_description, body, expectedMarkdown) => {
    expect(formatMarkdown(createContent({ body }))).toContain(`\n\n${expectedMarkdown}\n`);
  });

  it('writes action items as a task list', () => {
    const tasks = [{ title: 'Check *all* links', done: true, assigneeName: 'Minsu', dueAt: null }];

    expect(formatMarkdown(createContent({ tasks }))).toContain(
      '- [x] Check \\*all\\* links — Minsu'
    );
  });
});

describe('formatHtml', () => {
  it('shows tildes, Korean bold text and HTML as the author meant', () => {
    expect(formatHtml(createContent({ body: AMBIGUOUS_LINE }), 'ko')).toContain(
      '3~5명 10~12시 <strong>예산(안)</strong>을 &lt;b&gt;x&lt;/b&gt;'
    );
  });

  it('escapes every user text', () => {
    const text = '<img src=x>';
    const content = createContent({
      title: text,
      projectName: text,
      body: `## ${text}\n### ${text}\n- ${text}\n\`\`\`\n${text}\n\`\`\``,
      keywords: [text],
      speakers: [{ label: 'SPK0', name: text, userId: null, talkTimeMs: 0 }],
      referencedSources: [{ title: text, segmentIndex: null, startMs: null }],
      tasks: [{ title: text, done: false, assigneeName: text, dueAt: null }],
      segments: createTranscript([{ text, translation: text }]),
    });

    expect(formatHtml(content, 'en')).not.toContain('<img');
  });

  it("escapes a quote in a link's address", () => {
    expect(formatHtml(createContent({ body: '[a](https://example.com/"b)' }), 'en')).toContain(
      'href="https://example.com/&quot;b"'
    );
  });
});
