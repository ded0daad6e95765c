import { addHours, subHours } from 'date-fns';
import { getFirestore, type WriteBatch } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import type { Poll, Vote } from '~/api/model/poll';
import type { Post, PostComment } from '~/api/model/post';

import { SEED_BOARDS, type SeedPoll, type SeedPost } from './boardData';
import { getSeedTime } from './getSeedTime';

function addPost(batch: WriteBatch, groupId: string, postId: string, post: SeedPost): void {
  const { ageHours, pinned = false, comments = [], ...fields } = post;
  const reference = getFirestore().doc(getEntityPath(groupId, 'posts', postId));
  const createdAt = subHours(new Date(), ageHours);

  batch.set(reference, {
    ...fields,
    groupId,
    pinned,
    createdAt,
    editedAt: null,
    commentCount: comments.length,
  } satisfies Omit<Post, 'id'>);
  comments.forEach(([authorId, body], index) => {
    batch.set(reference.collection('comments').doc(`${postId}-comment-${index}`), {
      postId,
      authorId,
      body,
      createdAt: addHours(createdAt, index + 1),
      editedAt: null,
    } satisfies Omit<PostComment, 'id'>);
  });
}

function addPoll(batch: WriteBatch, groupId: string, pollId: string, poll: SeedPoll): void {
  const { ageHours, multi = false, closingTime, optionIndexesByUserId, ...fields } = poll;
  const reference = getFirestore().doc(getEntityPath(groupId, 'polls', pollId));

  batch.set(reference, {
    ...fields,
    groupId,
    multi,
    closesAt: getSeedTime(closingTime),
    closed: false,
    createdAt: subHours(new Date(), ageHours),
  } satisfies Omit<Poll, 'id'>);
  for (const [userId, optionIndexes] of Object.entries(optionIndexesByUserId)) {
    batch.set(reference.collection('votes').doc(userId), {
      pollId,
      userId,
      optionIndexes,
    } satisfies Omit<Vote, 'id'>);
  }
}

export async function seedBoard(): Promise<void> {
  const batch = getFirestore().batch();
  for (const { groupId, posts, polls } of SEED_BOARDS) {
    posts.forEach((post, index) => addPost(batch, groupId, `${groupId}-post-${index}`, post));
    polls.forEach((poll, index) => addPoll(batch, groupId, `${groupId}-poll-${index}`, poll));
  }
  await batch.commit();
}
