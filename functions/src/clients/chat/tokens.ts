import { chunkBySize } from '../../common/chunkBySize';

/** Errs towards too many tokens: 1.2 for a Hangul syllable, and 0.4 for an ASCII character. */
const BYTES_PER_TOKEN = 2.5;

export function estimateTokenCount(text: string): number {
  return Math.ceil(Buffer.byteLength(text) / BYTES_PER_TOKEN);
}

/** Splits `items` into batches whose JSON has at most `maxTokenCount` tokens. */
export function splitByTokenCount<Item>(items: Item[], maxTokenCount: number): Item[][] {
  return chunkBySize(
    items,
    (item) => estimateTokenCount(`${JSON.stringify(item)},`),
    maxTokenCount
  );
}
