/** Errs towards too many tokens: 1.2 for a Hangul syllable, and 0.4 for an ASCII character. */
const BYTES_PER_TOKEN = 2.5;

export function estimateTokenCount(text: string): number {
  return Math.ceil(Buffer.byteLength(text) / BYTES_PER_TOKEN);
}

/**
 * Splits `items`, in order, into batches whose JSON has at most `maxTokenCount` tokens.
 * An item that exceeds the limit alone gets its own batch.
 */
export function splitByTokenCount<Item>(items: Item[], maxTokenCount: number): Item[][] {
  const batches: Item[][] = [];
  let batchTokenCount = 0;
  for (const item of items) {
    const tokenCount = estimateTokenCount(`${JSON.stringify(item)},`);
    const lastBatch = batches.at(-1);
    if (lastBatch && batchTokenCount + tokenCount <= maxTokenCount) {
      lastBatch.push(item);
      batchTokenCount += tokenCount;
    } else {
      batches.push([item]);
      batchTokenCount = tokenCount;
    }
  }
  return batches;
}
