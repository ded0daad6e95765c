import { screen } from '@testing-library/react-native';

import { askQuestionCallable } from '~/api/model/ask';
import { createDocument } from '~/tests/support/search/documentFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable, renderApp, TEST_GROUP_ID } from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const CITATION = {
  groupId: TEST_GROUP_ID,
  documentId: 'plan',
  documentTitle: 'Launch plan',
  meetingDate: new Date(2020, 0, 7),
  quote: "Let's cap it.",
  speakerName: 'Jiwoo',
  segmentIndex: 8,
  startMs: 1_300_000,
};

function mockAnswer(citation = CITATION) {
  const answer = {
    sentences: [{ text: 'It is capped.', citationIndexes: [0] }],
    citations: [citation],
  };
  return mockCallable(askQuestionCallable, () => ({ answer }));
}

function renderAsk(options = {}) {
  return renderApp({ route: 'Ask', params: { groupId: TEST_GROUP_ID }, ...options });
}

async function sendQuestion(question = 'What is the budget?') {
  await typeText('Ask about past meetings', question);
  await pressControl('Send');
}

describe('Ask', () => {
  it("shows a citation's document, date, time and line", async () => {
    mockAnswer();
    await renderAsk();

    await sendQuestion();

    expect(await screen.findByRole('button', { name: /^Source 1/ })).toHaveTextContent(
      /Launch plan.*Jan 7, 2020.*21:40.*Jiwoo: “Let's cap it.”/
    );
  });

  it.each([
    ['a transcript line', CITATION, { segmentIndex: 8 }],
    ['the time of a body line', { ...CITATION, segmentIndex: null }, { timeMs: 1_300_000 }],
  ])('opens a citation at %s', async (_description, citation, position) => {
    mockAnswer(citation);
    const { navigation } = await renderAsk();
    await sendQuestion();

    await pressControl(/^Source 1/);

    expect(navigation.getCurrentRoute().params).toEqual({
      groupId: TEST_GROUP_ID,
      documentId: 'plan',
      ...position,
    });
  });

  it('asks a suggested question', async () => {
    const askQuestion = mockAnswer();
    const document = createDocument({ recordingId: 'plan', keywords: ['budget'] });
    await renderAsk({ documents: { [`groups/${TEST_GROUP_ID}/documents/plan`]: document } });
    const question = 'What did we decide about “budget”?';

    await pressControl(question);

    expect(askQuestion).toHaveBeenCalledWith({ groupId: TEST_GROUP_ID, question, language: 'en' });
  });

  it('asks in all groups after the switch', async () => {
    const askQuestion = mockAnswer();
    await renderAsk();

    await pressControl('All my groups');
    await sendQuestion();

    expect(askQuestion).toHaveBeenCalledWith(expect.objectContaining({ groupId: null }));
  });

  it('retries a failed question without repeating it', async () => {
    mockAnswer().mockRejectedValueOnce({ code: 'functions/internal' });
    await renderAsk();
    await sendQuestion();

    await pressControl('Retry');

    await screen.findByText(/It is capped/);
    expect(screen.getAllByText('What is the budget?')).toHaveLength(1);
  });

  it('explains the rate limit', async () => {
    mockAnswer().mockRejectedValue({
      code: 'functions/resource-exhausted',
      details: { code: 'rate-limited' },
    });
    await renderAsk();

    await sendQuestion();

    expect(await screen.findByText(/60 questions an hour/)).toBeOnTheScreen();
  });

  it.each([
    ['over the length limit', true, '가'.repeat(501), 'Use at most 500 characters.'],
    ['offline', false, 'Who pays?', 'This needs an internet connection.'],
  ])('keeps a question unsent %s', async (_description, isOnline, question, expectedReason) => {
    await renderAsk({ isOnline });

    await sendQuestion(question);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask about past meetings')).toHaveDisplayValue(question);
  });
});
