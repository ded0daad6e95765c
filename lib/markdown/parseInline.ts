import type { Nodes } from 'mdast';

import { parseMarkdown } from './parseMarkdown';

const INLINE_SYNTAX_PATTERN = /[\\`*_[<]|&#?\w+;/;
/** Matches a backslash, and captures the ASCII punctuation character that it escapes. */
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const SAFE_URL_PATTERN = /^(?:https?:\/\/|mailto:)/i;
/** Matches an escape, a code span, an autolink, or an asterisk after a captured digit. */
const MULTIPLICATION_PATTERN =
  /\\[\\`]|(`+)(?!`)(?:.*?[^`]\1(?!`))?|<https?:[^\s<>]*>|(\d)\*(?=\d)/g;

/** The parser's time grows quadratically, and its stack linearly, with a line's delimiter count. */
const MAX_DELIMITER_COUNT = 200;

export interface InlineStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  /** Always an `http`, `https` or `mailto` URL. */
  url?: string;
}

export interface InlineSpan extends InlineStyle {
  text: string;
}

function createSpans(node: Nodes, source: string, style: InlineStyle): InlineSpan[] {
  const { start, end } = node.position ?? {};
  const literalSpans = [{ ...style, text: source.slice(start?.offset, end?.offset) }];

  function createChildSpans(addedStyle: InlineStyle): InlineSpan[] {
    return 'children' in node
      ? node.children.flatMap((child) => createSpans(child, source, { ...style, ...addedStyle }))
      : literalSpans;
  }

  switch (node.type) {
    case 'text':
      return [{ ...style, text: node.value }];
    case 'inlineCode':
      return [{ ...style, text: node.value, isCode: true }];
    case 'strong':
      return createChildSpans({ isBold: true });
    case 'emphasis':
      return createChildSpans({ isItalic: true });
    case 'link':
      // `[예산](안)` has the syntax of a link, but no URL.
      return SAFE_URL_PATTERN.test(node.url) && node.children.length > 0
        ? createChildSpans({ url: node.url })
        : literalSpans;
    default:
      return createChildSpans({});
  }
}

/** CommonMark reads the asterisks of `3*4=12, 5*6=30` as emphasis. */
function escapeMultiplications(markdown: string): string {
  return markdown.replace(MULTIPLICATION_PATTERN, (match, _backticks, digit?: string) =>
    digit ? `${digit}\\*` : match
  );
}

function countDelimiters(markdown: string): number {
  return markdown.replace(/\\.|[^*_[\]`]/g, '').length;
}

/** Parses the inline syntax of one line. Plain or merely escaped text skips the slow parser. */
export function parseInline(markdown: string): InlineSpan[] {
  if (!INLINE_SYNTAX_PATTERN.test(markdown.replace(ESCAPE_PATTERN, ' '))) {
    return markdown === '' ? [] : [{ text: markdown.replace(ESCAPE_PATTERN, '$1') }];
  }
  if (countDelimiters(markdown) > MAX_DELIMITER_COUNT) {
    return [{ text: markdown }];
  }
  // As the content of a heading, `markdown` cannot start another block.
  const source = `# ${escapeMultiplications(markdown)} #`;
  return createSpans(parseMarkdown(source), source, {});
}

export function joinSpanTexts(spans: InlineSpan[]): string {
  return spans.map(({ text }) => text).join('');
}
