import { parseBlocks } from './parseBlocks';
import { joinSpanTexts } from './parseInline';

export interface PlainLine {
  text: string;
  isHeading: boolean;
  /** The time that ends the line, as in `[12:58]`. */
  timeMs: number | null;
}

/** Returns the non-empty lines of `markdown` as they are displayed, without syntax and escapes. */
export function getPlainLines(markdown: string): PlainLine[] {
  return parseBlocks(markdown)
    .map(({ kind, spans, timeMs }) => ({
      text: joinSpanTexts(spans).trim(),
      isHeading: kind === 'heading' || kind === 'subheading',
      timeMs,
    }))
    .filter(({ text }) => text !== '');
}
