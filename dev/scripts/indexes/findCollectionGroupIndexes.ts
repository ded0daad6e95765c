import { uniq } from 'es-toolkit';

import type { Index } from './indexSchemas';

/** `collectionGroup('name')` or `collectionGroup: 'name'`, up to the next query or semicolon. */
const QUERY_PATTERN = /collectionGroup(?:\(|: )'(\w+)'(.*?)(?=;|collectionGroup|$)/gs;

/** `where('field', '==', …)` or `['field', '==', …]`. */
const FILTER_PATTERN = /[([]\s*'([\w.]+)',\s*'([=!<>]=?|in|not-in|array-contains(?:-any)?)'/g;

/** `orderBy('field', 'desc')` or `orderBy: ['field', 'desc']`. */
const ORDER_PATTERN = /orderBy(?:\(|: \[+)'([\w.]+)'(?:, '(asc|desc)')?/g;

function getIndexMode(operators: (string | undefined)[]): Omit<Index['fields'][0], 'fieldPath'> {
  if (operators.some((operator) => operator?.startsWith('array-contains'))) {
    return { arrayConfig: 'CONTAINS' };
  }
  return { order: operators.includes('desc') ? 'DESCENDING' : 'ASCENDING' };
}

/** Returns the index of each collection-group query in `sourceText` that uses exactly one field. */
export function findCollectionGroupIndexes(sourceText: string): Index[] {
  return [...sourceText.matchAll(QUERY_PATTERN)].flatMap(
    ([, collectionGroup = '', queryText = '']): Index[] => {
      const clauses = [...queryText.matchAll(FILTER_PATTERN), ...queryText.matchAll(ORDER_PATTERN)];
      const [fieldPath, ...otherFieldPaths] = uniq(clauses.map((clause) => clause[1]));
      if (fieldPath === undefined || otherFieldPaths.length > 0) {
        return [];
      }
      const mode = getIndexMode(clauses.map((clause) => clause[2]));
      return [
        { collectionGroup, queryScope: 'COLLECTION_GROUP', fields: [{ fieldPath, ...mode }] },
      ];
    }
  );
}
