import { useState } from 'react';

import { getQueryKey, type Identified, type QueryDefinition } from '~/database/query';

import { type QueryResult, useQuery } from './useQuery';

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

  const result = useQuery(definition && { ...definition, limit });
  const isFull = result.data !== undefined && result.data.length >= limit;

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
