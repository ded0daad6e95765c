import { chunkBySize } from '../common/chunkBySize';

/** At most 50 code points, ending at a space where there is one. */
const FRAGMENT_PATTERN = /.{1,49}(?:\s|$)|.{1,50}/gsu;

const sentenceSegmenter = new Intl.Segmenter('und', { granularity: 'sentence' });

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
  return chunkBySize(fragments, (fragment) => Buffer.byteLength(fragment), maxByteCount)
    .map((group) => group.join('').trim())
    .filter((part) => part !== '');
}
