import { applyLocalChanges } from '~/database/evaluateQuery';

const fieldsByPath = new Map();
const listeners = new Set();
const callableHandlers = new Map();

/** Replaces `createFirestoreListener`: runs each query on the documents of `setServerDocuments`. */
export function listenToFakeServer(definition, onRows) {
  function reportRows() {
    const changes = [...fieldsByPath].map(([path, fields]) => ({
      kind: 'set',
      path,
      entity: { ...fields, id: path.split('/').at(-1) },
    }));
    const rows = applyLocalChanges(definition, [], changes).slice(0, definition.limit);
    onRows(
      rows.map(({ path, entity }) => ({
        path,
        entity: definition.schema.parse(entity),
        isPending: false,
      }))
    );
  }
  listeners.add(reportRows);
  reportRows();
  return () => listeners.delete(reportRows);
}

/** Writes fields by Firestore path, where `null` deletes. Call it inside `act` after rendering. */
export function setServerDocuments(documents) {
  for (const [path, fields] of Object.entries(documents)) {
    if (fields === null) {
      fieldsByPath.delete(path);
    } else {
      fieldsByPath.set(path, fields);
    }
  }
  listeners.forEach((reportRows) => reportRows());
}

/** Answers `contract` with `handleRequest`, and returns the mock that records its requests. */
export function mockCallable(contract, handleRequest = () => null) {
  const handler = jest.fn(handleRequest);
  callableHandlers.set(contract.name, handler);
  return handler;
}

export async function callFakeServer(name, request) {
  if (!callableHandlers.has(name)) {
    throw new Error(`The test has no mockCallable for name=${name}`);
  }
  return { data: (await callableHandlers.get(name)(request)) ?? null };
}

export function resetFakeServer() {
  fieldsByPath.clear();
  listeners.clear();
  callableHandlers.clear();
}
