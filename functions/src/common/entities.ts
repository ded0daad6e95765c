import {
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '~/api/model/errors';

export function parseSnapshot<Entity>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Entity>
): Entity {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns the entity at `path`, or `null` when it does not exist. */
export async function findEntity<Entity>(
  path: string,
  schema: z.ZodType<Entity>,
  transaction?: Transaction
): Promise<Entity | null> {
  const reference = getFirestore().doc(path);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseSnapshot(snapshot, schema) : null;
}

/** Returns the entity at `path`, and throws `not-found` when it does not exist. */
export async function requireEntity<Entity>(
  path: string,
  schema: z.ZodType<Entity>,
  transaction?: Transaction
): Promise<Entity> {
  const entity = await findEntity(path, schema, transaction);
  if (entity === null) {
    throw new AppError('not-found', `No document exists at path=${path}`);
  }
  return entity;
}

export async function listEntities<Entity>(
  query: Query,
  schema: z.ZodType<Entity>,
  transaction?: Transaction
): Promise<Entity[]> {
  const querySnapshot = await (transaction ? transaction.get(query) : query.get());
  return querySnapshot.docs.map((snapshot) => parseSnapshot(snapshot, schema));
}
