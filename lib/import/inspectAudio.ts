import { ADTS, CustomSource, Input, type InputFormat, MP3, MP4, WAVE } from 'mediabunny';

import { LIMITS } from '~/api/model/limits';
import type { AudioFormat } from '~/api/model/recording';

import type { AudioContent, ByteSource, FileRejection } from './types';

const AUDIO_FORMATS = new Map<InputFormat, AudioFormat>([
  [MP4, 'm4a'],
  [WAVE, 'wav'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

/**
 * Scans every frame only for ADTS, which stores no duration, and before a rejection, because the
 * estimate for a variable-bitrate MP3 without a header can be several times too high.
 */
async function readDurationSec(input: Input): Promise<number> {
  const estimateSec = await input.getDurationFromMetadata();
  return estimateSec !== null && estimateSec <= LIMITS.recordingDurationSec
    ? estimateSec
    : input.computeDuration();
}

async function inspectTracks(
  input: Input,
  audioFormat: AudioFormat
): Promise<AudioContent | FileRejection> {
  if ((await input.getVideoTracks()).length > 0) {
    return { kind: 'rejection', cause: 'video' };
  }
  const durationSec = await readDurationSec(input);
  if (durationSec === 0) {
    return { kind: 'rejection', cause: 'audio-unreadable' };
  }
  if (Math.round(durationSec) > LIMITS.recordingDurationSec) {
    return { kind: 'rejection', cause: 'audio-too-long' };
  }
  return { kind: 'audio', audioFormat, durationSec: Math.round(durationSec) };
}

/** Returns `null` when the content of `file` is not M4A, WAV, MP3 or ADTS. */
export async function inspectAudio(file: ByteSource): Promise<AudioContent | FileRejection | null> {
  const source = new CustomSource({
    getSize: () => file.byteCount,
    read: (startOffset, endOffset) => file.readBytes(startOffset, endOffset - startOffset),
    // This profile reads ahead in large blocks. On a phone each read can take a frame.
    prefetchProfile: 'network',
  });
  const input = new Input({ source, formats: [...AUDIO_FORMATS.keys()] });

  try {
    const audioFormat = (await input.canRead()) && AUDIO_FORMATS.get(await input.getFormat());
    if (!audioFormat) {
      return null;
    }
    if (file.byteCount > LIMITS.audioFileBytes) {
      return { kind: 'rejection', cause: 'audio-too-large' };
    }
    return await inspectTracks(input, audioFormat);
  } catch {
    return { kind: 'rejection', cause: 'audio-unreadable' };
  } finally {
    input.dispose();
  }
}
