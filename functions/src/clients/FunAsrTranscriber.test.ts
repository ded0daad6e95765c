import { randomBytes } from 'node:crypto';

import {
  NO_REPLY,
  parseFormData,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { createServiceClients } from './createServiceClients';

const AUDIO = Uint8Array.of(0, 13, 10, 255);

afterEach(stopLoopbackServers);

function startSpeechServer(segments) {
  const text = segments.map((segment) => segment.text).join(' ');
  return startLoopbackServer(() => ({ json: { text, segments, duration: 9, rtf: 0.1 } }));
}

function transcribeAudio({ origin }, overrides = {}) {
  return createServiceClients({ SPEECH_SERVER_URL: origin })
    .getTranscriber()
    .transcribeAudio({
      audio: AUDIO,
      audioFormat: 'm4a',
      durationMs: 9_000,
      language: 'ko',
      template: 'minutes',
      vocabulary: [],
      signal: new AbortController().signal,
      ...overrides,
    });
}

async function captureForm(overrides) {
  const server = await startSpeechServer([]);
  await transcribeAudio(server, overrides);
  return parseFormData(server.requests[0]);
}

it('posts the audio to /asr as a file', async () => {
  const server = await startSpeechServer([]);

  await transcribeAudio(server);

  const file = (await parseFormData(server.requests[0])).get('file');
  expect(server.requests[0].url.pathname).toBe('/asr');
  expect(file.name).toBe('audio.m4a');
  expect(new Uint8Array(await file.arrayBuffer())).toEqual(AUDIO);
});

it('sends every byte of audio that spans several Blob parts', async () => {
  const audio = randomBytes(2_500_000);

  const file = (await captureForm({ audio })).get('file');

  expect(audio.equals(Buffer.from(await file.arrayBuffer()))).toBe(true);
});

it('requests speaker separation', async () => {
  expect((await captureForm({})).get('spk')).toBe('true');
});

it('sends the spoken language', async () => {
  expect((await captureForm({ language: 'auto' })).get('language')).toBe('auto');
});

it('sends each vocabulary term as one hotword', async () => {
  const form = await captureForm({ vocabulary: ['김민수', 'Acme, Inc.'] });

  expect(form.get('hotwords')).toBe('김민수,Acme Inc.');
});

it('converts segment times to milliseconds', async () => {
  const server = await startSpeechServer([
    { start: 1.005, end: 4.35, text: ' 시작할게요. ', speaker: 'SPK1' },
  ]);

  await expect(transcribeAudio(server)).resolves.toEqual([
    { speakerLabel: 'SPK1', startMs: 1005, endMs: 4350, text: '시작할게요.' },
  ]);
});

it('gives a segment without a speaker to the previous speaker', async () => {
  const server = await startSpeechServer([
    { start: 0, end: 1, text: '자' },
    { start: 1, end: 2, text: '시작할까요?', speaker: 'SPK1' },
    { start: 2, end: 2, text: '음' },
  ]);

  const segments = await transcribeAudio(server);

  expect(segments.map((segment) => segment.speakerLabel)).toEqual(['SPK0', 'SPK1', 'SPK1']);
});

it('drops blank segments', async () => {
  const server = await startSpeechServer([{ start: 0, end: 9, text: ' ' }]);

  await expect(transcribeAudio(server)).resolves.toEqual([]);
});

it.each([
  ['an unsupported language', { status: 400, json: { detail: 'Unsupported' } }, 'status 400'],
  ['text without segments', { json: { text: '시작할게요.', segments: [] } }, 'path="segments"'],
  ['a segment without times', { json: { segments: [{ text: '네' }] } }, 'path="segments.0.start"'],
])('rejects %s', async (_description, reply, expectedMessage) => {
  const server = await startLoopbackServer(() => reply);

  await expect(transcribeAudio(server)).rejects.toThrow(expectedMessage);
});

it('times out when the server never answers', async () => {
  const server = await startLoopbackServer(() => NO_REPLY);

  await expect(transcribeAudio(server, { signal: AbortSignal.timeout(50) })).rejects.toThrow(
    'TimeoutError'
  );
});
