import { getSampleScript } from '../../samples/scripts';
import { FakeTranscriber } from './FakeTranscriber';

const transcriber = new FakeTranscriber();

it.each([
  ['en', 'lecture', 'en-lecture'],
  ['ko', 'blank', 'ko-minutes'],
  ['auto', 'interview', 'ko-interview'],
  ['ja', 'brainstorm', 'ja-minutes'],
])('answers language=%s and template=%s with the whole of %s', async (language, template, id) => {
  const segments = await transcriber.transcribeAudio({ language, template, durationMs: 500 });

  expect(segments.map(({ text }) => text)).toEqual(
    getSampleScript(id).segments.map(({ text }) => text)
  );
});

it.each([500, 10_800_000])('ends the last segment at durationMs=%d', async (durationMs) => {
  const segments = await transcriber.transcribeAudio({
    language: 'ko',
    template: 'minutes',
    durationMs,
  });

  expect(segments.at(-1).endMs).toBe(durationMs);
});
