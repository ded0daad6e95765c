import './admin';

import { signInWithCustomToken } from 'firebase/auth';

import { writeUser } from '~/dev/seed/writeUser';
import { createEmulatorToken, type TestLogin } from '~/dev/testLogins';
import type { Backend } from '~/platform/backend';

import { createTestBackend } from './createTestBackend';
import { generateTestId } from './generateTestId';

export interface TestUser extends TestLogin {
  /** Signed in as this user, so the security rules apply. */
  backend: Backend;
}

export async function createTestUser({
  displayName = 'Alex Morgan',
  language = 'en',
}: Partial<Pick<TestLogin, 'displayName' | 'language'>> = {}): Promise<TestUser> {
  const userId = generateTestId('user');
  const login = { userId, email: `${userId}@example.com`, displayName, language };
  await writeUser(login);

  const backend = createTestBackend();
  await signInWithCustomToken(backend.auth, createEmulatorToken(userId));
  return { ...login, backend };
}
