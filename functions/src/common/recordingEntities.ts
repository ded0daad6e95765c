import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { documentSchema, type GroupDocument } from '~/api/model/document';
import { getEntityPath } from '~/api/model/paths';
import { type MediaKey, type Recording, recordingSchema } from '~/api/model/recording';

import { requireEntity } from '../common/entities';

export function getRecordingReference({ groupId, recordingId }: MediaKey): DocumentReference {
  return getFirestore().doc(getEntityPath(groupId, 'recordings', recordingId));
}

export function getDocumentReference(groupId: string, documentId: string): DocumentReference {
  return getFirestore().doc(getEntityPath(groupId, 'documents', documentId));
}

export function getTombstoneReference(groupId: string, documentId: string): DocumentReference {
  return getFirestore().doc(getEntityPath(groupId, 'tombstones', documentId));
}

export function requireRecording(
  mediaKey: MediaKey,
  transaction?: Transaction
): Promise<Recording> {
  return requireEntity(getRecordingReference(mediaKey).path, recordingSchema, transaction);
}

export function requireDocument(
  groupId: string,
  documentId: string,
  transaction?: Transaction
): Promise<GroupDocument> {
  return requireEntity(getDocumentReference(groupId, documentId).path, documentSchema, transaction);
}
