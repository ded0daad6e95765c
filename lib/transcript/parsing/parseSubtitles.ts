import { parse } from '@plussub/srt-vtt-parser';
import { chunk } from 'es-toolkit';
import { decode } from 'html-entities';

import type { SpeechSegment } from '~/api/model/transcript';

import { getContentLines, isTimingLine, formatStrictSrt } from './cueLines';
import { filterBySpeech } from './filterBySpeech';
import { findPrefixedLines } from './findTurnStarts';
import { normalizeLine } from './normalizeLine';
import { parsePreamble } from './parsePreamble';

const VOICE_TAG_PATTERN = /<v(?:\.[^\s<>]*)? ([^<>]*)>/;

/** Only known tags are markup, so "a < b" and "List<String>" stay in the text. */
const MARKUP_PATTERN =
  /<\/?(?:[biuc]|ruby|rt)(?:\.[^\s<>]*)?>|<\/?(?:v|lang|font)(?:[ .][^<>]*)?>|<[\d:]+\.\d{3}>|\{\\an\d\}/gi;

/** A dash or `>>` marks a change of speaker within a cue. */
const SPEAKER_CHANGE_PATTERN = /^(?:-|>>) ?/;

function getPlainText(markup: string): string {
  // The strict scope needs the semicolon, which keeps "&copy=1" in a URL.
  return normalizeLine(decode(markup.replace(MARKUP_PATTERN, ''), { scope: 'strict' }));
}

/** The text of one cue from one `<v Name>` tag to the next. */
interface VoiceSpan extends Omit<SpeechSegment, 'text'> {
  lines: string[];
}

function parseVoiceSpans(srt: string): VoiceSpan[] {
  return parse(srt).entries.flatMap(({ from, to, text }) =>
    // `split` alternates text and captured names. The text before the first tag has no name.
    chunk(['', ...text.split(VOICE_TAG_PATTERN)], 2).map(([name = '', markup = '']) => ({
      speakerLabel: getPlainText(name),
      startMs: from,
      endMs: Math.max(from, to),
      lines: markup.split('\n').map(getPlainText),
    }))
  );
}

/** Creates a segment for each span, and for each `Name: text` line of a span without a voice. */
function createSegments(spans: VoiceSpan[]): SpeechSegment[] {
  const cueLines = spans.flatMap((span) => span.lines.map((text) => ({ span, text })));
  const unvoicedLines = cueLines.map(({ span, text }) =>
    span.speakerLabel === '' ? text.replace(SPEAKER_CHANGE_PATTERN, '') : ''
  );
  const prefixedLines = filterBySpeech(
    findPrefixedLines(unvoicedLines),
    (index) => cueLines[index + 1]?.span === cueLines[index]?.span
  );
  const prefixedLinesByIndex = new Map(prefixedLines.map((line) => [line.lineIndex, line]));

  const segments: SpeechSegment[] = [];
  cueLines.forEach(({ span, text }, index) => {
    const prefixedLine = prefixedLinesByIndex.get(index);
    const previousSegment = segments.at(-1);
    if (previousSegment && !prefixedLine && cueLines[index - 1]?.span === span) {
      if (text !== '') {
        previousSegment.text += ` ${text}`;
      }
      return;
    }
    segments.push({
      speakerLabel: prefixedLine?.speakerLabel ?? span.speakerLabel,
      startMs: span.startMs,
      endMs: span.endMs,
      text: prefixedLine?.text ?? text,
    });
  });
  return segments
    .map((segment) => ({ ...segment, text: segment.text.trim() }))
    .filter(({ text }) => text !== '');
}

/** Parses WebVTT or SRT. `lines` must include a timing line. */
export function parseSubtitles(lines: string[]): SpeechSegment[] {
  const contentLines = getContentLines(lines);
  const firstCueIndex = contentLines.findIndex((line) => isTimingLine(line));

  return [
    ...parsePreamble(contentLines.slice(0, firstCueIndex)),
    ...createSegments(parseVoiceSpans(formatStrictSrt(contentLines.slice(firstCueIndex)))),
  ];
}
