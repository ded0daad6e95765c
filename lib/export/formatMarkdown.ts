import { compact } from 'es-toolkit';

import { escapeMarkdown } from '../markdown/escapeMarkdown';
import {
  formatCode,
  formatLink,
  joinInlineMarkdown,
  transformTrimmed,
} from '../markdown/inlineSyntax';
import type { BodyBlock } from '../markdown/parseBlocks';
import { type InlineSpan, joinSpanTexts } from '../markdown/parseInline';
import { formatClockTime } from '../time/clockTime';
import type { ExportContent, ExportSection } from './types';

/** Four backticks, so that a code line can hold three. */
const CODE_FENCE = '````';
const LIST_INDENT = '    ';

/** Also escapes `~`, because other apps strike through the middle of `3~5명 10~12시`. */
function escapeText(text: string): string {
  return text
    .replace(/[\r\n]+/g, ' ')
    .split('~')
    .map((part) => transformTrimmed(part, escapeMarkdown))
    .join('\\~');
}

/**
 * CommonMark ignores a marker between punctuation and a word, as in `**예산(안)**을`, and reads the
 * markers of adjacent spans as one. `outerCharacter` is the one of `neighbor` next to the marker.
 */
function isMarkerUnsafe(
  innerCharacter = '',
  outerCharacter = '',
  neighbor: InlineSpan | undefined
): boolean {
  if (!/\S/.test(innerCharacter) || !/\S/.test(outerCharacter)) {
    return false;
  }
  const isBetweenPunctuationAndWord =
    /[^\p{L}\p{N}]/u.test(innerCharacter) && /\P{P}/u.test(outerCharacter);
  return isBetweenPunctuationAndWord || neighbor?.isBold === true || neighbor?.isItalic === true;
}

function formatEmphasis(
  content: string,
  { isBold, isItalic }: InlineSpan,
  usesHtml: boolean
): string {
  let markup = content;
  if (isItalic) {
    markup = usesHtml ? `<em>${markup}</em>` : `*${markup}*`;
  }
  if (isBold) {
    markup = usesHtml ? `<strong>${markup}</strong>` : `**${markup}**`;
  }
  return markup;
}

function formatSpan(span: InlineSpan, index: number, spans: InlineSpan[]): string {
  const { text, isCode, url } = span;
  const content = isCode ? formatCode(text) : escapeText(text);
  const [previousSpan, nextSpan] = [spans[index - 1], spans[index + 1]];
  const usesHtml =
    isMarkerUnsafe(content.at(0), previousSpan?.text.at(-1), previousSpan) ||
    isMarkerUnsafe(content.at(-1), nextSpan?.text.at(0), nextSpan);
  const styledContent = transformTrimmed(content, (trimmedText) =>
    formatEmphasis(trimmedText, span, usesHtml)
  );
  return url ? formatLink(styledContent, url) : styledContent;
}

function formatLine({ kind, spans, timeMs, ordinal, isChecked }: BodyBlock): string {
  return compact([
    kind === 'divider' && '---',
    kind === 'subheading' && '###',
    kind === 'listItem' && (ordinal ?? '-'),
    isChecked !== undefined && (isChecked ? '[x]' : '[ ]'),
    joinInlineMarkdown(spans.map(formatSpan)),
    timeMs !== null && `[${formatClockTime(timeMs)}]`,
  ]).join(' ');
}

/** An item is at most one level deeper than the previous one, or CommonMark reads it as code. */
function formatList(items: BodyBlock[]): string[] {
  const openLevels: number[] = [];
  return items.map((item) => {
    const depth = openLevels.filter((level) => level < item.indentLevel).length;
    openLevels.splice(depth, Infinity, item.indentLevel);
    return LIST_INDENT.repeat(depth) + formatLine(item);
  });
}

/** Consecutive blocks that form one Markdown block: a list, a code block or a single line. */
type BlockGroup = [BodyBlock, ...BodyBlock[]];

function groupBlocks(blocks: BodyBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    const isMultiline = block.kind === 'listItem' || block.kind === 'code';
    if (isMultiline && group?.[0].kind === block.kind && group[0].isQuoted === block.isQuoted) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function formatGroup(group: BlockGroup): string {
  const [{ kind, isQuoted }] = group;
  const lines =
    kind === 'code'
      ? [CODE_FENCE, ...group.map(({ spans }) => joinSpanTexts(spans)), CODE_FENCE]
      : formatList(group);
  return lines.map((line) => (isQuoted ? `> ${line}` : line)).join('\n');
}

function formatSection({ heading, blocks }: ExportSection): string[] {
  return compact([heading && `## ${escapeText(heading)}`, ...groupBlocks(blocks).map(formatGroup)]);
}

/**
 * Renders `content` as GitHub Flavored Markdown. The stored body is not copied, because other
 * parsers would join its lines and interpret its HTML.
 */
export function formatMarkdown({ title, detailLines, sections }: ExportContent): string {
  const details = detailLines.map((line) => `- ${escapeText(line)}`).join('\n');
  return `${[`# ${escapeText(title)}`, details, ...sections.flatMap(formatSection)].join('\n\n')}\n`;
}
