import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import { type pinPostCallable, type Post, postSchema } from '~/api/model/post';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { requireAdmin } from '../common/membership';

export async function pinPost(
  { groupId, postId, pinned }: RequestOf<typeof pinPostCallable>,
  userId: string
): Promise<void> {
  const firestore = getFirestore();
  const postPath = getEntityPath(groupId, 'posts', postId);

  await firestore.runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    await requireEntity(postPath, postSchema, transaction);
    transaction.update(firestore.doc(postPath), { pinned } satisfies Partial<Post>);
  });
}
