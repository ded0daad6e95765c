import { getFirestore } from 'firebase-admin/firestore';

import { getCommentsPath, getVotesPath } from '~/api/model/paths';
import type { PollKey } from '~/api/model/poll';
import type { PostKey } from '~/api/model/post';

import { deleteNotifications } from '../notifications/deleteNotifications';

function deleteCollection(collectionPath: string): Promise<void> {
  const firestore = getFirestore();
  return firestore.recursiveDelete(firestore.collection(collectionPath));
}

/** Deletes the comments and notifications of a deleted post. */
export async function cleanUpPost({ groupId, postId }: PostKey): Promise<void> {
  await deleteCollection(getCommentsPath(groupId, postId));
  await deleteNotifications({ groupId, subjectType: 'post', subjectId: postId });
}

/** Deletes the votes and notifications of a deleted poll. */
export async function cleanUpPoll({ groupId, pollId }: PollKey): Promise<void> {
  await deleteCollection(getVotesPath(groupId, pollId));
  await deleteNotifications({ groupId, subjectType: 'poll', subjectId: pollId });
}
