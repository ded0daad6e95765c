import { maxBy } from 'es-toolkit';

const TRIMMED_TEXT_PATTERN = /\S(?:.*\S)?/s;
const URL_SYNTAX_PATTERN = /[\\<>]|&(?=#?\w+;)/g;

/** Transforms `text` without its outer whitespace, which must stay outside delimiters. */
export function transformTrimmed(text: string, transform: (trimmedText: string) => string): string {
  return text.replace(TRIMMED_TEXT_PATTERN, transform);
}

export function formatCode(code: string): string {
  const longestRun = maxBy(code.match(/`+/g) ?? [], (run) => run.length);
  return longestRun ? `\`${longestRun} ${code} ${longestRun}\`` : `\`${code}\``;
}

export function formatLink(labelMarkdown: string, url: string): string {
  return `[${labelMarkdown}](<${url.replace(URL_SYNTAX_PATTERN, '\\$&')}>)`;
}

/** Joins inline Markdown. A `!` before a link is escaped, or the link would be an image. */
export function joinInlineMarkdown(fragments: string[]): string {
  return fragments
    .map((fragment, index) =>
      fragments[index + 1]?.startsWith('[') ? fragment.replace(/!$/, '\\!') : fragment
    )
    .join('');
}
