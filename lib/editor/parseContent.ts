import { compact } from 'es-toolkit';

import type { DocumentContent } from '~/api/model/version';

import { type BodyBlock, parseBlocks } from '../markdown/parseBlocks';
import type { InlineSpan } from '../markdown/parseInline';
import { createPartContent } from './spanEdits';
import type { EditorPart, EditorSection, EditorState } from './types';

/** Matches a non-blank line, and captures the line breaks and blank lines before it. */
const LINE_PATTERN = /(\s*[\r\n]|)([^\S\r\n]*\S[^\r\n]*)/gy;

/** One line of the body, or consecutive lines of paragraphs or of code. */
interface Chunk {
  /** A `singleLine` is a subheading, a quote or a divider. */
  kind: 'heading' | 'point' | 'paragraph' | 'code' | 'singleLine';
  spans: InlineSpan[];
  marker: string;
  timeMs: number | null;
  markdown: string;
  separator: string;
}

type LineContent = Omit<Chunk, 'markdown' | 'separator'>;

function formatMarker({ kind, indentLevel, isQuoted, ordinal, isChecked }: BodyBlock): string {
  const markers = compact([
    isQuoted && '> ',
    kind === 'subheading' && '### ',
    kind === 'listItem' && `${ordinal ?? '-'} `,
    isChecked !== undefined && (isChecked ? '[x] ' : '[ ] '),
  ]);
  return '  '.repeat(indentLevel) + markers.join('');
}

function describeLine(markdown: string, block: BodyBlock): LineContent {
  const { kind, spans, timeMs, isQuoted } = block;
  if (kind === 'heading') {
    return { kind, spans, marker: '', timeMs };
  }
  if (kind === 'divider') {
    return { kind: 'singleLine', spans: [{ text: markdown }], marker: '', timeMs };
  }
  if (kind === 'listItem' || timeMs !== null) {
    return { kind: 'point', spans, marker: formatMarker(block), timeMs };
  }
  if (kind === 'subheading' || isQuoted) {
    return { kind: 'singleLine', spans, marker: formatMarker(block), timeMs };
  }
  // A line of text keeps the spaces that were typed around it.
  const [indentation = '', trailingSpaces = ''] = markdown.split(markdown.trim());
  const paddedSpans = [{ text: indentation }, ...spans, { text: trailingSpaces }];
  return { kind: 'paragraph', spans: paddedSpans, marker: '', timeMs };
}

/** An edited code block is saved as lines of inline code, which are displayed the same. */
function describeCodeLine(code: string): LineContent {
  return { kind: 'code', spans: [{ text: code, isCode: true }], marker: '', timeMs: null };
}

function parseLines(body: string): Chunk[] {
  const lines: Chunk[] = [];
  let isInCodeFence = false;
  for (const [, separator = '', markdown = ''] of body.matchAll(LINE_PATTERN)) {
    const [block] = parseBlocks(markdown);
    // A code fence is the only non-blank line that has no block.
    if (!block) {
      isInCodeFence = !isInCodeFence;
      lines.push({ ...describeCodeLine(''), markdown, separator });
    } else if (isInCodeFence) {
      lines.push({ ...describeCodeLine(markdown), markdown, separator });
    } else {
      lines.push({ ...describeLine(markdown, block), markdown, separator });
    }
  }
  return lines;
}

function mergeTextLines(lines: Chunk[]): Chunk[] {
  const chunks: Chunk[] = [];
  for (const line of lines) {
    const lastChunk = chunks.at(-1);
    if (lastChunk?.kind === line.kind && (line.kind === 'paragraph' || line.kind === 'code')) {
      lastChunk.spans.push({ text: line.separator.replace(/\r\n?/g, '\n') }, ...line.spans);
      lastChunk.markdown += line.separator + line.markdown;
    } else {
      chunks.push({ ...line, spans: [...line.spans] });
    }
  }
  return chunks;
}

/** Parses a document into plain-text parts. `formatContent` restores it exactly. */
export function parseContent({ title, body }: DocumentContent): EditorState {
  const chunks = mergeTextLines(parseLines(body));
  const preamble: EditorSection = {
    heading: { id: chunks.length, text: '', spans: [], source: null },
    blocks: [],
  };
  const sections: EditorSection[] = [];
  let parsedLength = 0;

  for (const [id, { kind, spans, marker, timeMs, markdown, separator }] of chunks.entries()) {
    const previousId = id === 0 ? null : id - 1;
    const content = createPartContent(spans);
    const source = { text: content.text, markdown, separator, previousId };
    const part: EditorPart = { id, ...content, source };
    const { blocks } = sections.at(-1) ?? preamble;
    if (kind === 'heading') {
      sections.push({ heading: part, blocks: [] });
    } else if (kind === 'point') {
      blocks.push({ ...part, kind, marker, timeMs });
    } else {
      blocks.push({ ...part, kind: 'text', marker });
    }
    parsedLength += separator.length + markdown.length;
  }

  return {
    title,
    sections: preamble.blocks.length === 0 ? sections : [preamble, ...sections],
    trailingWhitespace: body.slice(parsedLength),
    nextId: chunks.length + 1,
    focusRequest: null,
  };
}
