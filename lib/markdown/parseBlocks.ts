import { parseClockTime } from '../time/clockTime';
import { type InlineSpan, parseInline } from './parseInline';

const CODE_FENCE_PATTERN = /^```+[\w+#-]*$/;
const DIVIDER_PATTERN = /^([-*_])(?: *\1){2,}$/;
const HEADING_PATTERN = /^(#{1,6})(?:\s+|$)/;
const QUOTE_PATTERN = /^(?:>+(?:\s+|$))+/;
/** A number has at most three digits, so the date `2027. 1. 5.` is not a list item. */
const LIST_ITEM_PATTERN = /^(?:[-*+•]|(\d{1,3}[.)]))(?:\s+|$)(?:\[([ xX])\](?:\s+|$))?/;
const TIME_SUFFIX_PATTERN = /(?:^|\s)\[([\d:]+)\]$/;
const MAX_SECTION_HEADING_LEVEL = 2;
const INDENT_WIDTH = 2;
const MAX_INDENT_LEVEL = 4;

/** One non-blank line of a document body. */
export interface BodyBlock {
  /** A `heading` (`#` or `##`) starts a section. */
  kind: 'heading' | 'subheading' | 'paragraph' | 'listItem' | 'code' | 'divider';
  spans: InlineSpan[];
  /** The time that ends the line, as in `[12:58]`. */
  timeMs: number | null;
  indentLevel: number;
  followsBlankLine: boolean;
  isQuoted?: boolean;
  /** The marker of a numbered list item as it was typed, such as `3.`. */
  ordinal?: string;
  /** Absent for a list item without a checkbox. */
  isChecked?: boolean;
}

type LineContent = Omit<BodyBlock, 'indentLevel' | 'followsBlankLine'>;

function parseTimedText(markdown: string): Pick<BodyBlock, 'spans' | 'timeMs'> {
  const [timeSuffix = '', time = ''] = TIME_SUFFIX_PATTERN.exec(markdown) ?? [];
  const timeMs = parseClockTime(time);
  const text = timeMs === null ? markdown : markdown.slice(0, -timeSuffix.length);
  return { spans: parseInline(text.trim()), timeMs };
}

function parseLine(line: string): LineContent {
  if (DIVIDER_PATTERN.test(line)) {
    return { kind: 'divider', spans: [], timeMs: null };
  }
  if (QUOTE_PATTERN.test(line)) {
    return { ...parseLine(line.replace(QUOTE_PATTERN, '')), isQuoted: true };
  }
  const [headingMarker, hashes = ''] = HEADING_PATTERN.exec(line) ?? [];
  if (headingMarker) {
    const text = line.slice(headingMarker.length);
    return hashes.length <= MAX_SECTION_HEADING_LEVEL
      ? { kind: 'heading', spans: parseInline(text), timeMs: null }
      : { kind: 'subheading', ...parseTimedText(text) };
  }
  const [listMarker, ordinal, checkMark] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (listMarker) {
    const isChecked = checkMark === undefined ? undefined : checkMark !== ' ';
    return {
      kind: 'listItem',
      ordinal,
      isChecked,
      ...parseTimedText(line.slice(listMarker.length)),
    };
  }
  return { kind: 'paragraph', ...parseTimedText(line) };
}

/**
 * Parses `markdown` line by line. CommonMark's rules across lines would join lines, renumber lists,
 * turn a line above `-` into a heading and hide `[참고]: 자료`, which no author of minutes intends.
 */
export function parseBlocks(markdown: string): BodyBlock[] {
  const blocks: BodyBlock[] = [];
  let isInCodeFence = false;
  let followsBlankLine = false;

  for (const line of markdown.split(/\r\n?|\n/)) {
    const trimmedLine = line.trim();
    if (CODE_FENCE_PATTERN.test(trimmedLine)) {
      isInCodeFence = !isInCodeFence;
    } else if (trimmedLine !== '' && isInCodeFence) {
      const spans = [{ text: line.trimEnd(), isCode: true }];
      blocks.push({ kind: 'code', spans, timeMs: null, indentLevel: 0, followsBlankLine });
    } else if (trimmedLine !== '') {
      const indentLevel = Math.min(Math.floor(line.search(/\S/) / INDENT_WIDTH), MAX_INDENT_LEVEL);
      blocks.push({ ...parseLine(trimmedLine), indentLevel, followsBlankLine });
    }
    followsBlankLine = trimmedLine === '';
  }
  return blocks;
}
