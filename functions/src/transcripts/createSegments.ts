import { sumBy } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import type { SpeechSegment, TranscriptSegment } from '~/api/model/transcript';

import { truncateText } from '../common/truncateText';

/** Splits `text` into parts of at most `LIMITS.segmentTextLength`, at a space if possible. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  let remainingText = text;
  while (remainingText.length > LIMITS.segmentTextLength) {
    const prefix = truncateText(remainingText, LIMITS.segmentTextLength);
    const spaceIndex = prefix.lastIndexOf(' ');
    const partLength = spaceIndex > 0 ? spaceIndex : prefix.length;
    parts.push(prefix.slice(0, partLength));
    remainingText = remainingText.slice(partLength).trimStart();
  }
  return remainingText === '' ? parts : [...parts, remainingText];
}

/** Each part takes a share of the segment's duration in proportion to its length. */
function splitSegment({ speakerLabel, startMs, endMs, text }: SpeechSegment): SpeechSegment[] {
  const parts = splitText(text.normalize('NFC').trim());
  const msPerCodeUnit = Math.max(endMs - startMs, 0) / sumBy(parts, (part) => part.length);
  let offsetMs = Math.max(startMs, 0);
  return parts.map((part) => {
    const partStartMs = Math.round(offsetMs);
    offsetMs += part.length * msPerCodeUnit;
    return { speakerLabel, startMs: partStartMs, endMs: Math.round(offsetMs), text: part };
  });
}

/** Numbers the segments. Blank ones are dropped, and overlong ones are split without loss. */
export function createSegments(speechSegments: SpeechSegment[]): TranscriptSegment[] {
  return speechSegments
    .flatMap(splitSegment)
    .map((segment, index) => ({ index, ...segment, translation: null }));
}
