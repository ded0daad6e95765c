import { escape as escapeHtml } from 'es-toolkit';

import type { InterfaceLanguage } from '~/api/model/language';

import type { BodyBlock } from '../markdown/parseBlocks';
import type { InlineSpan } from '../markdown/parseInline';
import { formatClockTime } from '../time/clockTime';
import { getListMarker } from './getListMarker';
import { PAGE_STYLE } from './pageStyle';
import type { ExportContent, ExportSection } from './types';

const INDENT_PT = 16;

function formatSpan({ text, isBold, isItalic, isCode, url }: InlineSpan): string {
  let html = escapeHtml(text);
  html = isCode ? `<code>${html}</code>` : html;
  html = isItalic ? `<em>${html}</em>` : html;
  html = isBold ? `<strong>${html}</strong>` : html;
  return url ? `<a href="${escapeHtml(url)}">${html}</a>` : html;
}

function formatBlock(block: BodyBlock): string {
  const { kind, spans, timeMs, indentLevel, followsBlankLine } = block;
  const time = timeMs === null ? '' : ` <time>${formatClockTime(timeMs)}</time>`;
  const content = spans.map(formatSpan).join('') + time;

  switch (kind) {
    case 'divider':
      return '<hr>';
    case 'subheading':
      return `<h3>${content}</h3>`;
    case 'listItem': {
      const marker = `<span class="marker">${getListMarker(block)}</span>`;
      return `<p class="item" style="margin-left: ${indentLevel * INDENT_PT}pt">${marker}${content}</p>`;
    }
    default:
      return followsBlankLine ? `<p class="spaced">${content}</p>` : `<p>${content}</p>`;
  }
}

function formatSection({ heading, blocks }: ExportSection): string[] {
  const lines = blocks.map((block) =>
    block.isQuoted ? `<blockquote>${formatBlock(block)}</blockquote>` : formatBlock(block)
  );
  return heading ? [`<h2>${escapeHtml(heading)}</h2>`, ...lines] : lines;
}

/** Renders `content` as a page for printing, which loads no resource. */
export function formatHtml(
  { title, detailLines, sections }: ExportContent,
  language: InterfaceLanguage
): string {
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(title)}</title><style>${PAGE_STYLE}</style></head><body>`,
    `<header><h1>${escapeHtml(title)}</h1>`,
    ...detailLines.map((line) => `<p>${escapeHtml(line)}</p>`),
    '</header>',
    ...sections.flatMap(formatSection),
    '</body></html>',
  ].join('\n');
}
