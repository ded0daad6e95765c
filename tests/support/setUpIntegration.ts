import { adminFirestore } from './admin';
import { closeTestBackends } from './createTestBackend';

// Exceeds the timeout of waitUntil, whose error names the condition.
jest.setTimeout(120_000);

afterAll(async () => {
  await closeTestBackends();
  await adminFirestore.terminate();
});
