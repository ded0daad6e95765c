import { randomUUID } from 'node:crypto';

import { type DocumentData, serverTimestamp } from 'firebase/firestore';

import { getDocumentSubcollectionPath, getEntityPath } from '~/api/model/paths';

import { GROUP_ID, type Role, seedEntity, USER_IDS } from './environment';
import { commitBatch } from './requests';
import { CLIENT_TIME } from './validationSuites';

const CONTENT = { title: '주간 회의', body: '## 요약\n\n예산을 확정했다.' };

export function getRecordingPath(recordingId: string): string {
  return getEntityPath(GROUP_ID, 'recordings', recordingId);
}

export function getDocumentPath(documentId: string): string {
  return getEntityPath(GROUP_ID, 'documents', documentId);
}

export function getVersionPath(documentId: string, version: number): string {
  return `${getDocumentSubcollectionPath(GROUP_ID, documentId, 'versions')}/${version}`;
}

export function buildRecording(userId: string): DocumentData {
  return {
    groupId: GROUP_ID,
    ownerId: userId,
    template: 'minutes',
    projectId: null,
    language: 'ko',
    translateTo: null,
    title: null,
    interfaceLanguage: 'ko',
    startedAt: CLIENT_TIME,
    timeZone: 'Asia/Seoul',
    durationSec: 60,
    bookmarks: [],
    audioFormat: 'aac',
    state: 'recorded',
    error: null,
  };
}

export function buildTypedDocument(userId: string): DocumentData {
  return {
    ...CONTENT,
    groupId: GROUP_ID,
    ownerId: userId,
    projectId: null,
    template: 'minutes',
    recordingId: null,
    currentVersion: 1,
    createdAt: CLIENT_TIME,
    updatedAt: serverTimestamp(),
  };
}

export function buildRecordedDocument(userId: string, recordingId: string): DocumentData {
  return { ...buildTypedDocument(userId), body: '', recordingId, currentVersion: 0 };
}

export function buildVersion(userId: string, documentId: string, version: number): DocumentData {
  return {
    ...CONTENT,
    documentId,
    version,
    authorId: userId,
    mutationId: randomUUID(),
    restoredFromVersion: null,
    createdAt: serverTimestamp(),
  };
}

export function seedTombstone(documentId: string): Promise<string> {
  return seedEntity(getEntityPath(GROUP_ID, 'tombstones', documentId), { deletedAt: new Date() });
}

interface DocumentOverrides {
  id?: string;
  document?: DocumentData;
}

/** Creates a recording and its document in one batch, and returns their id. */
export async function createRecordedDocument(
  role: Role,
  { id = randomUUID(), document, recording }: DocumentOverrides & { recording?: DocumentData } = {}
): Promise<string> {
  await commitBatch(role, {
    [getRecordingPath(id)]: { ...buildRecording(USER_IDS[role]), ...recording },
    [getDocumentPath(id)]: { ...buildRecordedDocument(USER_IDS[role], id), ...document },
  });
  return id;
}

/** Creates a document and its version 1 in one batch, and returns the document's id. */
export async function createTypedDocument(
  role: Role,
  { id = randomUUID(), document, version }: DocumentOverrides & { version?: DocumentData } = {}
): Promise<string> {
  await commitBatch(role, {
    [getDocumentPath(id)]: { ...buildTypedDocument(USER_IDS[role]), ...document },
    [getVersionPath(id, 1)]: { ...buildVersion(USER_IDS[role], id, 1), ...version },
  });
  return id;
}
