import { type AdtsScan, scanAdtsFrames } from '~/lib/audio/adts';
import type { FileStore } from '~/platform/files/types';

/** About a minute of audio. */
const BLOCK_BYTES = 256 * 1024;

interface ReadOptions {
  /** Must be the start of a frame. */
  offset?: number;
  onFrames?: (frames: Uint8Array, durationMs: number) => Promise<void>;
}

/** Measures the complete frames of the file at `path`, with one block in memory at a time. */
export async function readAdtsFile(
  fileStore: FileStore,
  path: string,
  { offset = 0, onFrames }: ReadOptions = {}
): Promise<AdtsScan> {
  let byteCount = 0;
  let durationMs = 0;

  for (;;) {
    const block = await fileStore.readBytes(path, offset + byteCount, BLOCK_BYTES);
    const scan = scanAdtsFrames(block);
    if (scan.byteCount > 0) {
      await onFrames?.(block.subarray(0, scan.byteCount), scan.durationMs);
    }
    byteCount += scan.byteCount;
    durationMs += scan.durationMs;
    if (!scan.isValid || block.length < BLOCK_BYTES) {
      return { byteCount, durationMs, isValid: scan.isValid };
    }
  }
}
