import { getFirestore } from 'firebase-admin/firestore';

import { getCommentsPath, getEntityPath } from '~/api/model/paths';
import { type Post, type PostKey, postSchema } from '~/api/model/post';

import { findEntity } from '../common/entities';

/** Counts the stored comments. Unlike an increment, this tolerates duplicate and unordered events. */
export async function updateCommentCount({ groupId, postId }: PostKey): Promise<void> {
  const firestore = getFirestore();
  const postPath = getEntityPath(groupId, 'posts', postId);
  const countQuery = firestore.collection(getCommentsPath(groupId, postId)).count();

  await firestore.runTransaction(async (transaction) => {
    const post = await findEntity(postPath, postSchema, transaction);
    if (!post) {
      return;
    }
    const commentCount = (await transaction.get(countQuery)).data().count;
    if (commentCount !== post.commentCount) {
      transaction.update(firestore.doc(postPath), { commentCount } satisfies Partial<Post>);
    }
  });
}
