import { useState } from 'react';
import { useStore } from 'zustand';

import { getQueryKey, type Identified, type QueryDefinition } from '~/database/query';

import { type QueryResult, useQuery } from './useQuery';
import { useSession } from './useSession';

export interface PagedQueryResult<Entity> extends QueryResult<Entity[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface QueryWindow<Entity> {
  queryKey: string;
  limit: number;
  /** Shown until the larger window has data. */
  previousData: Entity[];
}

/** Counts the cached or live rows of `query` before the outbox adds or removes any. */
function useServerRowCount(query: QueryDefinition | null): number {
  return useStore(useSession().queryCache.store, (statesByKey) =>
    query ? (statesByKey[getQueryKey(query)]?.rows?.length ?? 0) : 0
  );
}

/**
 * Listens to the first `pageSize` rows. `loadMore` doubles the limit, so every loaded row stays
 * live and scrolling to row n costs O(n) reads.
 */
export function usePagedQuery<Entity extends Identified>(
  definition: QueryDefinition<Entity> | null,
  pageSize: number
): PagedQueryResult<Entity> {
  const queryKey = definition ? getQueryKey(definition) : '';
  const [lastWindow, setLastWindow] = useState<QueryWindow<Entity>>();
  const queryWindow = lastWindow?.queryKey === queryKey ? lastWindow : undefined;
  const limit = queryWindow?.limit ?? pageSize;

  const windowQuery = definition && { ...definition, limit };
  const result = useQuery(windowQuery);
  const isFull = useServerRowCount(windowQuery) >= limit;

  return {
    ...result,
    data: result.data ?? queryWindow?.previousData,
    hasMore: isFull || (queryWindow !== undefined && !result.isSynced),
    loadMore() {
      if (result.data && isFull) {
        setLastWindow({ queryKey, limit: limit * 2, previousData: result.data });
      }
    },
  };
}
