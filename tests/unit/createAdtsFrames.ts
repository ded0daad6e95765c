export const FRAME_DURATION_MS = 64;

/** Returns one 16 kHz mono AAC-LC frame with an ADTS header. */
export function createAdtsFrame(payload) {
  const byteCount = 7 + payload.length;
  const header = [
    0xff,
    0xf1,
    0x60,
    0x40 | (byteCount >> 11),
    (byteCount >> 3) & 0xff,
    ((byteCount & 0x07) << 5) | 0x1f,
    0xfc,
  ];
  return Buffer.from([...header, ...payload]);
}

/** Returns consecutive frames whose payload is their index, so that no two are equal. */
export function createAdtsFrames(frameCount, firstIndex = 0) {
  const indexes = Array.from({ length: frameCount }, (_, offset) => firstIndex + offset);
  return Buffer.concat(indexes.map((index) => createAdtsFrame([index >> 16, index >> 8, index])));
}
