import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * In the emulator, a query in a transaction locks its collection id in every group, and a lock
 * timeout surfaces as INVALID_ARGUMENT. This reports it as ABORTED, the status that Cloud Firestore
 * uses for contention and that the SDK retries.
 */
export function retryEmulatorLockTimeouts(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);

  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        if (error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE)) {
          Object.assign(error, { code: GrpcStatus.ABORTED });
        }
        throw error;
      }
    }, options);
}
