import type { DocumentContent } from '~/api/model/version';

import { escapeMarkdown } from '../markdown/escapeMarkdown';
import { formatClockTime } from '../time/clockTime';
import type { EditorBlock, EditorPart, EditorSection, EditorState } from './types';

/** Matches a line without the whitespace around it. */
const TRIMMED_LINE_PATTERN = /\S(?:[^\r\n]*\S)?/g;
const LEADING_BLANK_LINES_PATTERN = /^\s*\n/;

type BodyPart = EditorBlock | (EditorPart & { kind: 'heading' });

export function hasText({ text }: EditorPart): boolean {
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
  switch (part.kind) {
    case 'heading':
      return `## ${escapeMarkdown(part.text)}`.trimEnd();
    case 'point': {
      const timeSuffix = part.timeMs === null ? '' : ` [${formatClockTime(part.timeMs)}]`;
      return part.marker + escapeMarkdown(part.text) + timeSuffix;
    }
    case 'text':
      return part.text
        .trimEnd()
        .replace(LEADING_BLANK_LINES_PATTERN, '')
        .replace(TRIMMED_LINE_PATTERN, escapeMarkdown);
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

/** Returns the document of `state`. Edited text is escaped, so it is displayed as it was typed. */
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
