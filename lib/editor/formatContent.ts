import type { DocumentContent } from '~/api/model/version';

import { formatInline } from '../markdown/formatInline';
import { formatClockTime } from '../time/clockTime';
import { splitSpanLines } from './spanEdits';
import type { EditorBlock, EditorPart, EditorSection, EditorState } from './types';

const LEADING_BLANK_LINES_PATTERN = /^\s*\n/;

type BodyPart = EditorBlock | (EditorPart & { kind: 'heading' });

export function hasText({ text }: Pick<EditorPart, 'text'>): boolean {
  return text.trim() !== '';
}

function isUnchanged({ text, source }: EditorPart): boolean {
  return text === source?.text;
}

/** Omits empty parts. An empty heading stays where it separates its blocks from another section. */
function listParts({ heading, blocks }: EditorSection, sectionIndex: number): BodyPart[] {
  const savedBlocks = blocks.filter((block) => hasText(block) || isUnchanged(block));
  const needsHeading =
    hasText(heading) || isUnchanged(heading) || (sectionIndex > 0 && savedBlocks.length > 0);
  return needsHeading ? [{ ...heading, kind: 'heading' }, ...savedBlocks] : savedBlocks;
}

function formatPart(part: BodyPart): string {
  if (part.source && isUnchanged(part)) {
    return part.source.markdown;
  }
  const markdown = splitSpanLines(part.spans).map(formatInline).join('\n');
  switch (part.kind) {
    case 'heading':
      return `## ${markdown.trim()}`.trimEnd();
    case 'point': {
      const timeSuffix = part.timeMs === null ? '' : ` [${formatClockTime(part.timeMs)}]`;
      return part.marker + markdown.trim() + timeSuffix;
    }
    case 'text':
      return part.marker + markdown.trimEnd().replace(LEADING_BLANK_LINES_PATTERN, '');
  }
}

function getSeparator(part: BodyPart, previousPart: BodyPart | undefined): string {
  if (part.source?.previousId === (previousPart?.id ?? null)) {
    return part.source.separator;
  }
  if (!previousPart) {
    return '';
  }
  return part.kind === 'point' && previousPart.kind === 'point' ? '\n' : '\n\n';
}

/** Returns the document of `state`. Typed text is escaped, so it is never read as syntax. */
export function formatContent({
  title,
  sections,
  trailingWhitespace,
}: EditorState): DocumentContent {
  const markdown = sections
    .flatMap(listParts)
    .map((part, index, parts) => getSeparator(part, parts[index - 1]) + formatPart(part))
    .join('');
  return { title: title.trim(), body: markdown + trailingWhitespace };
}
