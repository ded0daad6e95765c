import { mock } from 'node:test';

import { sumBy } from 'es-toolkit';
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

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
    const calls = readMethods.flatMap((method) => method.mock.calls);
    const results = await Promise.all(calls.map((call) => call.result));
    return sumBy(results, (result) => Math.max(1, result.length ?? result.size ?? 1));
  } finally {
    mock.reset();
  }
}
