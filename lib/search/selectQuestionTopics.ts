import { orderBy, uniqBy } from 'es-toolkit';

import type { GroupDocument } from '~/api/model/document';
import type { Template } from '~/api/model/template';

import { normalizeText } from './normalizeText';

export const SUGGESTED_QUESTION_COUNT = 3;

/** A word such as `ad` is too vague for a question, unlike an acronym such as `AI`. */
const SHORT_WORD_PATTERN = /^[a-z]{1,2}$/;

interface QuestionTopic {
  topic: string;
  template: Template;
}

/** A typed document has no keywords, so its title is its topic. */
function getTopics({ keywords, recordingId, title }: GroupDocument): string[] {
  return recordingId === null
    ? [title]
    : keywords.filter((keyword) => !SHORT_WORD_PATTERN.test(keyword));
}

/** Returns distinct topics: the first keyword of each document, newest first, then the second. */
export function selectQuestionTopics(documents: GroupDocument[]): QuestionTopic[] {
  const candidates = documents.flatMap((document) =>
    getTopics(document).map((topic, rank) => ({ topic, rank, document }))
  );
  const sortedCandidates = orderBy(
    candidates,
    ['rank', ({ document }) => document.createdAt],
    ['asc', 'desc']
  );
  return uniqBy(sortedCandidates, ({ topic }) => normalizeText(topic))
    .slice(0, SUGGESTED_QUESTION_COUNT)
    .map(({ topic, document }) => ({ topic, template: document.template }));
}
