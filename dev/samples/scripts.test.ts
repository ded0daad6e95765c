import { readFileSync } from 'node:fs';

import { uniq } from 'es-toolkit';
import { ADTS, BufferSource, Input } from 'mediabunny';

import audioTimings from './audio/timings.json';
import { getSampleScript, SAMPLE_SCRIPTS } from './scripts';

it.each(SAMPLE_SCRIPTS)('$id names each of its speakers', ({ segments, speakerNames }) => {
  expect(speakerNames).toHaveLength(uniq(segments.map(({ speakerLabel }) => speakerLabel)).length);
});

describe.each(Object.entries(audioTimings))('the audio of %s', (id, lineTimings) => {
  it('has a timing for each line', () => {
    expect(lineTimings).toHaveLength(getSampleScript(id).segments.length);
  });

  it('ends with the last line', async () => {
    const source = new BufferSource(readFileSync(`${__dirname}/audio/${id}.aac`));

    const durationSec = await new Input({ source, formats: [ADTS] }).computeDuration();

    expect(durationSec).toBeCloseTo(getSampleScript(id).durationMs / 1000, 0);
  });
});
