import { type InlineSpan, joinSpanTexts } from '../markdown/parseInline';
import type { TextRange } from '../search/normalizeText';
import type { EditorPart } from './types';

const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

interface PositionedSpan extends TextRange {
  span: InlineSpan;
}

function getPositionedSpans(spans: InlineSpan[]): PositionedSpan[] {
  let endIndex = 0;
  return spans.map((span) => {
    const startIndex = endIndex;
    endIndex += span.text.length;
    return { span, startIndex, endIndex };
  });
}

/** Never ends inside a surrogate pair. */
function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length > 0 && LOW_SURROGATE_PATTERN.test(left.charAt(length)) ? length - 1 : length;
}

/** Never starts inside a surrogate pair. */
function getCommonSuffixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left.at(-1 - length) === right.at(-1 - length)) {
    length += 1;
  }
  return LOW_SURROGATE_PATTERN.test(left.charAt(left.length - length)) ? length - 1 : length;
}

/** Returns the range of `oldText` that was replaced to give `newText`. */
function findReplacedRange(
  oldSpans: PositionedSpan[],
  oldText: string,
  newText: string
): TextRange {
  const prefixLength = getCommonPrefixLength(oldText, newText);
  const suffixLength = getCommonSuffixLength(oldText, newText);
  const removedLength = Math.max(oldText.length - newText.length, 0);
  const minStartIndex = oldText.length - suffixLength - removedLength;
  if (minStartIndex >= prefixLength) {
    return { startIndex: prefixLength, endIndex: oldText.length - suffixLength };
  }

  // The prefix and the suffix overlap: `plan` becomes `pplan` by an insertion at index 0 or 1.
  // An edit at the boundary of a span leaves that span intact, so it is preferred.
  const startIndex =
    oldSpans
      .flatMap((span) => [span.startIndex, span.startIndex - removedLength])
      .find((index) => index >= minStartIndex && index <= prefixLength) ?? prefixLength;
  return { startIndex, endIndex: startIndex + removedLength };
}

/** An insertion at the boundary of a span is outside it. */
function containsRange(span: PositionedSpan, { startIndex, endIndex }: TextRange): boolean {
  return startIndex === endIndex
    ? span.startIndex < startIndex && endIndex < span.endIndex
    : span.startIndex <= startIndex && endIndex <= span.endIndex;
}

function sliceSpans(spans: PositionedSpan[], startIndex: number, endIndex: number): InlineSpan[] {
  return spans.map(({ span, startIndex: offset }) => ({
    ...span,
    text: span.text.slice(Math.max(startIndex - offset, 0), Math.max(endIndex - offset, 0)),
  }));
}

function hasSameStyle(left: InlineSpan, right: InlineSpan): boolean {
  return (
    left.isBold === right.isBold &&
    left.isItalic === right.isItalic &&
    left.isCode === right.isCode &&
    left.url === right.url
  );
}

/** Returns the content of a part. Empty spans are omitted, and those with one style are merged. */
export function createPartContent(spans: InlineSpan[]): Pick<EditorPart, 'text' | 'spans'> {
  const mergedSpans: InlineSpan[] = [];
  for (const span of spans.filter(({ text }) => text !== '')) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && hasSameStyle(lastSpan, span)) {
      lastSpan.text += span.text;
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return { text: joinSpanTexts(mergedSpans), spans: mergedSpans };
}

/**
 * Returns `part` with `text`. The text before and after the edit keeps its styles. The new text has
 * the style of the span that contains the edit, or none.
 */
export function setPartText<Part extends EditorPart>(part: Part, text: string): Part {
  const oldSpans = getPositionedSpans(part.spans);
  const range = findReplacedRange(oldSpans, part.text, text);
  const containingSpan = oldSpans.find((span) => containsRange(span, range))?.span;
  const suffixLength = part.text.length - range.endIndex;
  const spans = [
    ...sliceSpans(oldSpans, 0, range.startIndex),
    { ...containingSpan, text: text.slice(range.startIndex, text.length - suffixLength) },
    ...sliceSpans(oldSpans, range.endIndex, part.text.length),
  ];
  return { ...part, ...createPartContent(spans) };
}

/** Returns the spans of each line. */
export function splitSpanLines(spans: InlineSpan[]): InlineSpan[][] {
  const lines: InlineSpan[][] = [[]];
  for (const span of spans) {
    const [firstText = '', ...otherTexts] = span.text.split(/\r\n?|\n/);
    lines.at(-1)?.push({ ...span, text: firstText });
    otherTexts.forEach((text) => lines.push([{ ...span, text }]));
  }
  return lines.map((line) => line.filter(({ text }) => text !== ''));
}
