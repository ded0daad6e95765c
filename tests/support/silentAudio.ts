/** One silent AAC-LC frame with its ADTS header: 16 kHz, mono, 64 ms. */
const ADTS_FRAME = Buffer.from('fff16040017ffc01182007', 'hex');
const ADTS_FRAME_DURATION_MS = 64;

/** One silent MPEG-1 Layer III frame: 48 kHz, mono, 32 kbit/s, 24 ms. */
const MP3_FRAME = Buffer.concat([Buffer.from('fffb14c0', 'hex')], 96);
const MP3_FRAME_DURATION_MS = 24;

/** From `WAVE` to the id of the `data` chunk: PCM, mono, 8 kHz, 16 bits. */
const WAV_FORMAT_BYTES = Buffer.from(
  '57415645666d74201000000001000100401f0000803e00000200100064617461',
  'hex'
);
const WAV_BYTES_PER_MS = 16;

function repeatFrame(frame: Buffer, frameCount: number): Buffer<ArrayBuffer> {
  return Buffer.alloc(frame.length * Math.ceil(frameCount), frame);
}

function prefixByteCount(bytes: Buffer): Buffer {
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32LE(bytes.length);
  return Buffer.concat([prefix, bytes]);
}

export function createSilentAdts(durationMs: number): Buffer<ArrayBuffer> {
  return repeatFrame(ADTS_FRAME, durationMs / ADTS_FRAME_DURATION_MS);
}

export function createSilentMp3(durationMs: number): Buffer<ArrayBuffer> {
  return repeatFrame(MP3_FRAME, durationMs / MP3_FRAME_DURATION_MS);
}

export function createSilentWav(durationMs: number): Buffer<ArrayBuffer> {
  const samples = Buffer.alloc(durationMs * WAV_BYTES_PER_MS);
  const chunks = Buffer.concat([WAV_FORMAT_BYTES, prefixByteCount(samples)]);
  return Buffer.concat([Buffer.from('RIFF'), prefixByteCount(chunks)]);
}
