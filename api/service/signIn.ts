import { signInWithCustomToken } from 'firebase/auth';
import type { z } from 'zod';

import { verifySignInCodeCallable } from '~/api/model/signIn';
import { type Backend, invokeCallable } from '~/platform/backend';

export async function signInWithCode(
  backend: Backend,
  request: z.input<typeof verifySignInCodeCallable.requestSchema>
): Promise<void> {
  const { customToken } = await invokeCallable(backend, verifySignInCodeCallable, request);
  await signInWithCustomToken(backend.auth, customToken);
}
