import { compact, sum, uniq } from 'es-toolkit';
import { z } from 'zod';

import { createSerialQueue } from '~/lib/async/createSerialQueue';

import type { EncryptedStorage } from './EncryptedStorage';
import { selectRows } from './evaluateQuery';
import { getQueryKey, getSourceName, type QueryDefinition, type QueryRow } from './query';

const QUERY_PREFIX = 'cache/queries/';
const ENTITY_PREFIX = 'cache/entities/';
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_QUERY_COUNT = 2_000;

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
    const paths = storedQuery?.rows.map(({ path }) => path) ?? (await this.listPaths(definition));
    const storedRows = await Promise.all(
      paths.map(async (path) => {
        const entity = await this.storage.readValue(ENTITY_PREFIX + path, definition.schema);
        return entity && { path, entity, isPending: false };
      })
    );
    const rows = selectRows(definition, compact(storedRows)).slice(0, definition.limit);
    const isComplete = storedQuery !== undefined && !storedRows.includes(undefined);
    return isComplete || rows.length > 0 ? rows : undefined;
  }

  writeRows(queryKey: string, rows: QueryRow[]): Promise<void> {
    return this.runSerially(async () => {
      const storedQuery: StoredQuery = { rows: [], usedAtMs: Date.now() };
      for (const { path, entity } of rows) {
        const byteCount =
          this.byteCountByEntity.get(entity) ??
          (await this.storage.writeValue(ENTITY_PREFIX + path, entity));
        this.byteCountByEntity.set(entity, byteCount);
        storedQuery.rows.push({ path, byteCount });
      }
      await this.storage.writeValue(QUERY_PREFIX + queryKey, storedQuery);
    });
  }

  /** Removes each query whose key matches and each entity whose path matches. */
  removeMatches(isMatch: (pathOrQueryKey: string) => boolean): Promise<void> {
    return this.runSerially(() => this.removeValues(isMatch));
  }

  /** Keeps the most recently used queries that fit in the cache, and only their entities. */
  evictLeastRecentlyUsed(): Promise<void> {
    return this.runSerially(async () => {
      const queries = await this.readQueries('');
      queries.sort((left, right) => right.usedAtMs - left.usedAtMs);

      const retainedNames = new Set<string>();
      let retainedBytes = 0;
      for (const { queryKey, rows } of queries.slice(0, MAX_QUERY_COUNT)) {
        const addedRows = rows.filter(({ path }) => !retainedNames.has(path));
        retainedBytes += sum(addedRows.map(({ byteCount }) => byteCount));
        if (retainedBytes > this.maxCacheBytes) {
          break;
        }
        retainedNames.add(queryKey);
        addedRows.forEach(({ path }) => retainedNames.add(path));
      }
      await this.removeValues((name) => !retainedNames.has(name));
    });
  }

  /** Returns the paths that other queries have cached from the same source. */
  private async listPaths(definition: QueryDefinition): Promise<string[]> {
    if ('documentPath' in definition) {
      return [definition.documentPath];
    }
    const queries = await this.readQueries(`${getSourceName(definition)}?`);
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
