import { setImmediate as flushPromises } from 'node:timers/promises';

import { z } from 'zod';

import { createStorageServices } from '~/tests/unit/createStorageServices';

import { openStorage } from './migrations';
import { getQueryKey } from './query';
import { QueryCache } from './QueryCache';
import { QueryStorage } from './QueryStorage';

const schema = z.object({ id: z.string(), title: z.string() });
const POSTS = { collectionPath: 'groups/g/posts', schema };
const TASKS = { collectionPath: 'groups/g/tasks', schema };

let services;

function createRow(id, { collectionPath } = POSTS) {
  return { path: `${collectionPath}/${id}`, entity: { id, title: id }, isPending: false };
}

async function launchCache(maxCacheBytes) {
  const storage = new QueryStorage(await openStorage('account.a', services), maxCacheBytes);
  const listeners = [];
  function listenToQuery(_definition, onRows, onError) {
    listeners.push({ onRows, onError, stopListening: jest.fn() });
    return listeners.at(-1).stopListening;
  }
  const cache = new QueryCache(storage, listenToQuery, services.reportError);

  function getState(definition) {
    return cache.store.getState()[getQueryKey(definition)];
  }
  async function loadRows(definition, serverRows) {
    cache.subscribeToQuery(definition);
    if (serverRows) {
      listeners.at(-1).onRows(serverRows);
    }
    await flushPromises();
    return getState(definition)?.rows;
  }
  return { cache, storage, listeners, getState, loadRows };
}

async function loadRowsAfterRestart(definition) {
  return (await launchCache()).loadRows(definition);
}

beforeEach(async () => {
  services = createStorageServices();
  await (await launchCache()).loadRows(POSTS, [createRow('a'), createRow('b')]);
});

afterEach(() => jest.restoreAllMocks());

describe('without a server', () => {
  it('serves stored rows', async () => {
    expect(await loadRowsAfterRestart(POSTS)).toEqual([createRow('a'), createRow('b')]);
  });

  it('serves a document that was only listed', async () => {
    const definition = { documentPath: 'groups/g/posts/b', schema };

    expect(await loadRowsAfterRestart(definition)).toEqual([createRow('b')]);
  });

  it('serves a document that was listed after it had been missing', async () => {
    const definition = { documentPath: 'groups/g/posts/c', schema };
    await (await launchCache()).loadRows(definition, []);
    await (await launchCache()).loadRows(POSTS, [createRow('c')]);

    expect(await loadRowsAfterRestart(definition)).toEqual([createRow('c')]);
  });

  it('remembers that a document is missing', async () => {
    const definition = { documentPath: 'groups/g/posts/a', schema };
    await (await launchCache()).loadRows(definition, []);

    expect(await loadRowsAfterRestart(definition)).toEqual([]);
  });

  it('runs a new filter on stored rows', async () => {
    const definition = { ...POSTS, filters: [['title', '==', 'b']] };

    expect(await loadRowsAfterRestart(definition)).toEqual([createRow('b')]);
  });

  it('refreshes an idle query from an entity that another query stored', async () => {
    const { cache, loadRows } = await launchCache();
    const renamedRow = { ...createRow('a'), entity: { id: 'a', title: 'Renamed' } };
    cache.subscribeToQuery(POSTS)();
    await flushPromises();
    await loadRows({ documentPath: renamedRow.path, schema }, [renamedRow]);

    expect(await loadRows(POSTS)).toEqual([renamedRow, createRow('b')]);
  });

  it('serves the other rows when one is corrupt', async () => {
    services.items.set('account.a/cache/entities/groups/g/posts/a', 'corrupt');

    expect(await loadRowsAfterRestart(POSTS)).toEqual([createRow('b')]);
  });
});

