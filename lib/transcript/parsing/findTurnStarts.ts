import { compact } from 'es-toolkit';

import { parseClockTime } from '../../time/clockTime';
import { isNameLike, LABEL, LABEL_COLON, selectSpeakerLabels } from './speakerLabels';

export interface TurnStart {
  lineIndex: number;
  speakerLabel: string;
  startMs: number | null;
  /** The speech on the same line. */
  text: string;
}

type Heading = TurnStart & { startMs: number };

const TIME = '[[(]?(\\d{1,3}(?::[0-5]\\d){1,2})[\\])]?';

/** `Name 00:12`, `Name (00:12):`, or the time alone. */
const HEADING_PATTERN = new RegExp(`^(?:(${LABEL})(?: - | |(?=[[(])))?${TIME}:?$`);

/** `Name: text`, with an optional time before or after the name. */
const PREFIXED_LINE_PATTERN = new RegExp(
  `^(?:${TIME} (?:- )?)?(${LABEL})(?:(?: |(?=[[(]))${TIME})? ?${LABEL_COLON} ?`
);

/** `**Name:**`, `**Name**:` or `[Name]:` at the start of a line, with the name captured. */
const WRAPPED_LABEL_PATTERN = new RegExp(
  `^(?:\\*\\*(${LABEL})(?::\\*\\*|\\*\\*:)|\\[(${LABEL})\\]:)`
);

function parseHeading(line: string, lineIndex: number): Heading | null {
  const [, speakerLabel = '', time = ''] = HEADING_PATTERN.exec(line) ?? [];
  const startMs = parseClockTime(time);
  return startMs === null ? null : { lineIndex, speakerLabel, startMs, text: '' };
}

function parsePrefixedLine(rawLine: string, lineIndex: number): TurnStart | null {
  const line = rawLine.replace(WRAPPED_LABEL_PATTERN, '$1$2:');
  const match = PREFIXED_LINE_PATTERN.exec(line);
  if (!match) {
    return null;
  }

  const [prefix, leadingTime, speakerLabel = '', trailingTime] = match;
  const startMs = parseClockTime(leadingTime ?? trailingTime ?? '');
  return { lineIndex, speakerLabel, startMs, text: line.slice(prefix.length) };
}

function filterBySpeaker<Start extends TurnStart>(candidates: Start[]): Start[] {
  const speakerLabels = selectSpeakerLabels(candidates.map(({ speakerLabel }) => speakerLabel));
  return candidates.filter(({ speakerLabel }) => speakerLabels.has(speakerLabel));
}

/** Returns the lines of the form `Name: text`. */
export function findPrefixedLines(lines: string[]): TurnStart[] {
  return filterBySpeaker(compact(lines.map(parsePrefixedLine)));
}

function isChronological(previousMs: number, startMs: number, nextMs: number): boolean {
  const isNextOutOfOrder = nextMs < previousMs;
  return startMs >= previousMs && (startMs <= nextMs || isNextOutOfOrder);
}

/**
 * Returns the lines of the form `Name 00:12`. A title or speech can have that form too
 * ("Lunch 12:30"), so a new speaker's time must fit between its neighbours' times.
 */
function findHeadings(lines: string[]): Heading[] {
  const candidates = filterBySpeaker(compact(lines.map(parseHeading)));
  const headings: Heading[] = [];
  const knownNames = new Set<string>();

  candidates.forEach((candidate, index) => {
    const { lineIndex, speakerLabel, startMs } = candidate;
    const previousMs = headings.at(-1)?.startMs ?? 0;
    const nextMs = candidates[index + 1]?.startMs ?? Infinity;
    const isLastLine = lineIndex === lines.length - 1;
    const startsTurn =
      knownNames.has(speakerLabel) || (!isLastLine && isChronological(previousMs, startMs, nextMs));
    if (!startsTurn) {
      return;
    }

    headings.push(candidate);
    if (isNameLike(speakerLabel)) {
      knownNames.add(speakerLabel);
    }
  });
  return headings;
}

/** A file has one layout. Lines that resemble the other layout are speech. */
function hasHeadingLayout(namedHeadings: Heading[], prefixedLines: TurnStart[]): boolean {
  const [firstHeading, secondHeading] = namedHeadings;
  const [firstPrefixedLine] = prefixedLines;
  if (!firstPrefixedLine || namedHeadings.length > prefixedLines.length) {
    return true;
  }
  if (!firstHeading || firstPrefixedLine.lineIndex < firstHeading.lineIndex) {
    return false;
  }
  return secondHeading !== undefined || prefixedLines.length === 1;
}

/** Returns the turns that the non-blank `lines` of a plain-text transcript start, in order. */
export function findTurnStarts(lines: string[]): TurnStart[] {
  const headings = findHeadings(lines);
  const prefixedLines = findPrefixedLines(lines);
  const namedHeadings = headings.filter(({ speakerLabel }) => speakerLabel !== '');
  if (hasHeadingLayout(namedHeadings, prefixedLines)) {
    return headings;
  }

  // Some exports put a time on a line of its own every few turns. A single such line is speech.
  const timeLines = headings.filter(({ speakerLabel }) => speakerLabel === '');
  if (timeLines.length < 2) {
    return prefixedLines;
  }
  return [...timeLines, ...prefixedLines].sort((left, right) => left.lineIndex - right.lineIndex);
}
