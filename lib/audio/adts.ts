const ADTS_HEADER_BYTES = 7;

const SAMPLES_PER_BLOCK = 1024;
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
  7_350,
];

export interface AudioLength {
  byteCount: number;
  durationMs: number;
}

export interface AdtsScan extends AudioLength {
  /** `false` when the bytes after the last complete frame are not the start of a frame. */
  isValid: boolean;
}

/** Returns the length of the frame at `offset`, or `null` when its header is invalid. */
function parseFrameHeader(view: DataView, offset: number): AudioLength | null {
  // The mask selects the 12 sync bits and the 2 layer bits, which are zero except in MP3.
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  const sampleRateHz = SAMPLE_RATES_HZ[(view.getUint8(offset + 2) >> 2) & 0x0f];
  const byteCount = (view.getUint32(offset + 3) >>> 13) & 0x1fff;
  const blockCount = (view.getUint8(offset + 6) & 0x03) + 1;

  if (!hasSyncWord || sampleRateHz === undefined || byteCount < ADTS_HEADER_BYTES) {
    return null;
  }
  return { byteCount, durationMs: (blockCount * SAMPLES_PER_BLOCK * 1000) / sampleRateHz };
}

/** Measures the complete ADTS frames at the start of `bytes` that fit in `maxDurationMs`. */
export function scanAdtsFrames(bytes: Uint8Array, maxDurationMs: number = Infinity): AdtsScan {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let byteCount = 0;
  let durationMs = 0;

  while (byteCount + ADTS_HEADER_BYTES <= bytes.length) {
    const frame = parseFrameHeader(view, byteCount);
    if (!frame) {
      return { byteCount, durationMs, isValid: false };
    }
    const isComplete = byteCount + frame.byteCount <= bytes.length;
    if (!isComplete || durationMs + frame.durationMs > maxDurationMs) {
      break;
    }
    byteCount += frame.byteCount;
    durationMs += frame.durationMs;
  }
  return { byteCount, durationMs, isValid: true };
}
