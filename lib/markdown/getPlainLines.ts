import type { Nodes } from 'mdast';

import { parseClockTime } from '../time/clockTime';
import { parseMarkdown } from './parseMarkdown';

const CODE_FENCE_PATTERN = /^(?:```+[^`]*|~~~+[^~]*)$/;
const THEMATIC_BREAK_PATTERN = /^([-*_])(?: *\1){2,}$/;
/** Quote, list and checkbox markers, then the captured marker of a heading. */
const BLOCK_MARKERS_PATTERN =
  /^(?:>\s*|(?:[-*+]|\d{1,9}[.)])(?:\s+|$)(?:\[[ xX]\](?:\s+|$))?)*(#{1,6}(?:\s+|$))?/;
const TIME_SUFFIX_PATTERN = /(?:^|\s)\[([\d:]+)\]$/;
const INLINE_SYNTAX_PATTERN = /[\\`*_[<]|&#?\w+;/;

export interface PlainLine {
  text: string;
  isHeading: boolean;
  /** The time that ends the line, as in `[12:58]`. */
  timeMs: number | null;
}

function getNodeText(node: Nodes): string {
  if ('children' in node) {
    return node.children.map(getNodeText).join('');
  }
  if ('alt' in node) {
    return node.alt ?? '';
  }
  return 'value' in node ? node.value : '';
}

function removeInlineSyntax(markdown: string): string {
  // As the content of a heading, `markdown` cannot start another block.
  return INLINE_SYNTAX_PATTERN.test(markdown)
    ? getNodeText(parseMarkdown(`# ${markdown} #`))
    : markdown;
}

function parseLine(line: string): PlainLine {
  const [markers = '', headingMarker] = BLOCK_MARKERS_PATTERN.exec(line) ?? [];
  const content = line.slice(markers.length);
  const [timeSuffix = '', time = ''] = TIME_SUFFIX_PATTERN.exec(content) ?? [];
  const timeMs = parseClockTime(time);
  const markdown = timeMs === null ? content : content.slice(0, -timeSuffix.length);
  return { text: removeInlineSyntax(markdown).trim(), isHeading: Boolean(headingMarker), timeMs };
}

/**
 * Returns the non-empty lines of `markdown` without syntax and escapes. Search calls this for every
 * cached document, so only a line with inline syntax goes through the parser.
 */
export function getPlainLines(markdown: string): PlainLine[] {
  const plainLines: PlainLine[] = [];
  let isInCodeFence = false;

  for (const line of markdown.split(/[\r\n]+/).map((untrimmedLine) => untrimmedLine.trim())) {
    if (CODE_FENCE_PATTERN.test(line)) {
      isInCodeFence = !isInCodeFence;
    } else if (isInCodeFence) {
      plainLines.push({ text: line, isHeading: false, timeMs: null });
    } else if (!THEMATIC_BREAK_PATTERN.test(line)) {
      plainLines.push(parseLine(line));
    }
  }
  return plainLines.filter(({ text }) => text !== '');
}
