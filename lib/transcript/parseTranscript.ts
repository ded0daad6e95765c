import type { SpeechSegment } from '~/api/model/transcript';

import { isTimingLine } from './parsing/cueLines';
import { normalizeLine } from './parsing/normalizeLine';
import { parsePlainText } from './parsing/parsePlainText';
import { parseSubtitles } from './parsing/parseSubtitles';

/**
 * Parses WebVTT, SRT, or plain text with `Name: text` lines or a `Name 00:12` line above each turn.
 * Without times, `startMs` and `endMs` are 0; without a speaker, `speakerLabel` is `''`.
 * Returns `[]` when `text` holds no speech, and never throws.
 */
export function parseTranscript(text: string): SpeechSegment[] {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/).map(normalizeLine);
  return lines.some((line) => isTimingLine(line)) ? parseSubtitles(lines) : parsePlainText(lines);
}
