import { addMilliseconds } from 'date-fns';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { type ChatMessage, chatMessageSchema } from '~/api/model/chat';
import { dateSchema, idSchema } from '~/api/model/fields';
import {
  getCollectionPath,
  getUserCollectionPath,
  type GroupCollectionName,
} from '~/api/model/paths';
import { type Poll, pollSchema } from '~/api/model/poll';
import { type Post, postSchema } from '~/api/model/post';
import { readFieldSchema, type ReadState, readStateSchema } from '~/api/model/readState';
import { defineMutation } from '~/database/mutation';
import type { Identified, QueryDefinition } from '~/database/query';
import type { Backend } from '~/platform/backend';

/** Firestore bills one read for a count of up to 1,000 documents. */
const MAX_SERVER_COUNT = 1_000;

/** A collection whose new entities count as unread. */
export interface Feed<Entity extends Identified> {
  collectionName: GroupCollectionName;
  schema: z.ZodType<Entity>;
  /** The field that `getTime` returns. */
  timeField: keyof Entity & string;
  getTime: (entity: Entity) => Date;
  getAuthorId: (entity: Entity) => string | null;
}

export const MESSAGE_FEED: Feed<ChatMessage> = {
  collectionName: 'messages',
  schema: chatMessageSchema,
  timeField: 'sentAt',
  getTime: ({ sentAt }) => sentAt,
  getAuthorId: ({ senderId }) => senderId,
};

export const POST_FEED: Feed<Post> = {
  collectionName: 'posts',
  schema: postSchema,
  timeField: 'createdAt',
  getTime: ({ createdAt }) => createdAt,
  getAuthorId: ({ authorId }) => authorId,
};

export const POLL_FEED: Feed<Poll> = {
  collectionName: 'polls',
  schema: pollSchema,
  timeField: 'createdAt',
  getTime: ({ createdAt }) => createdAt,
  getAuthorId: ({ createdBy }) => createdBy,
};

function getReadStatePath(userId: string, groupId: string): string {
  return `${getUserCollectionPath(userId, 'readStates')}/${groupId}`;
}

export function getReadStateQuery(userId: string, groupId: string): QueryDefinition<ReadState> {
  return { documentPath: getReadStatePath(userId, groupId), schema: readStateSchema };
}

/** Newest first. It has no filter on the read time, so reading does not replace the listener. */
export function getFeedQuery<Entity extends Identified>(
  { collectionName, timeField, schema }: Feed<Entity>,
  groupId: string,
  entityCount: number
): QueryDefinition<Entity> {
  return {
    collectionPath: getCollectionPath(groupId, collectionName),
    orderBy: [[timeField, 'desc']],
    limit: entityCount,
    schema,
  };
}

/** Counts the entities after `readAt` on the server, without downloading them. */
export async function countEntitiesAfter<Entity extends Identified>(
  { firestore }: Backend,
  { collectionName, timeField }: Feed<Entity>,
  groupId: string,
  readAt: Date
): Promise<number> {
  const snapshot = await getCountFromServer(
    query(
      collection(firestore, getCollectionPath(groupId, collectionName)),
      // `readAt` lacks the microseconds of the last read entity, which `> readAt` would match.
      where(timeField, '>=', addMilliseconds(readAt, 1)),
      limit(MAX_SERVER_COUNT)
    )
  );
  return snapshot.data().count;
}

export const markReadMutation = defineMutation({
  name: 'markRead',
  payloadSchema: z.object({
    userId: idSchema,
    groupId: idSchema,
    field: readFieldSchema,
    readAt: dateSchema,
    hasReadState: z.boolean(),
  }),
  getOrderingKey: ({ userId, groupId }) => getReadStatePath(userId, groupId),
  getLocalChanges({ userId, groupId, field, readAt, hasReadState }) {
    const path = getReadStatePath(userId, groupId);
    const fields = { [field]: readAt };
    return hasReadState
      ? [{ kind: 'update', path, fields }]
      : [{ kind: 'set', path, entity: readStateSchema.parse({ id: groupId, ...fields }) }];
  },
  getUserText: () => '',
  // The transaction keeps a later time that another device has written meanwhile.
  sendMutation: ({ firestore }, { userId, groupId, field, readAt }) =>
    runTransaction(firestore, async (transaction) => {
      const reference = doc(firestore, getReadStatePath(userId, groupId));
      const snapshot = await transaction.get(reference);
      const storedReadAt = readStateSchema.parse({ ...snapshot.data(), id: groupId })[field];
      if (storedReadAt === null || storedReadAt < readAt) {
        transaction.set(reference, { [field]: readAt }, { merge: true });
      }
    }),
});
