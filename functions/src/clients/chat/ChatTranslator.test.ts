import { range } from 'es-toolkit';

import { createChatClient, startChatServer } from '~/tests/support/startChatServer';
import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { ChatTranslator } from './ChatTranslator';

const TEXTS = ['alpha', 'bravo', 'charlie', 'delta', 'echo', 'foxtrot'];
const TRANSLATIONS = ['ALPHA', 'BRAVO', 'CHARLIE', 'DELTA', 'ECHO', 'FOXTROT'];

afterEach(stopLoopbackServers);

/** The model translates to upper case. `transformLines` alters its reply to a batch. */
function startTranslationServer(transformLines = (lines) => lines) {
  return startChatServer(({ promptName, input }) => {
    if (promptName === 'lineTranslation') {
      return { translation: input.text.toUpperCase() };
    }
    const lines = input.lines.map(({ id, text }) => ({
      id,
      sourcePrefix: text.slice(0, 6),
      translation: text.toUpperCase(),
    }));
    return { lines: transformLines(lines) };
  });
}

function translateTexts({ origin }, texts = TEXTS, signal = new AbortController().signal) {
  return new ChatTranslator(createChatClient(origin)).translateTexts({
    texts,
    targetLanguage: 'en',
    signal,
  });
}

it('names the target language', async () => {
  const server = await startTranslationServer();

  await translateTexts(server);

  expect(server.calls[0].systemMessage).toContain('Translate into natural spoken English');
});

it('translates 100 lines in order, in batches of 40', async () => {
  const server = await startTranslationServer();

  const translations = await translateTexts(
    server,
    range(100).map((index) => `line ${index}`)
  );

  expect(translations).toEqual(range(100).map((index) => `LINE ${index}`));
  expect(server.calls.map(({ input }) => input.lines.length)).toEqual([40, 40, 20]);
});

it('uses smaller batches for long lines', async () => {
  const server = await startTranslationServer();

  await translateTexts(server, new Array(4).fill('가'.repeat(500)));

  expect(server.calls.map(({ input }) => input.lines.length)).toEqual([2, 2]);
});

it.each([
  ['reorders lines', (lines) => lines.toReversed()],
  ['skips a line', (lines) => lines.toSpliced(2, 1)],
  [
    'skips a line and renumbers the rest',
    (lines) => lines.toSpliced(1, 1).map((line, id) => ({ ...line, id })),
  ],
  [
    'merges a line into the previous one',
    (lines) => lines.toSpliced(1, 2, { ...lines[1], translation: 'BRAVO CHARLIE' }),
  ],
  [
    'merges a line into the next one',
    (lines) => lines.toSpliced(1, 2, { ...lines[2], translation: 'BRAVO CHARLIE' }),
  ],
  [
    'splits a line',
    (lines) =>
      lines.toSpliced(
        1,
        1,
        { ...lines[1], translation: 'BRA' },
        { ...lines[1], translation: 'VO' }
      ),
  ],
  ['leaves a translation empty', (lines) => lines.with(3, { ...lines[3], translation: ' ' })],
  ['adds a line', (lines) => [{ id: 9, sourcePrefix: 'golf', translation: 'GOLF' }, ...lines]],
  ['returns strings without ids', (lines) => lines.slice(1).map((line) => line.translation)],
])('keeps each translation on its line when the model %s', async (_description, transformLines) => {
  const server = await startTranslationServer(transformLines);

  await expect(translateTexts(server)).resolves.toEqual(TRANSLATIONS);
});

it('retries only a skipped line and its neighbours', async () => {
  const server = await startTranslationServer((lines) => lines.toSpliced(2, 1));

  await translateTexts(server);

  expect(server.calls.slice(1).map(({ input }) => input.text)).toEqual([
    'bravo',
    'charlie',
    'delta',
  ]);
});

it('returns null for a line that the model leaves empty when it is sent alone', async () => {
  const server = await startChatServer(() => ({ translation: '' }));

  await expect(translateTexts(server, ['alpha'])).resolves.toEqual([null]);
});

it('rejects an error status without retrying each line', async () => {
  const server = await startLoopbackServer(() => ({ status: 500 }));

  await expect(translateTexts(server)).rejects.toThrow('returned status 500');
  expect(server.requests).toHaveLength(1);
});

it('rejects when the reply for a single line is malformed too', async () => {
  const server = await startChatServer(() => ({}));

  await expect(translateTexts(server)).rejects.toThrow('prompt=lineTranslation');
});

it('times out when the server never answers', async () => {
  const server = await startLoopbackServer(() => NO_REPLY);

  await expect(translateTexts(server, TEXTS, AbortSignal.timeout(50))).rejects.toThrow(
    'TimeoutError'
  );
});
