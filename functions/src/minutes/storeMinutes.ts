import { union } from 'es-toolkit';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { tagSchema } from '~/api/model/classification';
import type { ContentLanguage } from '~/api/model/language';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import type { Recording } from '~/api/model/recording';
import { getVersionPath } from '~/api/model/version';

import { listEntities } from '../common/entities';
import { listMembers } from '../common/membership';
import { getDocumentReference, requireDocument } from '../common/recordingEntities';
import { createTasks } from './createTasks';
import { formatBody } from './formatBody';
import { getSourceStartMs } from './getSourceStartMs';
import { matchTags } from './matchTags';
import type { Minutes } from './validateMinutes';

const FALLBACK_TITLES: Record<ContentLanguage, string> = {
  ko: '제목 없는 녹음',
  en: 'Untitled recording',
  ja: '無題の録音',
  zh: '未命名录音',
};

/** Writes version 1, the document's generated fields and the tasks. Reads before it writes. */
export async function storeMinutes(
  recording: Recording,
  minutes: Minutes,
  language: ContentLanguage,
  transaction: Transaction
): Promise<void> {
  const { groupId, id: documentId } = recording;
  const firestore = getFirestore();
  const [document, members, tags] = await Promise.all([
    requireDocument(groupId, documentId, transaction),
    listMembers(groupId, transaction),
    listEntities(firestore.collection(getCollectionPath(groupId, 'tags')), tagSchema, transaction),
  ]);
  const content = {
    title: recording.title ?? (minutes.title || FALLBACK_TITLES[language]),
    body: formatBody(minutes, document, language),
  };

  transaction.create(firestore.doc(getVersionPath({ groupId, documentId }, 1)), {
    ...content,
    documentId,
    version: 1,
    authorId: recording.ownerId,
    mutationId: documentId,
    restoredFromVersion: null,
    createdAt: FieldValue.serverTimestamp(),
  });
  const tagIds = union(document.tagIds, matchTags(minutes.keywords, tags));
  transaction.update(getDocumentReference(groupId, documentId), {
    ...content,
    currentVersion: 1,
    summary: minutes.summary,
    keywords: minutes.keywords,
    tagIds: tagIds.slice(0, LIMITS.documentTagCount),
    referencedSources: minutes.referencedSources.map(({ title, segment }) => ({
      title,
      segmentIndex: segment?.index ?? null,
      startMs: getSourceStartMs(segment, document),
    })),
    updatedAt: FieldValue.serverTimestamp(),
  });
  const tasks = createTasks(minutes.actionItems, { recording, document, members });
  for (const { id, ...task } of tasks) {
    transaction.set(firestore.doc(getEntityPath(groupId, 'tasks', id)), task);
  }
}
