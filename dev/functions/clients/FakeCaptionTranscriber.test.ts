import { getSampleScript } from '../../samples/scripts';
import { FakeCaptionTranscriber } from './FakeCaptionTranscriber';

it('returns the next line for each chunk, and starts again after the last line', async () => {
  const transcriber = new FakeCaptionTranscriber();
  const lines = getSampleScript('en-minutes').segments.map(({ text }) => text);
  const expectedLines = [...lines, lines[0]];

  const replies = await Promise.all(
    expectedLines.map(() =>
      transcriber.transcribeAudio({ language: 'en', template: 'minutes', durationMs: 10_000 })
    )
  );

  expect(replies.flat().map(({ text }) => text)).toEqual(expectedLines);
});
