import { findMissingIndexes } from './findMissingIndexes';

const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] };

function createIndex(queryScope, orderByFieldPath) {
  const fields = Object.entries(orderByFieldPath).map(([fieldPath, order]) => ({
    fieldPath,
    order,
  }));
  return { collectionGroup: 'tasks', queryScope, fields };
}

function createOverrideConfig(queryScope) {
  const indexes = [{ order: 'ASCENDING', queryScope }];
  return {
    indexes: [],
    fieldOverrides: [{ collectionGroup: 'tasks', fieldPath: 'dueAt', indexes }],
  };
}

const compositeIndex = createIndex('COLLECTION', { done: 'ASCENDING', dueAt: 'ASCENDING' });
const descendingIndex = createIndex('COLLECTION', { done: 'ASCENDING', dueAt: 'DESCENDING' });
const groupIndex = createIndex('COLLECTION_GROUP', { dueAt: 'ASCENDING' });

it('reports an undeclared composite index', () => {
  expect(findMissingIndexes([compositeIndex], EMPTY_CONFIG, [])).toEqual([compositeIndex]);
});

it('accepts a declared composite index', () => {
  const config = { ...EMPTY_CONFIG, indexes: [compositeIndex] };

  expect(findMissingIndexes([compositeIndex], config, [])).toEqual([]);
});

it('reports an index that is declared in the other direction', () => {
  const config = { ...EMPTY_CONFIG, indexes: [compositeIndex] };

  expect(findMissingIndexes([descendingIndex], config, [])).toEqual([descendingIndex]);
});

it('accepts an index that is declared with its array field first', () => {
  const [filterField, orderField] = descendingIndex.fields;
  const arrayField = { fieldPath: 'tagIds', arrayConfig: 'CONTAINS' };
  const usedIndex = { ...descendingIndex, fields: [filterField, arrayField, orderField] };
  const declaredIndex = { ...descendingIndex, fields: [arrayField, filterField, orderField] };
  const config = { ...EMPTY_CONFIG, indexes: [declaredIndex] };

  expect(findMissingIndexes([usedIndex], config, [])).toEqual([]);
});

it('accepts a query that is listed as equality-only', () => {
  expect(findMissingIndexes([compositeIndex], EMPTY_CONFIG, [/^tasks: done, dueAt$/])).toEqual([]);
});

it('accepts a collection-group query that has a field override', () => {
  expect(findMissingIndexes([groupIndex], createOverrideConfig('COLLECTION_GROUP'), [])).toEqual(
    []
  );
});

it('reports a collection-group query whose override has collection scope only', () => {
  expect(findMissingIndexes([groupIndex], createOverrideConfig('COLLECTION'), [])).toEqual([
    groupIndex,
  ]);
});
