import { omit, pick } from 'es-toolkit';
import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { z } from 'zod';

import { idSchema } from '~/api/model/fields';
import { getCollectionPath, getCommentsPath, getEntityPath } from '~/api/model/paths';
import {
  commentSchema,
  getPostText,
  type Post,
  type PostComment,
  type PostKey,
  type PostKind,
  postSchema,
} from '~/api/model/post';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';

import { createEntityOnce } from './createEntityOnce';

const commentPayloadSchema = z.object({ groupId: idSchema, comment: commentSchema });
type CommentPayload = z.infer<typeof commentPayloadSchema>;

function getPostPath({ groupId, id }: Post): string {
  return getEntityPath(groupId, 'posts', id);
}

function getCommentPath({ groupId, comment }: CommentPayload): string {
  return `${getCommentsPath(groupId, comment.postId)}/${comment.id}`;
}

/** As an ordering key, it makes a comment wait while the creation of its post is refused. */
function getParentPostPath({ groupId, comment }: CommentPayload): string {
  return getEntityPath(groupId, 'posts', comment.postId);
}

export function getPostQuery({ groupId, postId }: PostKey): QueryDefinition<Post> {
  return { documentPath: getEntityPath(groupId, 'posts', postId), schema: postSchema };
}

/** Newest first. Without `kind`, notices and ideas. */
export function getPostsQuery(groupId: string, kind?: PostKind): QueryDefinition<Post> {
  return {
    collectionPath: getCollectionPath(groupId, 'posts'),
    filters: kind && [['kind', '==', kind]],
    orderBy: [['createdAt', 'desc']],
    schema: postSchema,
  };
}

export function getPinnedPostsQuery(groupId: string): QueryDefinition<Post> {
  return {
    collectionPath: getCollectionPath(groupId, 'posts'),
    filters: [['pinned', '==', true]],
    schema: postSchema,
  };
}

/** Newest first. */
export function getCommentsQuery({ groupId, postId }: PostKey): QueryDefinition<PostComment> {
  return {
    collectionPath: getCommentsPath(groupId, postId),
    orderBy: [['createdAt', 'desc']],
    schema: commentSchema,
  };
}

export const createPostMutation = defineMutation({
  name: 'createPost',
  payloadSchema: postSchema,
  getOrderingKey: getPostPath,
  getLocalChanges: (post) => [{ kind: 'set', path: getPostPath(post), entity: post }],
  getUserText: getPostText,
  sendMutation: (backend, post) =>
    createEntityOnce(backend, getPostPath(post), {
      ...omit(post, ['id', 'commentCount']),
      createdAt: serverTimestamp(),
    }),
});

export const updatePostMutation = defineMutation({
  name: 'updatePost',
  payloadSchema: postSchema,
  getOrderingKey: getPostPath,
  // Unlike `update`, `set` also adds the post to the query of its new kind.
  getLocalChanges: (post) => [{ kind: 'set', path: getPostPath(post), entity: post }],
  getUserText: getPostText,
  sendMutation: ({ firestore }, post) =>
    updateDoc(doc(firestore, getPostPath(post)), {
      ...pick(post, ['kind', 'title', 'body']),
      editedAt: serverTimestamp(),
    }),
});

export const deletePostMutation = defineMutation({
  name: 'deletePost',
  payloadSchema: postSchema,
  getOrderingKey: getPostPath,
  getLocalChanges: (post) => [{ kind: 'delete', path: getPostPath(post) }],
  getUserText: ({ title }) => title,
  sendMutation: ({ firestore }, post) => deleteDoc(doc(firestore, getPostPath(post))),
});

export const createCommentMutation = defineMutation({
  name: 'createComment',
  payloadSchema: commentPayloadSchema,
  getOrderingKey: getParentPostPath,
  getLocalChanges: (payload) => [
    { kind: 'set', path: getCommentPath(payload), entity: payload.comment },
  ],
  getUserText: ({ comment }) => comment.body,
  sendMutation: (backend, payload) =>
    createEntityOnce(backend, getCommentPath(payload), {
      ...omit(payload.comment, ['id']),
      createdAt: serverTimestamp(),
    }),
});

export const updateCommentMutation = defineMutation({
  name: 'updateComment',
  payloadSchema: commentPayloadSchema,
  getOrderingKey: getParentPostPath,
  getLocalChanges: (payload) => [
    {
      kind: 'update',
      path: getCommentPath(payload),
      fields: pick(payload.comment, ['body', 'editedAt']),
    },
  ],
  getUserText: ({ comment }) => comment.body,
  sendMutation: ({ firestore }, payload) =>
    updateDoc(doc(firestore, getCommentPath(payload)), {
      body: payload.comment.body,
      editedAt: serverTimestamp(),
    }),
});

export const deleteCommentMutation = defineMutation({
  name: 'deleteComment',
  payloadSchema: commentPayloadSchema,
  getOrderingKey: getParentPostPath,
  getLocalChanges: (payload) => [{ kind: 'delete', path: getCommentPath(payload) }],
  getUserText: ({ comment }) => comment.body,
  sendMutation: ({ firestore }, payload) => deleteDoc(doc(firestore, getCommentPath(payload))),
});

export const POST_MUTATIONS: MutationDefinition[] = [
  createPostMutation,
  updatePostMutation,
  deletePostMutation,
  createCommentMutation,
  updateCommentMutation,
  deleteCommentMutation,
];
