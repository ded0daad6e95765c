import { mock } from 'node:test';

import { sumBy } from 'es-toolkit';
import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

function getReadCount(result: unknown): number {
  if (result instanceof QuerySnapshot) {
    return Math.max(1, result.size);
  }
  return Array.isArray(result) ? result.length : 1;
}

/** Returns how many documents the Admin SDK reads during `operation`. An empty query counts one. */
export async function countDocumentReads(operation: () => Promise<unknown>): Promise<number> {
  const readMethods = [
    mock.method(Query.prototype, 'get'),
    // DocumentReference.get calls getAll.
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const results = readMethods.flatMap((method) =>
      method.mock.calls.map((call): unknown => call.result)
    );
    return sumBy(await Promise.all(results), getReadCount);
  } finally {
    mock.reset();
  }
}
