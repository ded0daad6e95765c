import { once } from 'es-toolkit';

import type { TranscriptSegment } from '~/api/model/transcript';

import { includesAllWords } from '../search/findMatches';
import { normalizeText, splitWords } from '../search/normalizeText';

/**
 * Returns a function that gives the indexes of the segments in which `findMatches` finds a query.
 * The segments are normalised once, at the first query.
 */
export function createSegmentMatcher(
  segments: TranscriptSegment[],
  includesTranslation: boolean
): (query: string) => number[] {
  const getNormalizedSegments = once(() =>
    segments.map(({ index, text, translation }) => ({
      index,
      texts: (includesTranslation && translation ? [text, translation] : [text]).map(normalizeText),
    }))
  );

  return (query) => {
    const words = splitWords(query);
    if (words.length === 0) {
      return [];
    }
    return getNormalizedSegments()
      .filter(({ texts }) => texts.some((text) => includesAllWords(text, words)))
      .map(({ index }) => index);
  };
}
