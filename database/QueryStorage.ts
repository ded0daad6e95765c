import { chunk, compact, partition, sum, uniq } from 'es-toolkit';
import { z } from 'zod';

import { createSerialQueue } from '~/lib/async/createSerialQueue';

import type { EncryptedStorage } from './EncryptedStorage';
import { selectRows } from './evaluateQuery';
import { getQueryKey, getSourceName, type QueryDefinition, type QueryRow } from './query';

const QUERY_PREFIX = 'cache/queries/';
const ENTITY_PREFIX = 'cache/entities/';
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_QUERY_COUNT = 2_000;

/**
 * On iOS, AsyncStorage rewrites one file with all values of up to 1 KB on every write. The limit
 * bounds how long an outbox entry waits behind a batch.
 */
const WRITE_BATCH_SIZE = 100;

const storedQuerySchema = z.object({
  rows: z.array(z.object({ path: z.string(), byteCount: z.int() })),
  usedAtMs: z.number(),
});
type StoredQuery = z.infer<typeof storedQuerySchema>;

/**
 * Persists query results. Each entity is one value that all queries share, which keeps a value
 * below Android's 2 MB row limit and lets a document that was only listed open offline.
 */
export class QueryStorage {
  private readonly runSerially = createSerialQueue();
  private readonly byteCountByEntity = new WeakMap<object, number>();

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly maxCacheBytes: number = MAX_CACHE_BYTES
  ) {}

  /** Returns `undefined` when nothing is known about the query. */
  async readRows(definition: QueryDefinition): Promise<QueryRow[] | undefined> {
    const storedQuery = await this.readQuery(getQueryKey(definition));
    const paths = await this.listPaths(definition, storedQuery);
    const storedRows = await Promise.all(
      paths.map(async (path) => {
        const entity = await this.storage.readValue(ENTITY_PREFIX + path, definition.schema);
        return entity && { path, entity, isPending: false };
      })
    );
    const readableRows = compact(storedRows);
    const rows = selectRows(definition, readableRows).slice(0, definition.limit);
    const isComplete = storedQuery?.rows.length === readableRows.length;
    return isComplete || rows.length > 0 ? rows : undefined;
  }

  writeRows(queryKey: string, rows: QueryRow[]): Promise<void> {
    return this.runSerially(async () => {
      await this.writeChangedEntities(rows);
      const storedQuery: StoredQuery = {
        rows: rows.map(({ path, entity }) => ({
          path,
          byteCount: this.byteCountByEntity.get(entity) ?? 0,
        })),
        usedAtMs: Date.now(),
      };
      await this.storage.writeValue(QUERY_PREFIX + queryKey, storedQuery);
    });
  }

  /** Removes each query whose key matches and each entity whose path matches. */
  removeMatches(isMatch: (pathOrQueryKey: string) => boolean): Promise<void> {
    return this.runSerially(() => this.removeValues(isMatch));
  }

  /** Keeps `activeQueryKeys`, the most recently used other queries that fit, and their entities. */
  evictLeastRecentlyUsed(activeQueryKeys: string[] = []): Promise<void> {
    return this.runSerially(async () => {
      const [activeQueries, idleQueries] = partition(await this.readQueries(''), ({ queryKey }) =>
        activeQueryKeys.includes(queryKey)
      );
      idleQueries.sort((left, right) => right.usedAtMs - left.usedAtMs);
      const queries = [...activeQueries, ...idleQueries.slice(0, MAX_QUERY_COUNT)];

      const retainedNames = new Set<string>();
      let retainedBytes = 0;
      for (const { queryKey, rows } of queries) {
        const addedRows = rows.filter(({ path }) => !retainedNames.has(path));
        const totalBytes = retainedBytes + sum(addedRows.map(({ byteCount }) => byteCount));
        if (totalBytes <= this.maxCacheBytes || activeQueryKeys.includes(queryKey)) {
          retainedBytes = totalBytes;
          retainedNames.add(queryKey);
          addedRows.forEach(({ path }) => retainedNames.add(path));
        }
      }
      await this.removeValues((name) => !retainedNames.has(name));
    });
  }

  private async writeChangedEntities(rows: QueryRow[]): Promise<void> {
    const changedRows = rows.filter(({ entity }) => !this.byteCountByEntity.has(entity));
    for (const batch of chunk(changedRows, WRITE_BATCH_SIZE)) {
      const byteCounts = await this.storage.writeValues(
        batch.map(({ path, entity }) => [ENTITY_PREFIX + path, entity])
      );
      batch.forEach(({ entity }, index) =>
        this.byteCountByEntity.set(entity, byteCounts[index] ?? 0)
      );
    }
  }

  /** Without `storedQuery`, returns the paths that other queries have cached from its source. */
  private async listPaths(
    definition: QueryDefinition,
    storedQuery?: StoredQuery
  ): Promise<string[]> {
    // A list can have stored a document that `storedQuery` records as missing.
    if ('documentPath' in definition) {
      return [definition.documentPath];
    }
    const queries = storedQuery
      ? [storedQuery]
      : await this.readQueries(`${getSourceName(definition)}?`);
    return uniq(queries.flatMap(({ rows }) => rows.map(({ path }) => path)));
  }

  private readQuery(queryKey: string): Promise<StoredQuery | undefined> {
    return this.storage.readValue(QUERY_PREFIX + queryKey, storedQuerySchema);
  }

  private async readQueries(keyPrefix: string): Promise<(StoredQuery & { queryKey: string })[]> {
    const queries = await Promise.all(
      this.storage.listKeys(QUERY_PREFIX + keyPrefix).map(async (storageKey) => {
        const queryKey = storageKey.slice(QUERY_PREFIX.length);
        const storedQuery = await this.readQuery(queryKey);
        return storedQuery && { ...storedQuery, queryKey };
      })
    );
    return compact(queries);
  }

  private removeValues(isMatch: (pathOrQueryKey: string) => boolean): Promise<void> {
    const storageKeys = [QUERY_PREFIX, ENTITY_PREFIX].flatMap((prefix) =>
      this.storage.listKeys(prefix).filter((storageKey) => isMatch(storageKey.slice(prefix.length)))
    );
    return this.storage.removeValues(storageKeys);
  }
}
