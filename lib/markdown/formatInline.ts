import { escapeBlockMarker, escapeInlineSyntax } from './escapeMarkdown';
import { formatCode, formatLink, joinInlineMarkdown, transformTrimmed } from './inlineSyntax';
import { type InlineSpan, type InlineStyle, joinSpanTexts } from './parseInline';

/** Neither whitespace nor ASCII punctuation. */
const WORD_CHARACTER = '[^\\s!-/:-@[-`{-~]';
const FIRST_WORD_CHARACTER_PATTERN = new RegExp(`^${WORD_CHARACTER}`, 'u');
const LAST_WORD_CHARACTER_PATTERN = new RegExp(`${WORD_CHARACTER}$`, 'u');

/** CommonMark ignores `_` inside a word, and `**` between a word and punctuation. */
const STRICT_OPENER_PATTERN = /^(?:_|\*\*[^\p{L}\p{N}])/u;
const STRICT_CLOSER_PATTERN = /(?:_|[^\p{L}\p{N}]\*\*)$/u;

/** Consecutive spans with the same value of one style. */
interface SpanRun<Value> {
  value: Value;
  spans: InlineSpan[];
}

function groupRuns<Key extends keyof InlineStyle>(
  spans: InlineSpan[],
  styleKey: Key
): SpanRun<InlineStyle[Key]>[] {
  const runs: SpanRun<InlineStyle[Key]>[] = [];
  for (const span of spans) {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.value === span[styleKey]) {
      lastRun.spans.push(span);
    } else {
      runs.push({ value: span[styleKey], spans: [span] });
    }
  }
  return runs;
}

function formatCharacterReference(character: string): string {
  return `&#${character.codePointAt(0)};`;
}

/**
 * Puts `delimiter` around each run that has `styleKey`. A word character that would disable an
 * adjacent delimiter becomes a character reference, which CommonMark treats as punctuation.
 */
function formatEmphasisRuns(
  spans: InlineSpan[],
  styleKey: 'isBold' | 'isItalic',
  delimiter: string,
  formatRun: (runSpans: InlineSpan[]) => string
): string {
  const fragments = groupRuns(spans, styleKey).map((run) =>
    run.value
      ? transformTrimmed(formatRun(run.spans), (markdown) => delimiter + markdown + delimiter)
      : formatRun(run.spans)
  );
  return fragments
    .map((fragment, index) => {
      let markdown = fragment;
      if (STRICT_CLOSER_PATTERN.test(fragments[index - 1] ?? '')) {
        markdown = markdown.replace(FIRST_WORD_CHARACTER_PATTERN, formatCharacterReference);
      }
      if (STRICT_OPENER_PATTERN.test(fragments[index + 1] ?? '')) {
        markdown = markdown.replace(LAST_WORD_CHARACTER_PATTERN, formatCharacterReference);
      }
      return markdown;
    })
    .join('');
}

function formatCodeRuns(spans: InlineSpan[]): string {
  return groupRuns(spans, 'isCode')
    .map((run) => {
      const text = joinSpanTexts(run.spans);
      return run.value ? transformTrimmed(text, formatCode) : escapeInlineSyntax(text);
    })
    .join('');
}

/** `_` keeps italic delimiters distinct from adjacent bold ones, and from a multiplication. */
function formatItalicRuns(spans: InlineSpan[]): string {
  return formatEmphasisRuns(spans, 'isItalic', '_', formatCodeRuns);
}

function formatBoldRuns(spans: InlineSpan[]): string {
  return formatEmphasisRuns(spans, 'isBold', '**', formatItalicRuns);
}

function formatLinkRuns(spans: InlineSpan[]): string {
  const fragments = groupRuns(spans, 'url').map(({ value: url, spans: runSpans }) =>
    url
      ? transformTrimmed(formatBoldRuns(runSpans), (markdown) => formatLink(markdown, url))
      : formatBoldRuns(runSpans)
  );
  return joinInlineMarkdown(fragments);
}

/**
 * Returns one line of Markdown that `parseBlocks` reads as a paragraph of `spans`. Whitespace at
 * the edge of a style loses that style.
 */
export function formatInline(spans: InlineSpan[]): string {
  return transformTrimmed(formatLinkRuns(spans), escapeBlockMarker);
}
