import { getSampleScript } from '../../samples/scripts';
import { FakeAnswerGenerator } from './FakeAnswerGenerator';

function generateAnswer(question, scriptId) {
  const lines = getSampleScript(scriptId).segments.map(({ text }, lineId) => ({
    lineId,
    speakerName: null,
    text,
  }));
  const sources = [{ documentTitle: scriptId, meetingDate: new Date(0), lines }];
  return new FakeAnswerGenerator().generateAnswer({ question, sources });
}

it.each([
  ['광고 예산은 얼마로 정했나요?', 'ko-minutes', '1,200만 원', 8],
  ['What did we decide about the ad budget?', 'en-minutes', '12 million won', 8],
  ['Who sends the report?', 'en-minutes', 'Minsu', 10],
])(
  'answers "%s" with the line that holds the answer',
  async (question, scriptId, expectedText, lineId) => {
    const { sentences } = await generateAnswer(question, scriptId);

    expect(sentences[0]).toEqual({
      text: expect.stringContaining(expectedText),
      lineIds: [lineId],
    });
  }
);

it.each(['Who is booking the launch party venue?', 'What?'])(
  'abstains from "%s"',
  async (question) => {
    await expect(generateAnswer(question, 'en-minutes')).resolves.toEqual({ sentences: [] });
  }
);

it('quotes the transcript instead of the minutes that repeat it', async () => {
  const lines = [
    { lineId: 0, speakerName: null, text: 'The budget is final.' },
    { lineId: 1, speakerName: 'Emma', text: 'So the budget is final.' },
  ];
  const sources = [{ documentTitle: 'Plan', meetingDate: new Date(0), lines }];

  const { sentences } = await new FakeAnswerGenerator().generateAnswer({
    question: 'Budget?',
    sources,
  });

  expect(sentences).toEqual([{ text: 'So the budget is final.', lineIds: [1] }]);
});
