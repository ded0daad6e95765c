import { type CollectionReference, getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { Member } from '~/api/model/group';
import { getEntityPath, getUserCollectionPath } from '~/api/model/paths';

/**
 * `formerMembers/{groupId}.{userId}`. Server-only. No query can match a document by its speakers,
 * so account deletion reads here which groups to search.
 */
export function getFormerMembersCollection(): CollectionReference {
  return getFirestore().collection('formerMembers');
}

/** Ends the member's access. The caller updates `memberCount`. */
export function revokeMembership({ groupId, userId }: Member, transaction: Transaction): void {
  const firestore = getFirestore();
  transaction.delete(firestore.doc(getEntityPath(groupId, 'members', userId)));
  transaction.delete(firestore.doc(getEntityPath(groupId, 'typing', userId)));
  transaction.delete(
    firestore.collection(getUserCollectionPath(userId, 'readStates')).doc(groupId)
  );
  transaction.set(getFormerMembersCollection().doc(`${groupId}.${userId}`), { groupId, userId });
}
