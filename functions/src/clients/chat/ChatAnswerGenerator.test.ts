import { createChatClient, startChatServer } from '~/tests/support/startChatServer';
import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { ChatAnswerGenerator } from './ChatAnswerGenerator';

const QUESTION = 'What is the ad budget?';
const LINES = [{ lineId: 7, speakerName: 'Emma', text: 'We cap it at 12 million won.' }];
const SENTENCES = [{ text: 'It is capped at 12 million won.', lineIds: [7] }];

afterEach(stopLoopbackServers);

function generateAnswer({ origin }, signal = new AbortController().signal) {
  const sources = [
    { documentTitle: 'Launch plan', meetingDate: new Date('2027-01-05T01:00:00Z'), lines: LINES },
  ];
  return new ChatAnswerGenerator(createChatClient(origin)).generateAnswer({
    question: QUESTION,
    sources,
    signal,
  });
}

it('sends the question and the dated sources as data', async () => {
  const server = await startChatServer(() => ({ isAnswerable: true, sentences: SENTENCES }));

  await generateAnswer(server);

  expect(server.calls[0].input).toEqual({
    question: QUESTION,
    sources: [
      { documentTitle: 'Launch plan', meetingDate: '2027-01-05T01:00:00.000Z', lines: LINES },
    ],
  });
});

it('returns each sentence with the lines that it cites', async () => {
  const server = await startChatServer(() => ({ isAnswerable: true, sentences: SENTENCES }));

  await expect(generateAnswer(server)).resolves.toEqual({ sentences: SENTENCES });
});

it('returns no sentences when the model abstains, even if it explains why', async () => {
  const sentences = [{ text: 'The sources do not say.', lineIds: [7] }];
  const server = await startChatServer(() => ({ isAnswerable: false, sentences }));

  await expect(generateAnswer(server)).resolves.toEqual({ sentences: [] });
});

it('rejects a sentence without lineIds', async () => {
  const server = await startChatServer(() => ({
    isAnswerable: true,
    sentences: [{ text: 'Yes.' }],
  }));

  await expect(generateAnswer(server)).rejects.toThrow('path="sentences.0.lineIds"');
});

it('times out when the server never answers', async () => {
  const server = await startLoopbackServer(() => NO_REPLY);

  await expect(generateAnswer(server, AbortSignal.timeout(50))).rejects.toThrow('TimeoutError');
});
