import { getFirestore, type Query } from 'firebase-admin/firestore';

import { documentSchema } from '~/api/model/document';
import { getCollectionPath } from '~/api/model/paths';
import { pollSchema } from '~/api/model/poll';

import { listReferences, runBatchTransactions } from '../common/bulkWrites';
import { findEntity, listEntities } from '../common/entities';

const documentSpeakersSchema = documentSchema.pick({ id: true, speakers: true });

/** Sets `fieldName` to `null` in each document of `collection` where it equals `userId`. */
export function clearUserField(
  collection: Query,
  fieldName: string,
  userId: string
): Promise<void> {
  return runBatchTransactions(
    collection.where(fieldName, '==', userId),
    (snapshots, transaction) => {
      snapshots.forEach(({ ref }) => transaction.update(ref, { [fieldName]: null }));
    }
  );
}

/** Deletes the user's votes. A closed poll keeps its result through a copy with a random id. */
export async function anonymizeVotes(userId: string): Promise<void> {
  const firestore = getFirestore();
  const votes = firestore.collectionGroup('votes').where('userId', '==', userId);
  for (const reference of await listReferences(votes)) {
    await firestore.runTransaction(async (transaction) => {
      const vote = await transaction.get(reference);
      const pollReference = reference.parent.parent;
      const poll = pollReference && (await findEntity(pollReference.path, pollSchema, transaction));
      if (vote.exists && poll && (poll.closed || poll.closesAt <= new Date())) {
        transaction.create(reference.parent.doc(), { ...vote.data(), userId: null });
      }
      transaction.delete(reference);
    });
  }
}

/** Removes the link and the name from each speaker in the group who is linked to the user. */
export async function anonymizeSpeakers(groupId: string, userId: string): Promise<void> {
  const collection = getFirestore().collection(getCollectionPath(groupId, 'documents'));
  const documents = await listEntities(collection.select('speakers'), documentSpeakersSchema);
  const references = documents
    .filter(({ speakers }) => speakers.some((speaker) => speaker.userId === userId))
    .map(({ id }) => collection.doc(id));

  for (const reference of references) {
    await getFirestore().runTransaction(async (transaction) => {
      const document = await findEntity(reference.path, documentSpeakersSchema, transaction);
      if (document) {
        const speakers = document.speakers.map((speaker) =>
          speaker.userId === userId ? { ...speaker, name: null, userId: null } : speaker
        );
        transaction.update(reference, { speakers });
      }
    });
  }
}
