import { orderBy, uniqBy } from 'es-toolkit';

import { type Answer, ANSWER_TIMEOUT_MS, type askQuestionCallable } from '~/api/model/ask';
import { AppError } from '~/api/model/errors';
import type { Member } from '~/api/model/group';

import type { ServiceClients } from '../clients/types';
import type { RequestOf } from '../common/createCallable';
import { listMemberships, requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { citedDocumentSchema, createAnswer, createAnswerContext } from './citations';
import { listDocuments } from './listDocuments';
import { findNearestPassages, type ScoredPassage } from './passages';

export const MIN_PASSAGE_SCORE = 0.5;
export const MAX_PASSAGE_COUNT = 10;

export type AskClients = Pick<ServiceClients, 'getEmbedder' | 'getAnswerGenerator'>;

async function callModel<Result>(
  modelName: string,
  sendRequest: () => Promise<Result>
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (cause) {
    throw new AppError('service-unavailable', `The ${modelName} model is unavailable`, { cause });
  }
}

async function listScopeMemberships(groupId: string | null, userId: string): Promise<Member[]> {
  return groupId === null ? listMemberships(userId) : [await requireMember(groupId, userId)];
}

async function findBestPassages(
  memberships: Member[],
  queryVector: number[]
): Promise<ScoredPassage[]> {
  const passagesByGroup = await Promise.all(
    memberships.map(({ groupId }) =>
      findNearestPassages(groupId, {
        vectorField: 'embedding',
        queryVector,
        minScore: MIN_PASSAGE_SCORE,
        limit: MAX_PASSAGE_COUNT,
      })
    )
  );
  return orderBy(passagesByGroup.flat(), ['score'], ['desc']).slice(0, MAX_PASSAGE_COUNT);
}

export async function askQuestion(
  { groupId, question, language }: RequestOf<typeof askQuestionCallable>,
  userId: string,
  clients: AskClients
): Promise<{ answer: Answer | null }> {
  const [memberships] = await Promise.all([
    listScopeMemberships(groupId, userId),
    enforceRateLimit('ask', userId),
  ]);

  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  const [queryVector = []] = await callModel('embedding', () =>
    clients.getEmbedder().embedTexts([question], signal)
  );
  const passages = await findBestPassages(memberships, queryVector);
  const documents = await listDocuments(
    uniqBy(passages, (passage) => `${passage.groupId}/${passage.documentId}`),
    citedDocumentSchema
  );
  const { sources, citableLines } = createAnswerContext(passages, documents, language);
  if (sources.length === 0) {
    return { answer: null };
  }

  const generatedAnswer = await callModel('language', () =>
    clients.getAnswerGenerator().generateAnswer({ question, sources, signal })
  );
  return { answer: createAnswer(generatedAnswer, citableLines) };
}
