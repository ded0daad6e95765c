import { chunk, compact, uniqBy } from 'es-toolkit';

import type { GroupDocument } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import { getPlainLines } from '~/lib/markdown/getPlainLines';

import { chunkBySize } from '../common/chunkBySize';
import { hashText } from '../common/hashText';
import { truncateText } from '../common/truncateText';
import type { Passage, PassageLine, VectorField } from './passages';
import { splitText } from './splitText';

// UTF-8 bytes approximate tokens across scripts. With its title and heading, every text stays
// below the 512 tokens that embedding servers accept by default.
const MAX_PASSAGE_BYTES = 600;
const MAX_OVERVIEW_BYTES = 1_000;
const MAX_CONTEXT_LENGTH = 60;

/** No passage spans two windows, so a correction changes no passage outside its own window. */
const WINDOW_SEGMENT_COUNT = 24;

export interface PassageDraft {
  /** Derived from `embeddingText`, so a stored passage with this id has a current vector. */
  id: string;
  embeddingText: string;
  vectorField: VectorField;
  passage: Passage;
}

type Section = Pick<Passage, 'heading' | 'lines'>;

function createDraft(
  documentId: string,
  { heading, lines }: Section,
  embeddingText: string,
  vectorField: VectorField = 'embedding'
): PassageDraft {
  const timesMs = lines
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => timeMs !== null);
  const startMs = timesMs.length > 0 ? Math.min(...timesMs) : null;
  const endMs = timesMs.length > 0 ? Math.max(...timesMs) : null;
  return {
    id: hashText(`${documentId}\n${vectorField}\n${embeddingText}`),
    embeddingText,
    vectorField,
    passage: { documentId, heading, lines, startMs, endMs },
  };
}

function joinLines(context: (string | null)[], lines: PassageLine[]): string {
  return compact([...context, ...lines.map(({ text }) => text)]).join('\n');
}

function packLines(lines: PassageLine[]): PassageLine[][] {
  const shortLines = lines.flatMap((line) =>
    splitText(line.text, MAX_PASSAGE_BYTES).map((text) => ({ ...line, text }))
  );
  return chunkBySize(shortLines, ({ text }) => Buffer.byteLength(`${text}\n`), MAX_PASSAGE_BYTES);
}

function getBodySections(body: string): Section[] {
  const sections: Section[] = [{ heading: null, lines: [] }];
  for (const { text, isHeading, timeMs } of getPlainLines(body)) {
    if (isHeading) {
      sections.push({ heading: truncateText(text, MAX_CONTEXT_LENGTH), lines: [] });
    } else {
      const line = { text, segmentIndex: null, speakerLabel: null, startMs: timeMs, endMs: timeMs };
      sections.at(-1)?.lines.push(line);
    }
  }
  return sections;
}

function createBodyDrafts(document: GroupDocument, sections: Section[]): PassageDraft[] {
  const title = truncateText(document.title, MAX_CONTEXT_LENGTH);
  return sections.flatMap(({ heading, lines: sectionLines }) =>
    packLines(sectionLines).map((lines) =>
      createDraft(document.id, { heading, lines }, joinLines([title, heading], lines))
    )
  );
}

/** Leaves out headings, which would make all documents of one template similar. */
function createOverviewDrafts(document: GroupDocument, sections: Section[]): PassageDraft[] {
  const lines = sections.flatMap((section) => section.lines);
  if (lines.length === 0) {
    return [];
  }
  const fullText = joinLines([document.title, document.keywords.join(', ')], lines);
  const [overview = ''] = splitText(truncateText(fullText, MAX_OVERVIEW_BYTES), MAX_OVERVIEW_BYTES);
  return [createDraft(document.id, { heading: null, lines: [] }, overview, 'overviewEmbedding')];
}

function createTranscriptDrafts(
  { id: documentId, hasTimestamps }: GroupDocument,
  segments: TranscriptSegment[]
): PassageDraft[] {
  const transcriptLines = segments.map(({ text, index, speakerLabel, startMs, endMs }) => ({
    text,
    segmentIndex: index,
    speakerLabel,
    startMs: hasTimestamps ? startMs : null,
    endMs: hasTimestamps ? endMs : null,
  }));
  return chunk(transcriptLines, WINDOW_SEGMENT_COUNT)
    .flatMap(packLines)
    .map((lines) => createDraft(documentId, { heading: null, lines }, joinLines([], lines)));
}

/** Returns every passage that the index should hold for `document`. */
export function createPassages(
  document: GroupDocument,
  segments: TranscriptSegment[]
): PassageDraft[] {
  const sections = getBodySections(document.body);
  const drafts = [
    ...createOverviewDrafts(document, sections),
    ...createBodyDrafts(document, sections),
    ...createTranscriptDrafts(document, segments),
  ];
  return uniqBy(drafts, ({ id }) => id);
}
