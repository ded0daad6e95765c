import { omit, omitBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AppError } from '~/api/model/errors';
import { toAppError } from '~/platform/toAppError';

import type { QueryListener } from './createFirestoreListener';
import {
  findGroupId,
  getQueryKey,
  type Identified,
  type QueryDefinition,
  type QueryRow,
} from './query';
import type { QueryStorage } from './QueryStorage';

/** Results that stay in memory without a subscriber, so that a reopened screen renders at once. */
const MAX_IDLE_QUERY_COUNT = 100;

export interface QueryState {
  /** `undefined` until storage or the server has provided rows. */
  rows: QueryRow[] | undefined;
  /** `true` once the current listener has received the server's rows. */
  isSynced: boolean;
  error: AppError | null;
}

export const INITIAL_QUERY_STATE: QueryState = { rows: undefined, isSynced: false, error: null };

interface ActiveQuery {
  definition: QueryDefinition;
  subscriberCount: number;
  stopListening: () => void;
}

/** Serves each query from storage first, and shares one server listener among its subscribers. */
export class QueryCache {
  /** States by query key. */
  readonly store = createStore<Record<string, QueryState>>(() => ({}));
  private readonly activeQueries = new Map<string, ActiveQuery>();
  /** Oldest first. */
  private readonly idleQueryKeys = new Set<string>();

  constructor(
    private readonly storage: QueryStorage,
    private readonly listenToQuery: QueryListener,
    private readonly reportError: (error: unknown) => void
  ) {}

  /** Keeps the query's state in `store` current until the returned function is called. */
  subscribeToQuery(definition: QueryDefinition): () => void {
    const queryKey = getQueryKey(definition);
    const activeQuery = this.activeQueries.get(queryKey) ?? this.activateQuery(definition);
    activeQuery.subscriberCount += 1;

    return () => {
      activeQuery.subscriberCount -= 1;
      // An effect that runs again subscribes in the same task, and keeps the listener.
      void Promise.resolve().then(() => {
        if (this.activeQueries.get(queryKey)?.subscriberCount === 0) {
          this.deactivateQuery(queryKey);
        }
      });
    };
  }

  /** Reads from storage only, and starts no listener. */
  async readStoredEntities<Entity extends Identified>(
    definition: QueryDefinition<Entity>
  ): Promise<Entity[]> {
    const rows = (await this.storage.readRows(definition)) ?? [];
    return rows.map(({ entity }) => entity as Entity);
  }

  /** Firestore ends a listener at its first error, so a retry needs a new one. */
  retryFailedQueries(): void {
    for (const [queryKey, activeQuery] of this.activeQueries) {
      if (this.getState(queryKey).error) {
        activeQuery.stopListening = this.startListening(activeQuery.definition);
      }
    }
  }

  /** Removes the data of every group that is not in `groupIds`, from memory and from storage. */
  async retainGroups(groupIds: string[]): Promise<void> {
    function belongsToOtherGroup(pathOrQueryKey: string): boolean {
      const groupId = findGroupId(pathOrQueryKey);
      return groupId !== undefined && !groupIds.includes(groupId);
    }
    const states = omitBy(this.store.getState(), (_state, key) => belongsToOtherGroup(key));
    this.store.setState(states as Record<string, QueryState>, true);
    await this.storage.removeMatches(belongsToOtherGroup);
  }

  /** The profile and the memberships are the oldest writes, yet an offline launch needs them. */
  evictIdleQueries(): Promise<void> {
    return this.storage.evictLeastRecentlyUsed([...this.activeQueries.keys()]);
  }

  stopListeners(): void {
    [...this.activeQueries.keys()].forEach((queryKey) => this.deactivateQuery(queryKey));
  }

  private activateQuery(definition: QueryDefinition): ActiveQuery {
    const queryKey = getQueryKey(definition);
    this.idleQueryKeys.delete(queryKey);
    // Also for an idle query with rows in memory: another query may have stored newer entities.
    this.loadStoredRows(definition).catch(this.reportError);
    const stopListening = this.startListening(definition);
    const activeQuery = { definition, subscriberCount: 0, stopListening };
    this.activeQueries.set(queryKey, activeQuery);
    return activeQuery;
  }

  private deactivateQuery(queryKey: string): void {
    this.activeQueries.get(queryKey)?.stopListening();
    this.activeQueries.delete(queryKey);
    this.updateState(queryKey, { isSynced: false, error: null });

    this.idleQueryKeys.add(queryKey);
    const [oldestKey] = this.idleQueryKeys;
    if (oldestKey && this.idleQueryKeys.size > MAX_IDLE_QUERY_COUNT) {
      this.idleQueryKeys.delete(oldestKey);
      this.store.setState((states) => omit(states, [oldestKey]), true);
    }
  }

  private async loadStoredRows(definition: QueryDefinition): Promise<void> {
    const queryKey = getQueryKey(definition);
    const rows = await this.storage.readRows(definition);
    // The server can answer before storage does.
    if (rows && !this.getState(queryKey).isSynced) {
      this.updateState(queryKey, { rows });
    }
  }

  private startListening(definition: QueryDefinition): () => void {
    const queryKey = getQueryKey(definition);
    if (this.getState(queryKey).error) {
      this.updateState(queryKey, { error: null });
    }
    return this.listenToQuery(
      definition,
      (rows) => {
        this.updateState(queryKey, { rows, isSynced: true });
        this.storeRows(definition, rows).catch(this.reportError);
      },
      (error) => this.updateState(queryKey, { isSynced: false, error: toAppError(error) })
    );
  }

  private async storeRows(definition: QueryDefinition, rows: QueryRow[]): Promise<void> {
    if (rows.some(({ isPending }) => isPending)) {
      return;
    }
    if ('documentPath' in definition && rows.length === 0) {
      this.storage
        .removeMatches((path) => `${path}/`.startsWith(`${definition.documentPath}/`))
        .catch(this.reportError);
    }
    await this.storage.writeRows(getQueryKey(definition), rows);
  }

  private getState(queryKey: string): QueryState {
    return this.store.getState()[queryKey] ?? INITIAL_QUERY_STATE;
  }

  private updateState(queryKey: string, changes: Partial<QueryState>): void {
    this.store.setState({ [queryKey]: { ...this.getState(queryKey), ...changes } });
  }
}
