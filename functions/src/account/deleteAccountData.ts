import { getFirestore } from 'firebase-admin/firestore';

import { groupKeySchema } from '~/api/model/group';
import { getUserPath } from '~/api/model/paths';

import type { ObjectStorage } from '../clients/types';
import { deleteQueryResults, listReferences } from '../common/bulkWrites';
import { listEntities } from '../common/entities';
import { listMembers, listMemberships } from '../common/membership';
import { deleteDocuments } from '../deletion/deleteDocuments';
import { deleteGroupData } from '../groups/deleteGroupData';
import { endMembership } from '../groups/endMembership';
import { getFormerMembersCollection } from '../groups/revokeMembership';
import { queryOwnedTasks, transferStudyUnits, unassignTasks } from '../groups/transferOwnership';
import { getDevicesCollection } from '../notifications/devices';
import { anonymizeSpeakers, anonymizeVotes, clearUserField } from './anonymizeContent';
import { deleteAuthUser, disableAuthUser } from './authUsers';

/** A field that holds a user id. Each needs a collection-group index in firestore.indexes.json. */
type UserField = [collectionId: string, fieldName: string];

/** Matches are deleted with their comments or votes. */
const RECURSIVELY_DELETED_FIELDS: UserField[] = [
  ['posts', 'authorId'],
  ['polls', 'createdBy'],
];

const DELETED_FIELDS: UserField[] = [
  ['comments', 'authorId'],
  ['events', 'createdBy'],
  ['studyProgress', 'userId'],
  // Other members' notifications hold copies of the titles that the user wrote.
  ['notifications', 'actorId'],
];

const ANONYMIZED_FIELDS: UserField[] = [
  ['messages', 'senderId'],
  ['versions', 'authorId'],
  ['tasks', 'createdBy'],
  ['tasks', 'assignedBy'],
];

async function leaveAllGroups(userId: string, storage: ObjectStorage): Promise<void> {
  for (const { groupId } of await listMemberships(userId)) {
    const isGroupEmpty = await getFirestore().runTransaction(async (transaction) => {
      const members = await listMembers(groupId, transaction);
      const member = members.find((candidate) => candidate.userId === userId);
      if (member) {
        await endMembership(member, members, transaction);
      }
      return members.every((candidate) => candidate === member);
    });
    if (isGroupEmpty) {
      // The group's own deletion job could finish after the Auth user has been deleted.
      await deleteGroupData(groupId, storage);
    }
  }
}

async function deleteOwnContent(userId: string, storage: ObjectStorage): Promise<void> {
  const firestore = getFirestore();
  await deleteDocuments(
    firestore.collectionGroup('documents').where('ownerId', '==', userId),
    storage
  );
  for (const [collectionId, fieldName] of RECURSIVELY_DELETED_FIELDS) {
    const query = firestore.collectionGroup(collectionId).where(fieldName, '==', userId);
    for (const reference of await listReferences(query)) {
      await firestore.recursiveDelete(reference);
    }
  }
  for (const [collectionId, fieldName] of DELETED_FIELDS) {
    await deleteQueryResults(
      firestore.collectionGroup(collectionId).where(fieldName, '==', userId)
    );
  }
}

async function anonymizeSharedContent(userId: string): Promise<void> {
  const firestore = getFirestore();
  const formerMemberships = getFormerMembersCollection().where('userId', '==', userId);
  for (const { groupId } of await listEntities(formerMemberships, groupKeySchema)) {
    await unassignTasks(groupId, userId, queryOwnedTasks(groupId, userId));
    await transferStudyUnits(groupId, userId);
    await anonymizeSpeakers(groupId, userId);
  }
  await deleteQueryResults(formerMemberships);

  for (const [collectionId, fieldName] of ANONYMIZED_FIELDS) {
    await clearUserField(firestore.collectionGroup(collectionId), fieldName, userId);
  }
  await clearUserField(firestore.collection('groups'), 'createdBy', userId);
  await anonymizeVotes(userId);
}

/** Removes the user from all stored data, including the groups that they have left. Idempotent. */
export async function deleteAccountData(userId: string, storage: ObjectStorage): Promise<void> {
  const profile = getFirestore().doc(getUserPath(userId));

  // If `startAccountDeletion` failed to disable the user, a sign-in may have restored the profile.
  await disableAuthUser(userId);
  await profile.delete();
  // Without memberships, a phone that is still signed in can add no content.
  await leaveAllGroups(userId, storage);
  await deleteQueryResults(getDevicesCollection().where('userId', '==', userId));

  await deleteOwnContent(userId, storage);
  await anonymizeSharedContent(userId);
  await getFirestore().recursiveDelete(profile);
  await deleteAuthUser(userId);
}
