import { applyLocalChanges, selectRows } from './evaluateQuery';

const OPEN_TASKS = {
  collectionPath: 'tasks',
  filters: [['done', '==', false]],
  orderBy: [['dueAt', 'asc']],
};

function createRow(id, fields = {}) {
  const entity = { id, done: false, dueAt: new Date(2027, 0, 10), ...fields };
  return { path: `tasks/${id}`, entity, isPending: false };
}

function getIds(rows) {
  return rows.map(({ entity }) => entity.id);
}

describe('applyLocalChanges', () => {
  it('inserts a new entity in query order', () => {
    const change = { kind: 'set', ...createRow('b', { dueAt: new Date(2027, 0, 9) }) };

    expect(getIds(applyLocalChanges(OPEN_TASKS, [createRow('a')], [change]))).toEqual(['b', 'a']);
  });

  it('marks an updated entity as pending', () => {
    const change = { kind: 'update', path: 'tasks/a', fields: { title: 'New' } };

    expect(applyLocalChanges(OPEN_TASKS, [createRow('a')], [change])).toMatchObject([
      { entity: { title: 'New' }, isPending: true },
    ]);
  });

  it('removes an entity that no longer matches', () => {
    const change = { kind: 'update', path: 'tasks/a', fields: { done: true } };

    expect(applyLocalChanges(OPEN_TASKS, [createRow('a')], [change])).toEqual([]);
  });

  it('removes a deleted entity', () => {
    const change = { kind: 'delete', path: 'tasks/a' };

    expect(applyLocalChanges(OPEN_TASKS, [createRow('a')], [change])).toEqual([]);
  });

  it('ignores a change in a subcollection', () => {
    const change = { kind: 'set', ...createRow('a/notes/b') };

    expect(applyLocalChanges(OPEN_TASKS, [], [change])).toEqual([]);
  });

  it('shows a new entity in a query that has never loaded', () => {
    const change = { kind: 'set', ...createRow('a') };

    expect(getIds(applyLocalChanges(OPEN_TASKS, undefined, [change]))).toEqual(['a']);
  });
});

describe('selectRows', () => {
  it('excludes null from a range filter', () => {
    const query = { filters: [['dueAt', '<', new Date(2028, 0, 1)]] };
    const rows = [createRow('a', { dueAt: null }), createRow('b')];

    expect(getIds(selectRows(query, rows))).toEqual(['b']);
  });

  it('matches an array element', () => {
    const query = { filters: [['tagIds', 'array-contains', 'x']] };
    const rows = [createRow('a', { tagIds: ['x'] }), createRow('b', { tagIds: ['y'] })];

    expect(getIds(selectRows(query, rows))).toEqual(['a']);
  });

  it('breaks a tie by id in the direction of the last field', () => {
    const query = { orderBy: [['dueAt', 'desc']] };

    expect(getIds(selectRows(query, [createRow('a'), createRow('b')]))).toEqual(['b', 'a']);
  });
});
