import { findCollectionGroupIndexes } from './findCollectionGroupIndexes';

const memberIndex = {
  collectionGroup: 'members',
  queryScope: 'COLLECTION_GROUP',
  fields: [{ fieldPath: 'userId', order: 'ASCENDING' }],
};

it('finds an Admin SDK query', () => {
  const sourceText = "firestore\n.collectionGroup('members')\n.where('userId', '==', userId);";

  expect(findCollectionGroupIndexes(sourceText)).toEqual([memberIndex]);
});

it('finds a query descriptor', () => {
  const sourceText = "return { collectionGroup: 'members', filters: [['userId', '==', userId]] };";

  expect(findCollectionGroupIndexes(sourceText)).toEqual([memberIndex]);
});

it('finds each of two queries in one statement', () => {
  const sourceText = `[
    firestore.collectionGroup('posts').where('authorId', '==', userId),
    firestore.collectionGroup('members').where('userId', '==', userId),
  ];`;

  expect(findCollectionGroupIndexes(sourceText)).toHaveLength(2);
});

it('reads a descending order', () => {
  const [index] = findCollectionGroupIndexes("collectionGroup('tasks').orderBy('dueAt', 'desc');");

  expect(index.fields).toEqual([{ fieldPath: 'dueAt', order: 'DESCENDING' }]);
});

it('skips a query on two fields, which needs a composite index instead', () => {
  const sourceText = "collectionGroup('tasks').where('done', '==', false).orderBy('dueAt');";

  expect(findCollectionGroupIndexes(sourceText)).toEqual([]);
});
