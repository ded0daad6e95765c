import { isEqual, partition, uniqWith } from 'es-toolkit';

import type { Index, IndexConfig } from './indexSchemas';

/** Returns `tasks: assigneeId, done`, for example. */
export function getIndexKey({ collectionGroup, fields }: Index): string {
  const fieldNames = fields.map(({ fieldPath, order }) =>
    order === 'DESCENDING' ? `${fieldPath} desc` : fieldPath
  );
  return `${collectionGroup}: ${fieldNames.join(', ')}`;
}

/** The array field may be at any position among the filtered fields, which precede the last one. */
function normalizeIndex(index: Index): Index {
  const leadingFields = partition(index.fields.slice(0, -1), (field) => 'arrayConfig' in field);
  return { ...index, fields: [...leadingFields.flat(), ...index.fields.slice(-1)] };
}

function listDeclaredIndexes({ indexes, fieldOverrides }: IndexConfig): Index[] {
  const singleFieldIndexes = fieldOverrides.flatMap((override) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{ fieldPath: override.fieldPath, ...mode }],
    }))
  );
  return [...indexes, ...singleFieldIndexes];
}

/** `equalityOnlyPatterns` match the `getIndexKey` of each query that needs no composite index. */
export function findMissingIndexes(
  usedIndexes: Index[],
  config: IndexConfig,
  equalityOnlyPatterns: RegExp[]
): Index[] {
  const declaredIndexes = listDeclaredIndexes(config).map(normalizeIndex);
  return uniqWith(usedIndexes, isEqual).filter((index) => {
    const isDeclared = declaredIndexes.some((declaredIndex) =>
      isEqual(declaredIndex, normalizeIndex(index))
    );
    // Automatic single-field indexes exist only in collection scope.
    const usesAutomaticIndexes =
      index.queryScope === 'COLLECTION' &&
      equalityOnlyPatterns.some((pattern) => pattern.test(getIndexKey(index)));
    return !isDeclared && !usesAutomaticIndexes;
  });
}
