import { windowed } from 'es-toolkit';

import type { SpeechSegment } from '~/api/model/transcript';

import { extractAlphanumerics } from '../common/extractAlphanumerics';

/** Fewer consecutive terms than this can be a spoken answer, such as the names of two people. */
const MIN_ECHO_TERM_COUNT = 4;

/** Closing lines of online videos, which speech models produce for silence. */
const STOCK_PHRASES = [
  '시청해 주셔서 감사합니다',
  '오늘도 시청해 주셔서 감사합니다',
  '끝까지 시청해 주셔서 감사합니다',
  '구독과 좋아요 부탁드립니다',
  '다음 영상에서 만나요',
  'Thank you for watching',
  'Thanks for watching',
  'Please like and subscribe',
  'Subtitles by the Amara.org community',
  'ご視聴ありがとうございました',
  'チャンネル登録お願いします',
  '谢谢观看',
  '感谢观看',
].map(extractAlphanumerics);

/** Returns whether `text` is a concatenation of zero or more `terms`, in any order. */
function consistsOfTerms(text: string, terms: string[]): boolean {
  // Iterating a Set also visits the offsets that the loop adds.
  const termEndOffsets = new Set([0]);
  for (const offset of termEndOffsets) {
    terms
      .filter((term) => text.startsWith(term, offset))
      .forEach((term) => termEndOffsets.add(offset + term.length));
  }
  return termEndOffsets.has(text.length);
}

/** Returns each run of consecutive `terms` that is long enough to identify an echo of the list. */
function listEchoRuns(terms: string[]): string[] {
  if (terms.length < 2) {
    return [];
  }
  const runLength = Math.min(MIN_ECHO_TERM_COUNT, terms.length);
  return windowed(terms, runLength).map((run) => run.join(''));
}

/**
 * Removes the segments that a speech model produces for silence: stock phrases and echoes of
 * `vocabulary`. A segment with any other word is kept whole. Terms out of list order count as an
 * echo only when the audio has no other speech.
 */
export function removeHallucinations(
  segments: SpeechSegment[],
  vocabulary: string[]
): SpeechSegment[] {
  const terms = vocabulary.map(extractAlphanumerics).filter((term) => term !== '');
  const suspectTerms = [...terms, ...STOCK_PHRASES];
  if (segments.every(({ text }) => consistsOfTerms(extractAlphanumerics(text), suspectTerms))) {
    return [];
  }

  const hallucinations = [...listEchoRuns(terms), ...STOCK_PHRASES];
  return segments.filter((segment) => {
    const text = extractAlphanumerics(segment.text);
    const isHallucination =
      consistsOfTerms(text, suspectTerms) &&
      hallucinations.some((hallucination) => text.includes(hallucination));
    return text !== '' && !isHallucination;
  });
}
