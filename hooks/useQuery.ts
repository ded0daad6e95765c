import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppError } from '~/api/model/errors';
import { applyLocalChanges, containsPath, type LocalChange } from '~/database/evaluateQuery';
import type { OutboxEntry } from '~/database/Outbox';
import {
  getQueryKey,
  type Identified,
  type QueryDefinition,
  type QueryRow,
} from '~/database/query';
import { INITIAL_QUERY_STATE } from '~/database/QueryCache';

import { useSession } from './useSession';

export interface QueryResult<Data> {
  /** Cached or live data with the outbox applied; `undefined` until either is available. */
  data: Data | undefined;
  /** Ids of the entities that have a change which the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  /** `true` once the server has answered. */
  isSynced: boolean;
  error: AppError | null;
}

/** Returns the same array until a query key changes, so callers need not memoise definitions. */
function useStableDefinitions<Entity extends Identified>(
  definitions: QueryDefinition<Entity>[] | null
): QueryDefinition<Entity>[] | null {
  const key = definitions?.map(getQueryKey).join('\n');
  const [stable, setStable] = useState({ key, definitions });
  if (stable.key !== key) {
    setStable({ key, definitions });
    return definitions;
  }
  return stable.definitions;
}

const localChangesByEntry = new WeakMap<OutboxEntry, LocalChange[]>();

function getStableLocalChanges(entry: OutboxEntry): LocalChange[] {
  const changes = localChangesByEntry.get(entry) ?? entry.mutation.getLocalChanges(entry.payload);
  localChangesByEntry.set(entry, changes);
  return changes;
}

/** Returns the pending changes to the sources of `queries`. No other write causes a render. */
function useLocalChanges(queries: QueryDefinition[]): LocalChange[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries }) =>
      entries
        .filter(({ errorCode }) => errorCode === null)
        .flatMap(getStableLocalChanges)
        .filter(({ path }) => queries.some((query) => containsPath(query, path)))
    )
  );
}

/** Concatenates the results of several queries. `null` stands for queries that are not known yet. */
export function useQueries<Entity extends Identified>(
  definitions: QueryDefinition<Entity>[] | null
): QueryResult<Entity[]> {
  const { queryCache } = useSession();
  const queries = useStableDefinitions(definitions);
  const localChanges = useLocalChanges(queries ?? []);
  const queryKeys = useMemo(() => queries?.map(getQueryKey) ?? [], [queries]);
  const states = useStore(
    queryCache.store,
    useShallow((statesByKey) => queryKeys.map((key) => statesByKey[key] ?? INITIAL_QUERY_STATE))
  );

  useEffect(() => {
    const unsubscribes = queries?.map((query) => queryCache.subscribeToQuery(query));
    return () => unsubscribes?.forEach((unsubscribe) => unsubscribe());
  }, [queryCache, queries]);

  return useMemo(() => {
    const rowsByQuery = (queries ?? []).map((query, index) =>
      applyLocalChanges(query, states[index]?.rows as QueryRow<Entity>[] | undefined, localChanges)
    );
    const rows = rowsByQuery.flatMap((queryRows) => queryRows ?? []);
    const hasData = queries !== null && (rows.length > 0 || !rowsByQuery.includes(undefined));

    return {
      data: hasData ? rows.map(({ entity }) => entity) : undefined,
      pendingIds: new Set(rows.filter(({ isPending }) => isPending).map(({ entity }) => entity.id)),
      isSynced: queries !== null && states.every(({ isSynced }) => isSynced),
      error: states.find(({ error }) => error)?.error ?? null,
    };
  }, [queries, states, localChanges]);
}

export function useQuery<Entity extends Identified>(
  definition: QueryDefinition<Entity> | null
): QueryResult<Entity[]> {
  return useQueries(definition && [definition]);
}

/** Returns the query's first entity. `data` is `null` when there is none. */
export function useEntity<Entity extends Identified>(
  definition: QueryDefinition<Entity> | null
): QueryResult<Entity | null> {
  const result = useQuery(definition);
  return useMemo(() => ({ ...result, data: result.data && (result.data[0] ?? null) }), [result]);
}
