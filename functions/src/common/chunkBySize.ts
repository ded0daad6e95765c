/**
 * Splits `items`, in order, into chunks whose sizes total at most `maxSize`. An item that exceeds
 * `maxSize` gets its own chunk.
 */
export function chunkBySize<Item>(
  items: Item[],
  getSize: (item: Item) => number,
  maxSize: number
): Item[][] {
  const chunks: Item[][] = [];
  let chunkSize = 0;
  for (const item of items) {
    const size = getSize(item);
    const lastChunk = chunks.at(-1);
    if (lastChunk && chunkSize + size <= maxSize) {
      lastChunk.push(item);
      chunkSize += size;
    } else {
      chunks.push([item]);
      chunkSize = size;
    }
  }
  return chunks;
}
