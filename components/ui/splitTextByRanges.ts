import { sortBy } from 'es-toolkit';

/** UTF-16 offsets; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

interface TextPart {
  text: string;
  isInRange: boolean;
}

/** Splits `text` at the bounds of `ranges`, which may overlap and be in any order. */
export function splitTextByRanges(text: string, ranges: readonly TextRange[]): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const range of sortBy(ranges, ['startIndex'])) {
    const startIndex = Math.max(range.startIndex, offset);
    const endIndex = Math.max(range.endIndex, startIndex);
    parts.push(
      { text: text.slice(offset, startIndex), isInRange: false },
      { text: text.slice(startIndex, endIndex), isInRange: true }
    );
    offset = endIndex;
  }
  parts.push({ text: text.slice(offset), isInRange: false });
  return parts.filter((part) => part.text !== '');
}
