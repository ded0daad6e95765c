/** At most 50 code points, ending at a space where there is one. */
const FRAGMENT_PATTERN = /.{1,49}(?:\s|$)|.{1,50}/gsu;

const sentenceSegmenter = new Intl.Segmenter('und', { granularity: 'sentence' });

/** Groups consecutive `items` while their texts total at most `maxByteCount` UTF-8 bytes. */
export function packByByteCount<Item>(
  items: Item[],
  getText: (item: Item) => string,
  maxByteCount: number
): Item[][] {
  const groups: Item[][] = [];
  let remainingByteCount = -1;
  for (const item of items) {
    const byteCount = Buffer.byteLength(getText(item));
    if (byteCount > remainingByteCount) {
      groups.push([]);
      remainingByteCount = maxByteCount;
    }
    groups.at(-1)?.push(item);
    remainingByteCount -= byteCount;
  }
  return groups;
}

/** Splits `text` between sentences, or else words. `maxByteCount` must be at least 200. */
export function splitText(text: string, maxByteCount: number): string[] {
  if (Buffer.byteLength(text) <= maxByteCount) {
    return [text];
  }
  const sentences = Array.from(sentenceSegmenter.segment(text), ({ segment }) => segment);
  const fragments = sentences.flatMap((sentence) =>
    Buffer.byteLength(sentence) <= maxByteCount
      ? sentence
      : (sentence.match(FRAGMENT_PATTERN) ?? [])
  );
  return packByByteCount(fragments, (fragment) => fragment, maxByteCount)
    .map((group) => group.join('').trim())
    .filter((part) => part !== '');
}
