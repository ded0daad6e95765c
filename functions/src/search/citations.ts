import { uniq } from 'es-toolkit';
import type { z } from 'zod';

import type { Answer, Citation } from '~/api/model/ask';
import { documentSchema } from '~/api/model/document';
import type { InterfaceLanguage } from '~/api/model/language';
import { getSpeakerNames } from '~/lib/transcript/speakerNames';

import type { AnswerSource, GeneratedAnswer } from '../clients/types';
import type { ScoredPassage } from './passages';

export const citedDocumentSchema = documentSchema.pick({
  id: true,
  groupId: true,
  title: true,
  createdAt: true,
  speakers: true,
});

interface AnswerContext {
  sources: AnswerSource[];
  /** The citation for each line of `sources`; a `lineId` is an index in this array. */
  citableLines: Citation[];
}

/** Numbers the lines of `passages` for the model. A passage without its document is left out. */
export function createAnswerContext(
  passages: ScoredPassage[],
  documents: z.infer<typeof citedDocumentSchema>[],
  language: InterfaceLanguage
): AnswerContext {
  const sources: AnswerSource[] = [];
  const citableLines: Citation[] = [];

  for (const { groupId, documentId, heading, lines } of passages) {
    const document = documents.find(
      (candidate) => candidate.groupId === groupId && candidate.id === documentId
    );
    if (!document) {
      continue;
    }
    const { title, createdAt: meetingDate } = document;
    const speakerNames = getSpeakerNames(document.speakers, language);
    const citations = lines.map(({ text, speakerLabel, segmentIndex, startMs }) => ({
      groupId,
      documentId,
      documentTitle: title,
      meetingDate,
      quote: text,
      speakerName: speakerLabel === null ? null : (speakerNames.get(speakerLabel) ?? null),
      segmentIndex,
      startMs,
    }));
    sources.push({
      documentTitle: heading === null ? title : `${title} > ${heading}`,
      meetingDate,
      lines: citations.map(({ quote, speakerName }, index) => ({
        lineId: citableLines.length + index,
        speakerName,
        text: quote,
      })),
    });
    citableLines.push(...citations);
  }
  return { sources, citableLines };
}

/** Keeps the sentences that cite an existing line. Returns `null` when none does. */
export function createAnswer(
  { sentences }: GeneratedAnswer,
  citableLines: Citation[]
): Answer | null {
  const citedSentences = sentences
    .map(({ text, lineIds }) => ({
      text: text.trim(),
      lineIds: uniq(lineIds).filter((lineId) => citableLines[lineId] !== undefined),
    }))
    .filter(({ text, lineIds }) => text !== '' && lineIds.length > 0);
  if (citedSentences.length === 0) {
    return null;
  }

  const citedLineIds = uniq(citedSentences.flatMap(({ lineIds }) => lineIds));
  return {
    sentences: citedSentences.map(({ text, lineIds }) => ({
      text,
      citationIndexes: lineIds
        .map((lineId) => citedLineIds.indexOf(lineId))
        .sort((left, right) => left - right),
    })),
    citations: citedLineIds.flatMap((lineId) => citableLines[lineId] ?? []),
  };
}