describe('with a server', () => {
  it('prefers server rows that arrive before stored rows', async () => {
    const { loadRows } = await launchCache();

    expect(await loadRows(POSTS, [createRow('c')])).toEqual([createRow('c')]);
  });

  it('replaces a corrupt row', async () => {
    services.items.set('account.a/cache/entities/groups/g/posts/a', 'corrupt');
    await (await launchCache()).loadRows(POSTS, [createRow('a')]);

    expect(await loadRowsAfterRestart(POSTS)).toEqual([createRow('a')]);
  });

  it('stores the rows of a snapshot in one native write', async () => {
    const multiSet = jest.spyOn(services.keyValueStore, 'multiSet');

    await (await launchCache()).loadRows(POSTS, [createRow('c'), createRow('d')]);

    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('does not store an unconfirmed write', async () => {
    await (await launchCache()).loadRows(TASKS, [{ ...createRow('c', TASKS), isPending: true }]);

    expect(await loadRowsAfterRestart(TASKS)).toBeUndefined();
  });

  it('removes a deleted document from stored lists', async () => {
    await (await launchCache()).loadRows({ documentPath: 'groups/g/posts/a', schema }, []);

    expect(await loadRowsAfterRestart(POSTS)).toEqual([createRow('b')]);
  });

  it("removes a deleted document's subcollections from storage", async () => {
    const comments = { collectionPath: 'groups/g/posts/a/comments', schema };
    await (await launchCache()).loadRows(comments, [createRow('c', comments)]);

    await (await launchCache()).loadRows({ documentPath: 'groups/g/posts/a', schema }, []);

    expect(await loadRowsAfterRestart(comments)).toBeUndefined();
  });

  it('shares one listener among subscribers', async () => {
    const { cache, listeners } = await launchCache();

    cache.subscribeToQuery(POSTS);
    cache.subscribeToQuery({ ...POSTS });

    expect(listeners).toHaveLength(1);
  });

  it('stops the listener after the last subscriber leaves', async () => {
    const { cache, listeners } = await launchCache();

    cache.subscribeToQuery(POSTS)();
    await flushPromises();

    expect(listeners[0].stopListening).toHaveBeenCalledTimes(1);
  });

  it('recovers a failed query on retry', async () => {
    const { cache, listeners, getState } = await launchCache();
    cache.subscribeToQuery(POSTS);
    listeners[0].onError({ code: 'internal' });

    cache.retryFailedQueries();
    listeners[1].onRows([]);

    expect(getState(POSTS)).toEqual({ rows: [], isSynced: true, error: null });
  });
});

describe('removal', () => {
  it('drops the rows of a group that is not retained', async () => {
    await (await launchCache()).cache.retainGroups(['other']);

    expect(await loadRowsAfterRestart(POSTS)).toBeUndefined();
  });

  it('evicts the least recently used query', async () => {
    const { storage, loadRows } = await launchCache(150);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    await loadRows(TASKS, [createRow('c', TASKS)]);

    await storage.evictLeastRecentlyUsed();

    expect(await loadRowsAfterRestart(POSTS)).toBeUndefined();
    expect(await loadRowsAfterRestart(TASKS)).toHaveLength(1);
  });

  it('never evicts a query that has a subscriber', async () => {
    const { cache, loadRows } = await launchCache(0);
    await loadRows(POSTS);

    await cache.evictIdleQueries();

    expect(await loadRowsAfterRestart(POSTS)).toHaveLength(2);
  });

  it('keeps an older query when a newer one exceeds the cache', async () => {
    const { storage, loadRows } = await launchCache(150);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    await loadRows(
      TASKS,
      ['c', 'd', 'e'].map((id) => createRow(id, TASKS))
    );

    await storage.evictLeastRecentlyUsed();

    expect(await loadRowsAfterRestart(POSTS)).toHaveLength(2);
  });

  it('never evicts the outbox', async () => {
    services.items.set('account.a/outbox/1', 'sealed entry');

    await (await launchCache(0)).storage.evictLeastRecentlyUsed();

    expect(services.items.has('account.a/outbox/1')).toBe(true);
  });
});
