/** An ANSI control sequence, such as a colour code in output that was saved from a terminal. */
const TERMINAL_SEQUENCE_PATTERN = /\u001b\[[\d;:?]*[A-Za-z]/g;

/** Control characters other than whitespace, the zero-width space and direction marks. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\u200b\u200e\u200f]/gu;

/**
 * Normalization takes quadratic time on a run of combining marks. No language needs more than 30
 * (Unicode's stream-safe limit).
 */
const EXCESS_MARKS_PATTERN = /(\p{M}{30})\p{M}+/gu;

/** Returns `text` in NFC, trimmed and with single spaces. `\s` includes the byte order mark. */
export function normalizeLine(text: string): string {
  return text
    .replace(TERMINAL_SEQUENCE_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
