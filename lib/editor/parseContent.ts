import type { DocumentContent } from '~/api/model/version';

import { type BodyBlock, parseBlocks } from '../markdown/parseBlocks';
import { joinSpanTexts } from '../markdown/parseInline';
import type { EditorPart, EditorSection, EditorState } from './types';

/** Matches a non-blank line, and captures the line breaks and blank lines before it. */
const LINE_PATTERN = /(\s*[\r\n]|)([^\S\r\n]*\S[^\r\n]*)/gy;

/** One line of the body, or consecutive lines of text. */
interface Chunk {
  kind: 'heading' | 'point' | 'text';
  text: string;
  markdown: string;
  separator: string;
  block?: BodyBlock;
}

function describeLine(markdown: string, block: BodyBlock): Pick<Chunk, 'kind' | 'text'> {
  const text = joinSpanTexts(block.spans);
  if (block.kind === 'heading') {
    return { kind: 'heading', text };
  }
  if (block.kind === 'listItem' || block.timeMs !== null) {
    return { kind: 'point', text };
  }
  // A line of text keeps the spaces that were typed around it.
  const paddedText = markdown.replace(markdown.trim(), () => text);
  return { kind: 'text', text: block.kind === 'divider' ? markdown : paddedText };
}

function parseLines(body: string): Chunk[] {
  const lines: Chunk[] = [];
  let isInCodeFence = false;
  for (const [, separator = '', markdown = ''] of body.matchAll(LINE_PATTERN)) {
    const [block] = parseBlocks(markdown);
    // A code fence is the only non-blank line that has no block.
    if (!block) {
      isInCodeFence = !isInCodeFence;
      lines.push({ kind: 'text', text: '', markdown, separator });
    } else if (isInCodeFence) {
      lines.push({ kind: 'text', text: markdown, markdown, separator });
    } else {
      lines.push({ ...describeLine(markdown, block), markdown, separator, block });
    }
  }
  return lines;
}

function mergeTextLines(lines: Chunk[]): Chunk[] {
  const chunks: Chunk[] = [];
  for (const line of lines) {
    const lastChunk = chunks.at(-1);
    if (lastChunk?.kind === 'text' && line.kind === 'text') {
      lastChunk.text += line.separator.replace(/\r\n?/g, '\n') + line.text;
      lastChunk.markdown += line.separator + line.markdown;
    } else {
      chunks.push({ ...line });
    }
  }
  return chunks;
}

function formatMarker({ indentLevel, ordinal = '-', isChecked }: BodyBlock): string {
  const checkbox = isChecked === undefined ? '' : `[${isChecked ? 'x' : ' '}] `;
  return `${'  '.repeat(indentLevel)}${ordinal} ${checkbox}`;
}

/** Parses a document into plain-text parts. `formatContent` restores it exactly. */
export function parseContent({ title, body }: DocumentContent): EditorState {
  const chunks = mergeTextLines(parseLines(body));
  const preamble: EditorSection = {
    heading: { id: chunks.length, text: '', source: null },
    blocks: [],
  };
  const sections: EditorSection[] = [];
  let parsedLength = 0;

  for (const [id, { kind, block, ...source }] of chunks.entries()) {
    const previousId = id === 0 ? null : id - 1;
    const part: EditorPart = { id, text: source.text, source: { ...source, previousId } };
    const { blocks } = sections.at(-1) ?? preamble;
    if (kind === 'heading') {
      sections.push({ heading: part, blocks: [] });
    } else if (kind === 'point' && block) {
      blocks.push({ ...part, kind, marker: formatMarker(block), timeMs: block.timeMs });
    } else {
      blocks.push({ ...part, kind: 'text' });
    }
    parsedLength += source.separator.length + source.markdown.length;
  }

  return {
    title,
    sections: preamble.blocks.length === 0 ? sections : [preamble, ...sections],
    trailingWhitespace: body.slice(parsedLength),
    nextId: chunks.length + 1,
    focusRequest: null,
  };
}
