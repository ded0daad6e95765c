import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  type QuerySnapshot,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { getClientFirestore, type Role } from './environment';

export function getEntity(role: Role, path: string): Promise<DocumentSnapshot> {
  return getDocFromServer(doc(getClientFirestore(role), path));
}

export function listEntities(role: Role, collectionPath: string): Promise<QuerySnapshot> {
  return getDocsFromServer(collection(getClientFirestore(role), collectionPath));
}

/** Creates or replaces the entity, and returns `path`. */
export async function setEntity(role: Role, path: string, data: DocumentData): Promise<string> {
  await setDoc(doc(getClientFirestore(role), path), data);
  return path;
}

export function mergeEntity(role: Role, path: string, data: DocumentData): Promise<void> {
  return setDoc(doc(getClientFirestore(role), path), data, { merge: true });
}

export function updateEntity(role: Role, path: string, changes: DocumentData): Promise<void> {
  return updateDoc(doc(getClientFirestore(role), path), changes);
}

export function deleteEntity(role: Role, path: string): Promise<void> {
  return deleteDoc(doc(getClientFirestore(role), path));
}

export function commitBatch(role: Role, dataByPath: Record<string, DocumentData>): Promise<void> {
  const firestore = getClientFirestore(role);
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(doc(firestore, path), data);
  }
  return batch.commit();
}
