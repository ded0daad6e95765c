import type { GroupDocument } from '~/api/model/document';
import type { SearchLine } from '~/api/model/search';
import type { TranscriptSegment } from '~/api/model/transcript';

import { getPlainLines } from '../markdown/getPlainLines';

function createLine(source: SearchLine['source'], text: string): SearchLine {
  return { source, text, segmentIndex: null, startMs: null };
}

export function getDocumentLines({ body, keywords }: GroupDocument): SearchLine[] {
  return [
    ...getPlainLines(body).map(({ text, isHeading }) =>
      createLine(isHeading ? 'heading' : 'body', text)
    ),
    ...keywords.map((keyword) => createLine('keyword', keyword)),
  ];
}

export function getTranscriptLines(
  { hasTimestamps }: GroupDocument,
  segments: TranscriptSegment[]
): SearchLine[] {
  return segments.flatMap(({ index, startMs, text, translation }): SearchLine[] => {
    const position = { segmentIndex: index, startMs: hasTimestamps ? startMs : null };
    const line: SearchLine = { source: 'transcript', text, ...position };
    return translation ? [line, { source: 'translation', text: translation, ...position }] : [line];
  });
}

/** Returns the text that a query is matched against. */
export function joinSearchText({ title }: GroupDocument, lines: SearchLine[]): string {
  return [title, ...lines.map(({ text }) => text)].join('\n');
}
