import { pinPostCallable } from '~/api/model/post';
import {
  createCommentMutation,
  createPostMutation,
  deleteCommentMutation,
  deletePostMutation,
  updateCommentMutation,
  updatePostMutation,
} from '~/api/service/posts';
import { updateCommentCount } from '~/functions/src/board/updateCommentCount';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../../support/admin';
import { createCommentFields, createPostFields } from '../../support/boardFixtures';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { generateTestId } from '../../support/generateTestId';
import { waitUntil } from '../../support/waitUntil';

let admin;
let author;
let groupId;
let post;
let postReference;

async function readPost() {
  return (await postReference.get()).data();
}

async function listComments() {
  return (await postReference.collection('comments').get()).docs.map((snapshot) => snapshot.data());
}

async function sendComment({ userId, backend } = author) {
  const comment = createCommentFields({
    id: generateTestId('comment'),
    postId: post.id,
    authorId: userId,
  });
  await createCommentMutation.sendMutation(backend, { groupId, comment });
  return comment;
}

function waitForCommentCount(expectedCount) {
  return waitUntil(async () => (await readPost()).commentCount === expectedCount);
}

beforeAll(async () => {
  [admin, author] = await Promise.all([createTestUser(), createTestUser()]);
  ({ groupId } = await createTestGroup({ admin, members: [author] }));
});

beforeEach(async () => {
  post = createPostFields({ id: generateTestId('post'), groupId, authorId: author.userId });
  postReference = adminFirestore.doc(`groups/${groupId}/posts/${post.id}`);
  await createPostMutation.sendMutation(author.backend, post);
});

describe('pinPost', () => {
  function pinPost(pinned, postId = post.id) {
    return invokeCallable(admin.backend, pinPostCallable, { groupId, postId, pinned });
  }

  describeCallableGuards(pinPostCallable, {
    getRequest: () => ({ groupId, postId: post.id, pinned: true }),
    getUnauthorizedMember: () => author,
  });

  it.each([true, false])('sets pinned to %s', async (pinned) => {
    await postReference.update({ pinned: !pinned });

    await pinPost(pinned);

    expect(await readPost()).toMatchObject({ pinned });
  });

  it('rejects a missing post', async () => {
    await expect(pinPost(true, 'missing')).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('post mutations', () => {
  it('keeps the stored post when its creation is repeated', async () => {
    const storedPost = await readPost();

    await createPostMutation.sendMutation(author.backend, post);

    expect(await readPost()).toEqual(storedPost);
  });

  it('keeps a pin that was set after the edit was queued', async () => {
    await postReference.update({ pinned: true });

    await updatePostMutation.sendMutation(author.backend, { ...post, title: 'Edited' });

    expect(await readPost()).toMatchObject({ title: 'Edited', pinned: true });
  });

  it('accepts a repeated deletion', async () => {
    await deletePostMutation.sendMutation(author.backend, post);
    await deletePostMutation.sendMutation(author.backend, post);

    expect(await readPost()).toBeUndefined();
  });

  it("removes other members' comments with the post", async () => {
    await sendComment(admin);

    await deletePostMutation.sendMutation(author.backend, post);

    expect(await waitUntil(async () => (await listComments()).length === 0)).toBe(true);
  });
});

describe('comment mutations', () => {
  it('stores one comment when its creation is repeated', async () => {
    const comment = await sendComment();

    await createCommentMutation.sendMutation(author.backend, { groupId, comment });

    expect(await listComments()).toHaveLength(1);
  });

  it('edits the body', async () => {
    const comment = { ...(await sendComment()), body: 'Edited' };

    await updateCommentMutation.sendMutation(author.backend, { groupId, comment });

    expect(await listComments()).toMatchObject([{ body: 'Edited', editedAt: expect.anything() }]);
  });

  it('refuses a comment on a deleted post', async () => {
    await postReference.delete();

    await expect(sendComment()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('commentCount', () => {
  it('follows the creation of a comment', async () => {
    await sendComment();

    expect(await waitForCommentCount(1)).toBe(true);
  });

  it('follows the deletion of a comment', async () => {
    const comment = await sendComment();
    await waitForCommentCount(1);

    await deleteCommentMutation.sendMutation(author.backend, { groupId, comment });

    expect(await waitForCommentCount(0)).toBe(true);
  });

  it('counts a comment once when its event is delivered concurrently', async () => {
    const postKey = { groupId, postId: post.id };
    await sendComment();

    await Promise.all([updateCommentCount(postKey), updateCommentCount(postKey)]);

    expect(await readPost()).toMatchObject({ commentCount: 1 });
  });

  it("ignores a creation event that arrives after the comment's deletion", async () => {
    await sendComment();
    const comment = await sendComment();
    await deleteCommentMutation.sendMutation(author.backend, { groupId, comment });

    await updateCommentCount({ groupId, postId: post.id });

    expect(await readPost()).toMatchObject({ commentCount: 1 });
  });

  it('does not recreate a deleted post', async () => {
    await sendComment();
    await postReference.delete();

    await updateCommentCount({ groupId, postId: post.id });

    expect(await readPost()).toBeUndefined();
  });
});
