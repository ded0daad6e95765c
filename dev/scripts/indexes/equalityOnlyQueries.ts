/**
 * Matches the `getIndexKey` of queries that filter several fields by equality and have no order.
 * Firestore serves them from its automatic indexes, but the emulator reports them exactly as it
 * reports a query that needs a composite index.
 */
export const EQUALITY_ONLY_QUERIES: RegExp[] = [
  /^tasks: done, ownerId$/,
  // Keyword search, whose field paths contain the search tokens.
  /^passages: .*(tokens\.|hasTokenOverflow)/,
];
