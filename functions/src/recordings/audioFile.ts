import {
  ADTS,
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  type InputFormat,
  MP3,
  MP4,
  Mp4OutputFormat,
  Output,
  WAVE,
} from 'mediabunny';

import type { RecordingError } from '~/api/model/recording';

import type { TranscriptionRequest } from '../clients/types';

/** Audio in a container that the speech server decodes and that a phone can seek in. */
export type AudioFile = Pick<TranscriptionRequest, 'audio' | 'audioFormat' | 'durationMs'>;

type AudioErrorCode = Extract<RecordingError, `audio-${string}`>;

/** The audio itself prevents processing, so a retry with the same bytes fails again. */
export class AudioError extends Error {
  readonly code: AudioErrorCode;

  constructor(code: AudioErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AudioError';
    this.code = code;
  }
}

const SEEKABLE_FORMATS = new Map<InputFormat, AudioFile['audioFormat']>([
  [MP4, 'm4a'],
  [WAVE, 'wav'],
  [MP3, 'mp3'],
]);

/** Reads no further than `maxDurationSec`, which bounds the work for an overlong file. */
async function readDurationSec(input: Input, maxDurationSec: number): Promise<number> {
  const track = await input.getPrimaryAudioTrack();
  const lastPacket =
    track && (await new EncodedPacketSink(track).getPacket(maxDurationSec, { metadataOnly: true }));
  if (!lastPacket) {
    throw new AudioError('audio-unreadable', 'The container has no audio packets');
  }
  const durationSec = lastPacket.timestamp + lastPacket.duration;
  if (durationSec >= maxDurationSec) {
    throw new AudioError('audio-too-long', `The audio reaches maxDurationSec=${maxDurationSec}`);
  }
  return durationSec;
}

async function remuxToM4a(input: Input): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const conversion = await Conversion.init({ input, output });
  await conversion.execute();
  if (!target.buffer) {
    throw new AudioError('audio-unreadable', 'The conversion to M4A produced no output');
  }
  return new Uint8Array(target.buffer);
}

/** Recognises the container by content. ADTS is remuxed to M4A; nothing is transcoded. */
export async function readAudioFile(bytes: Uint8Array, maxDurationSec: number): Promise<AudioFile> {
  try {
    const formats = [...SEEKABLE_FORMATS.keys(), ADTS];
    const input = new Input({ source: new BufferSource(bytes), formats });
    const durationMs = Math.round((await readDurationSec(input, maxDurationSec)) * 1000);
    const audioFormat = SEEKABLE_FORMATS.get(await input.getFormat());
    return audioFormat
      ? { audio: bytes, audioFormat, durationMs }
      : { audio: await remuxToM4a(input), audioFormat: 'm4a', durationMs };
  } catch (cause) {
    if (cause instanceof AudioError) {
      throw cause;
    }
    const message = `The file of byteCount=${bytes.length} is not valid ADTS, M4A, MP3 or WAV`;
    throw new AudioError('audio-unreadable', message, { cause });
  }
}
