import { compact } from 'es-toolkit';

import type { BodyBlock } from '../markdown/parseBlocks';
import type { InlineSpan } from '../markdown/parseInline';
import { formatClockTime } from '../time/clockTime';
import { getListMarker } from './getListMarker';
import type { ExportContent, ExportSection } from './types';

function formatSpan({ text, url }: InlineSpan): string {
  return url && url.replace(/^mailto:/, '') !== text ? `${text} (${url})` : text;
}

function formatBlock(block: BodyBlock): string {
  const { kind, spans, timeMs, indentLevel, isQuoted } = block;
  const parts = [
    isQuoted && '>',
    kind === 'divider' && '―――',
    kind === 'subheading' && '▸',
    kind === 'listItem' && getListMarker(block),
    spans.map(formatSpan).join(''),
    timeMs !== null && `[${formatClockTime(timeMs)}]`,
  ];
  return '  '.repeat(indentLevel) + compact(parts).join(' ');
}

function formatSection({ heading, blocks }: ExportSection): string {
  const lines = blocks.map(
    (block, index) => (index > 0 && block.followsBlankLine ? '\n' : '') + formatBlock(block)
  );
  return (heading ? [`■ ${heading}`, ...lines] : lines).join('\n');
}

/** Renders `content` without markup, for a messenger. */
export function formatPlainText({ title, detailLines, sections }: ExportContent): string {
  return [[title, ...detailLines].join('\n'), ...sections.map(formatSection)].join('\n\n');
}
