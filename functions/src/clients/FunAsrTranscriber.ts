import { Blob } from 'node:buffer';

import { range } from 'es-toolkit';
import { FormData } from 'undici';
import { z } from 'zod';

import type { SpeechSegment } from '~/api/model/transcript';

import type { HttpServerConfig } from './config';
import { postToServer } from './http';
import type { Transcriber, TranscriptionRequest } from './types';

const DEFAULT_SPEAKER_LABEL = 'SPK0';
const BLOB_PART_BYTES = 1024 * 1024;

/** `start` and `end` are in seconds. */
const segmentSchema = z.object({
  start: z.number().min(0),
  end: z.number().min(0),
  text: z.string().trim(),
  speaker: z.string().nullish(),
});

// Text without segments would otherwise be stored as "no speech found".
const replySchema = z
  .object({ text: z.string().trim().default(''), segments: z.array(segmentSchema) })
  .refine(({ text, segments }) => text === '' || segments.length > 0, { path: ['segments'] });

/** A segment that is too short for diarization has no `speaker`, and takes the previous one. */
function createSpeechSegments(segments: z.infer<typeof segmentSchema>[]): SpeechSegment[] {
  let speakerLabel = DEFAULT_SPEAKER_LABEL;
  return segments.map(({ start, end, text, speaker }) => {
    speakerLabel = speaker ?? speakerLabel;
    return { speakerLabel, startMs: Math.round(start * 1000), endMs: Math.round(end * 1000), text };
  });
}

/** Streaming a Blob copies one part at a time, so small parts keep the peak memory low. */
function createAudioBlob(audio: Uint8Array): Blob {
  const offsets = range(0, audio.length, BLOB_PART_BYTES);
  return new Blob(offsets.map((offset) => audio.subarray(offset, offset + BLOB_PART_BYTES)));
}

/** The client of FunASR's `POST /asr`. */
export class FunAsrTranscriber implements Transcriber {
  constructor(private readonly config: HttpServerConfig) {}

  async transcribeAudio({
    audio,
    audioFormat,
    language,
    vocabulary,
    signal,
  }: TranscriptionRequest): Promise<SpeechSegment[]> {
    const form = new FormData();
    form.set('file', createAudioBlob(audio), `audio.${audioFormat}`);
    form.set('language', language);
    // `hotwords` is comma-separated and has no escape sequence.
    form.set('hotwords', vocabulary.map((term) => term.replace(/\s*,\s*/g, ' ')).join(','));
    form.set('spk', 'true');

    const reply = await postToServer(this.config, {
      path: '/asr',
      payload: form,
      replySchema,
      signal,
    });
    return createSpeechSegments(reply.segments.filter(({ text }) => text !== ''));
  }
}
