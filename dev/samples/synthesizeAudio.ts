import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { getSampleScript } from './scripts';
import type { LineTiming, SampleScript } from './types';

const OUTPUT_DIRECTORY = 'dev/samples/audio';
const SCRIPT_IDS = [
  'ko-minutes',
  'ko-follow-up',
  'ko-brainstorm',
  'ko-interview',
  'ko-lecture',
  'en-minutes',
  'en-follow-up',
  'en-interview',
];
const VOICE_VARIANT_BY_SPEAKER: Record<string, string> = { SPK0: 'f3', SPK1: 'm3', SPK2: 'f5' };

const PCM_FORMAT_ARGUMENTS = ['-f', 's16le', '-ar', '16000', '-ac', '1'];
const PCM_BYTES_PER_MS = 32;

function runFfmpeg(ffmpegArguments: string[], input: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...ffmpegArguments], { input });
}

/** Returns PCM samples of `text`, which end with espeak-ng's sentence pause. */
function synthesizeLine(text: string, voice: string): Buffer {
  const wavBytes = execFileSync('espeak-ng', ['-v', voice, '--stdout', text]);
  return runFfmpeg(['-i', '-', ...PCM_FORMAT_ARGUMENTS, '-'], wavBytes);
}

/** Writes the ADTS file of `script`, and returns the timing of each line in it. */
function writeScriptAudio({ id, language, segments }: SampleScript): LineTiming[] {
  const lineSamples = segments.map(({ text, speakerLabel }) =>
    synthesizeLine(text, `${language}+${VOICE_VARIANT_BY_SPEAKER[speakerLabel]}`)
  );
  runFfmpeg(
    [...PCM_FORMAT_ARGUMENTS, '-i', '-', '-b:a', '24k', `${OUTPUT_DIRECTORY}/${id}.aac`],
    Buffer.concat(lineSamples)
  );

  let endMs = 0;
  return lineSamples.map((samples) => {
    const startMs = endMs;
    endMs += Math.round(samples.length / PCM_BYTES_PER_MS);
    return { startMs, endMs };
  });
}

const timings = Object.fromEntries(
  SCRIPT_IDS.map((id) => [id, writeScriptAudio(getSampleScript(id))])
);
writeFileSync(`${OUTPUT_DIRECTORY}/timings.json`, JSON.stringify(timings));
