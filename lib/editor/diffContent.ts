import { type ArrayChange, diffArrays } from 'diff';

import { getPlainLines, type PlainLine } from '../markdown/getPlainLines';

/** Matches whitespace, a word or one character. Kana and ideographs have no spaces between words. */
const TOKEN_PATTERN = /\s+|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}])+|[^\s\p{L}\p{N}]+|\S/gu;
const WORD_PATTERN = /[\p{L}\p{N}]/u;
/** The share of common words from which two lines count as one edited line. */
const MIN_SIMILARITY = 0.4;
/** The diff takes quadratic time in the number of edits. */
const MAX_EDIT_LENGTH = 400;

export interface DiffSpan {
  change: 'unchanged' | 'added' | 'removed';
  text: string;
}

export interface DiffLine extends Omit<PlainLine, 'text'> {
  change: DiffSpan['change'] | 'edited';
  spans: DiffSpan[];
}

interface ComparableLine extends PlainLine {
  words: Set<string>;
}

/** Beyond `MAX_EDIT_LENGTH` edits, reports every item as replaced. */
function diffItems<Item>(
  oldItems: Item[],
  newItems: Item[],
  comparator?: (oldItem: Item, newItem: Item) => boolean
): Omit<ArrayChange<Item>, 'count'>[] {
  return (
    diffArrays(oldItems, newItems, { comparator, maxEditLength: MAX_EDIT_LENGTH }) ?? [
      { value: oldItems, added: false, removed: true },
      { value: newItems, added: true, removed: false },
    ]
  );
}

function tokenizeText(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Compares two lines by word. Consecutive replaced words are one removal and one addition. */
export function diffText(oldText: string, newText: string): DiffSpan[] {
  const changes = diffItems(tokenizeText(oldText), tokenizeText(newText));
  let removal: DiffSpan = { change: 'removed', text: '' };
  let addition: DiffSpan = { change: 'added', text: '' };
  const spans = [removal, addition];

  for (const { value, added, removed } of changes) {
    const text = value.join('');
    if (added || removed || text.trim() === '') {
      removal.text += added ? '' : text;
      addition.text += removed ? '' : text;
    } else {
      removal = { change: 'removed', text: '' };
      addition = { change: 'added', text: '' };
      spans.push({ change: 'unchanged', text }, removal, addition);
    }
  }
  return spans.filter(({ text }) => text !== '');
}

function createLine({ text, isHeading, timeMs }: PlainLine, change: DiffSpan['change']): DiffLine {
  return { change, isHeading, timeMs, spans: [{ change, text }] };
}

function createComparableLine(line: PlainLine): ComparableLine {
  const words = tokenizeText(line.text).filter((token) => WORD_PATTERN.test(token));
  return { ...line, words: new Set(words) };
}

function isSameLine(left: PlainLine, right: PlainLine): boolean {
  return (
    left.text === right.text && left.isHeading === right.isHeading && left.timeMs === right.timeMs
  );
}

function isSimilarLine(left: ComparableLine, right: ComparableLine): boolean {
  if (left.isHeading || right.isHeading) {
    return left.isHeading && right.isHeading;
  }
  if (left.timeMs !== right.timeMs) {
    return false;
  }
  const commonWordCount = [...left.words].filter((word) => right.words.has(word)).length;
  return (2 * commonWordCount) / (left.words.size + right.words.size) >= MIN_SIMILARITY;
}

/** Describes how `newLines` replaced `oldLines`, pairing each line with a similar one. */
function diffReplacedLines(oldLines: PlainLine[], newLines: PlainLine[]): DiffLine[] {
  const changes = diffItems(
    oldLines.map(createComparableLine),
    newLines.map(createComparableLine),
    isSimilarLine
  );
  const lines: DiffLine[] = [];
  let oldIndex = 0;
  for (const { value, added, removed } of changes) {
    for (const line of value) {
      if (added || removed) {
        lines.push(createLine(line, added ? 'added' : 'removed'));
      } else {
        const spans = diffText(oldLines[oldIndex]?.text ?? '', line.text);
        lines.push({ change: 'edited', isHeading: line.isHeading, timeMs: line.timeMs, spans });
      }
      oldIndex += added ? 0 : 1;
    }
  }
  return lines;
}

/** Compares two bodies as they are displayed, and returns the lines of both in reading order. */
export function diffBodies(oldBody: string, newBody: string): DiffLine[] {
  const changes = diffItems(getPlainLines(oldBody), getPlainLines(newBody), isSameLine);
  return changes.flatMap(({ value, added, removed }, index) => {
    const [previousChange, nextChange] = [changes[index - 1], changes[index + 1]];
    if (added) {
      return diffReplacedLines(previousChange?.removed ? previousChange.value : [], value);
    }
    // The addition that follows a removal reports both.
    return removed && nextChange?.added
      ? []
      : value.map((line) => createLine(line, removed ? 'removed' : 'unchanged'));
  });
}

/** Returns the heading and the changed lines of each section that has a change. */
export function listChangedSections(lines: DiffLine[]): DiffLine[][] {
  const sections: DiffLine[][] = [[]];
  for (const line of lines) {
    if (line.isHeading) {
      sections.push([line]);
    } else if (line.change !== 'unchanged') {
      sections.at(-1)?.push(line);
    }
  }
  return sections.filter((section) => section.some(({ change }) => change !== 'unchanged'));
}
