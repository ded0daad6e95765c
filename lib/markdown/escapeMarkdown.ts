const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<]|&(?=#?\w+;)/g;
const BLOCK_MARKER_PATTERN = /^[#>+=~-]/;
const ORDERED_LIST_MARKER_PATTERN = /^(\d+)([.)])(?=\s|$)/;
/** `parseBlocks` reads it as a list marker, and a backslash escapes only ASCII punctuation. */
const BULLET_PATTERN = /^•/;

export function escapeInlineSyntax(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&');
}

/** Escapes a heading, quote or list marker at the start of the trimmed `line`. */
export function escapeBlockMarker(line: string): string {
  return line
    .replace(BLOCK_MARKER_PATTERN, '\\$&')
    .replace(ORDERED_LIST_MARKER_PATTERN, '$1\\$2')
    .replace(BULLET_PATTERN, '&#8226;');
}

/**
 * Returns CommonMark that renders as `text`, with each line trimmed. Characters that cannot start
 * syntax at their position stay unescaped, so `3~5명` and `R&D` are unchanged.
 */
export function escapeMarkdown(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => escapeBlockMarker(escapeInlineSyntax(line.trim())))
    .join('\n');
}
