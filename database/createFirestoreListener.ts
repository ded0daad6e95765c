import {
  collection,
  collectionGroup,
  doc,
  type DocumentSnapshot,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { QueryDefinition, QueryRow } from './query';

/** Reports the server's rows for `definition` until the returned function is called. */
export type QueryListener = (
  definition: QueryDefinition,
  onRows: (rows: QueryRow[]) => void,
  onError: (error: unknown) => void
) => () => void;

// Offline, Firestore delivers an empty `fromCache` snapshot, which must not replace cached rows.
// The switch to a server snapshot can be a metadata change only.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** An unchanged row keeps its identity, so it is neither rendered nor stored again. */
export function createFirestoreListener(
  firestore: Firestore,
  reportError: (error: unknown) => void
): QueryListener {
  /** Returns no row for a missing or invalid document. */
  function parseRows(snapshot: DocumentSnapshot, { schema }: QueryDefinition): QueryRow[] {
    if (!snapshot.exists()) {
      return [];
    }
    const { path } = snapshot.ref;
    const fields = snapshot.data({ serverTimestamps: 'estimate' });
    const result = schema.safeParse({ ...fields, id: snapshot.id });
    if (!result.success) {
      reportError(new Error(`The document at path=${path} is invalid`, { cause: result.error }));
      return [];
    }
    return [{ path, entity: result.data, isPending: snapshot.metadata.hasPendingWrites }];
  }

  return (definition, onRows, onError) => {
    if ('documentPath' in definition) {
      return onSnapshot(
        doc(firestore, definition.documentPath),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) {
            onRows(parseRows(snapshot, definition));
          }
        },
        onError
      );
    }

    const firestoreQuery = query(
      'collectionPath' in definition
        ? collection(firestore, definition.collectionPath)
        : collectionGroup(firestore, definition.collectionGroup),
      ...(definition.filters ?? []).map((filter) => where(...filter)),
      ...(definition.orderBy ?? []).map((order) => orderBy(...order)),
      ...(definition.limit === undefined ? [] : [limit(definition.limit)])
    );
    const rowsByPath = new Map<string, QueryRow[]>();

    return onSnapshot(
      firestoreQuery,
      LISTEN_OPTIONS,
      (snapshot) => {
        for (const change of snapshot.docChanges(LISTEN_OPTIONS)) {
          if (change.type === 'removed') {
            rowsByPath.delete(change.doc.ref.path);
          } else {
            rowsByPath.set(change.doc.ref.path, parseRows(change.doc, definition));
          }
        }
        if (!snapshot.metadata.fromCache) {
          onRows(snapshot.docs.flatMap(({ ref }) => rowsByPath.get(ref.path) ?? []));
        }
      },
      onError
    );
  };
}
