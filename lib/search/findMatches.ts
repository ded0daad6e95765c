import { getSourceRanges, normalizeText, splitWords, type TextRange } from './normalizeText';

function findOccurrences(normalizedText: string, word: string): TextRange[] {
  const ranges: TextRange[] = [];
  let startIndex = normalizedText.indexOf(word);
  while (startIndex !== -1) {
    const endIndex = startIndex + word.length;
    ranges.push({ startIndex, endIndex });
    startIndex = normalizedText.indexOf(word, endIndex);
  }
  return ranges;
}

function mergeOverlappingRanges(sortedRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.startIndex < previousRange.endIndex) {
      previousRange.endIndex = Math.max(previousRange.endIndex, range.endIndex);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** The match condition of `findMatches`, on results of `normalizeText` and `splitWords`. */
export function includesAllWords(normalizedText: string, words: string[]): boolean {
  return words.length > 0 && words.every((word) => normalizedText.includes(word));
}

/** Returns the ranges of those words of `query` that occur in `text`, in order and disjoint. */
export function findWordRanges(text: string, query: string): TextRange[] {
  const normalizedText = normalizeText(text);
  const sourceRanges = getSourceRanges(text);
  const ranges = splitWords(query)
    .flatMap((word) => findOccurrences(normalizedText, word))
    .sort((left, right) => left.startIndex - right.startIndex)
    .map(({ startIndex, endIndex }) => ({
      startIndex: sourceRanges[startIndex]?.startIndex ?? 0,
      endIndex: sourceRanges[endIndex - 1]?.endIndex ?? text.length,
    }));
  return mergeOverlappingRanges(ranges);
}

/**
 * Returns the ranges of the words of `query` in `text`, or none unless every word occurs. A word
 * matches any substring, whatever its letter case or Unicode normalisation form.
 */
export function findMatches(text: string, query: string): TextRange[] {
  const isMatch = includesAllWords(normalizeText(text), splitWords(query));
  return isMatch ? findWordRanges(text, query) : [];
}
