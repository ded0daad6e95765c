/**
 * Queries that filter several fields by equality and have no order, as `tasks: assigneeId, done`.
 * Firestore serves them from its automatic indexes, but the emulator reports them exactly as it
 * reports a query that needs a composite index.
 */
export const EQUALITY_ONLY_QUERIES: string[] = ['tasks: done, ownerId'];
