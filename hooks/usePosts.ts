import type { Post, PostComment, PostInput, PostKey } from '~/api/model/post';
import {
  createCommentMutation,
  createPostMutation,
  deleteCommentMutation,
  deletePostMutation,
  getCommentsQuery,
  getPostQuery,
  updateCommentMutation,
  updatePostMutation,
} from '~/api/service/posts';
import { generateId } from '~/platform/backend';

import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { type QueryResult, useEntity } from './useQuery';
import { useSession } from './useSession';

const COMMENT_PAGE_SIZE = 50;

interface PostMutations {
  createPost: (key: PostKey, input: PostInput) => Promise<void>;
  updatePost: (post: Post, input: PostInput) => Promise<void>;
  deletePost: (post: Post) => Promise<void>;
}

interface CommentMutations {
  createComment: (postId: string, body: string) => Promise<void>;
  updateComment: (comment: PostComment, body: string) => Promise<void>;
  deleteComment: (comment: PostComment) => Promise<void>;
}

export function usePost(key: PostKey): QueryResult<Post | null> {
  return useEntity(getPostQuery(key));
}

/** Newest first; `loadMore` adds earlier comments. */
export function useComments(key: PostKey): PagedQueryResult<PostComment> {
  return usePagedQuery(getCommentsQuery(key), COMMENT_PAGE_SIZE);
}

export function usePostMutations(): PostMutations {
  const { outbox, userId } = useSession();
  return {
    createPost: ({ groupId, postId }, input) =>
      outbox.enqueueMutation(createPostMutation, {
        ...input,
        id: postId,
        groupId,
        authorId: userId,
        pinned: false,
        createdAt: new Date(),
        editedAt: null,
        commentCount: 0,
      }),
    updatePost: (post, input) =>
      outbox.enqueueMutation(updatePostMutation, { ...post, ...input, editedAt: new Date() }),
    deletePost: (post) => outbox.enqueueMutation(deletePostMutation, post),
  };
}

export function useCommentMutations(groupId: string): CommentMutations {
  const { backend, outbox, userId } = useSession();
  return {
    createComment: (postId, body) =>
      outbox.enqueueMutation(createCommentMutation, {
        groupId,
        comment: {
          id: generateId(backend),
          postId,
          authorId: userId,
          body,
          createdAt: new Date(),
          editedAt: null,
        },
      }),
    updateComment: (comment, body) =>
      outbox.enqueueMutation(updateCommentMutation, {
        groupId,
        comment: { ...comment, body, editedAt: new Date() },
      }),
    deleteComment: (comment) => outbox.enqueueMutation(deleteCommentMutation, { groupId, comment }),
  };
}
