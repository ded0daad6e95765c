import { compact } from 'es-toolkit';

import type { SpeechSegment } from '~/api/model/transcript';

import { filterBySpeech } from './filterBySpeech';
import { findTurnStarts } from './findTurnStarts';
import { parsePreamble } from './parsePreamble';

/** The last line of an Otter or CLOVA Note export. */
const FOOTER_LINES = ['Transcribed by https://otter.ai', 'clovanote.naver.com'];

/** Parses `Name: text` lines, or turns under a `Name 00:12` line. A turn ends at the next one. */
export function parsePlainText(allLines: string[]): SpeechSegment[] {
  const lines = compact(allLines).filter((line) => !FOOTER_LINES.includes(line));
  const turnStarts = filterBySpeech(findTurnStarts(lines), (index) => index + 1 < lines.length);
  const segments = parsePreamble(lines.slice(0, turnStarts[0]?.lineIndex));

  let startMs = 0;
  turnStarts.forEach((turnStart, index) => {
    const nextTurnStart = turnStarts[index + 1];
    const continuationLines = lines.slice(turnStart.lineIndex + 1, nextTurnStart?.lineIndex);
    const text = [turnStart.text, ...continuationLines].join(' ').trim();

    startMs = turnStart.startMs ?? startMs;
    const endMs = Math.max(startMs, nextTurnStart?.startMs ?? 0);
    if (text !== '') {
      segments.push({ speakerLabel: turnStart.speakerLabel, startMs, endMs, text });
    }
  });
  return segments;
}
