import type {
  Identified,
  QueryDefinition,
  QueryFilter,
  QueryOrder,
  QueryRow,
  QuerySource,
} from './query';

/** The effect of an unsent mutation on one Firestore document. */
export type LocalChange =
  | { kind: 'set'; path: string; entity: Identified }
  | { kind: 'update'; path: string; fields: object }
  | { kind: 'delete'; path: string };

type Comparable = string | number | boolean | null;

function toComparable(value: unknown): Comparable {
  return value instanceof Date ? value.getTime() : ((value ?? null) as Comparable);
}

function getField(entity: Identified, field: string): unknown {
  return Reflect.get(entity, field);
}

/** Orders `null` first, as Firestore does. */
function compareValues(left: Comparable, right: Comparable): number {
  if (left === right) {
    return 0;
  }
  return left === null || (right !== null && left < right) ? -1 : 1;
}

function matchesFilter(entity: Identified, [field, operator, value]: QueryFilter): boolean {
  const fieldValue = getField(entity, field);
  if (operator === 'array-contains') {
    return Array.isArray(fieldValue) && fieldValue.includes(value);
  }
  const order = compareValues(toComparable(fieldValue), toComparable(value));
  if (operator === '==') {
    return order === 0;
  }
  const isInRange = { '<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0 };
  return fieldValue !== null && isInRange[operator];
}

function compareEntities(left: Identified, right: Identified, orderBy: QueryOrder[]): number {
  // Firestore breaks ties by document id, in the direction of the last field.
  const tieBreaker: QueryOrder = ['id', orderBy.at(-1)?.[1] ?? 'asc'];
  for (const [field, direction] of [...orderBy, tieBreaker]) {
    const order = compareValues(
      toComparable(getField(left, field)),
      toComparable(getField(right, field))
    );
    if (order !== 0) {
      return direction === 'asc' ? order : -order;
    }
  }
  return 0;
}

export function containsPath(source: QuerySource, path: string): boolean {
  if ('documentPath' in source) {
    return path === source.documentPath;
  }
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  return 'collectionPath' in source
    ? collectionPath === source.collectionPath
    : collectionPath.endsWith(`/${source.collectionGroup}`);
}

/** Applies the filters and the order of `definition`, but not its limit. */
export function selectRows<Entity extends Identified>(
  { filters = [], orderBy = [] }: QueryDefinition<Entity>,
  rows: QueryRow<Entity>[]
): QueryRow<Entity>[] {
  return rows
    .filter(({ entity }) => filters.every((filter) => matchesFilter(entity, filter)))
    .sort((left, right) => compareEntities(left.entity, right.entity, orderBy));
}

/** Returns what the query will hold once `changes` have reached the server. */
export function applyLocalChanges<Entity extends Identified>(
  definition: QueryDefinition<Entity>,
  rows: QueryRow<Entity>[] | undefined,
  changes: LocalChange[]
): QueryRow<Entity>[] | undefined {
  const relevantChanges = changes.filter(({ path }) => containsPath(definition, path));
  if (relevantChanges.length === 0) {
    return rows;
  }

  const rowsByPath = new Map(rows?.map((row) => [row.path, row]));
  for (const change of relevantChanges) {
    const { path } = change;
    const entity = rowsByPath.get(path)?.entity;
    if (change.kind === 'delete') {
      rowsByPath.delete(path);
    } else if (change.kind === 'set') {
      rowsByPath.set(path, { path, entity: change.entity as Entity, isPending: true });
    } else if (entity) {
      rowsByPath.set(path, { path, entity: { ...entity, ...change.fields }, isPending: true });
    }
  }

  const changedRows = selectRows(definition, [...rowsByPath.values()]);
  return rows === undefined && changedRows.length === 0 ? undefined : changedRows;
}
