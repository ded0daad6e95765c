import { setLogLevel } from 'firebase/firestore';

import { adminFirestore } from './admin';
import { closeTestBackends } from './createTestBackend';

// Tests that run server code in this process cause failures, which that code logs.
jest.mock('firebase-functions/logger');

// The client SDK logs a warning for every refused write.
setLogLevel('error');

// Exceeds the timeout of waitUntil, whose error names the condition.
jest.setTimeout(120_000);

afterAll(async () => {
  await closeTestBackends();
  await adminFirestore.terminate();
});
