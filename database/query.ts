import type { z } from 'zod';

export interface Identified {
  id: string;
}

type FilterValue = string | number | boolean | Date | null;
type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'array-contains';
export type QueryFilter = [field: string, operator: FilterOperator, value: FilterValue];
export type QueryOrder = [field: string, direction: 'asc' | 'desc'];

export type QuerySource =
  { documentPath: string } | { collectionPath: string } | { collectionGroup: string };

/** A Firestore query as plain data, so that it can also run on cached rows and local changes. */
export type QueryDefinition<Entity extends Identified = Identified> = QuerySource & {
  schema: z.ZodType<Entity>;
  filters?: QueryFilter[];
  orderBy?: QueryOrder[];
  limit?: number;
};

export interface QueryRow<Entity extends Identified = Identified> {
  path: string;
  entity: Entity;
  /** `true` while `entity` includes a write that the server has not confirmed. */
  isPending: boolean;
}

export function getSourceName(source: QuerySource): string {
  if ('documentPath' in source) {
    return source.documentPath;
  }
  return 'collectionPath' in source ? source.collectionPath : `**/${source.collectionGroup}`;
}

export function getQueryKey(definition: QueryDefinition): string {
  const { filters = [], orderBy = [], limit = null } = definition;
  return `${getSourceName(definition)}?${JSON.stringify([filters, orderBy, limit])}`;
}

/** Returns the id of the group that a document path or a query key belongs to. */
export function findGroupId(pathOrQueryKey: string): string | undefined {
  return /^groups\/([^/?]+)/.exec(pathOrQueryKey)?.[1];
}
