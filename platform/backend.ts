import type { Auth } from 'firebase/auth';
import { collection, disableNetwork, doc, enableNetwork, type Firestore } from 'firebase/firestore';
import { type Functions, httpsCallable, type HttpsCallableOptions } from 'firebase/functions';
import type { z } from 'zod';

import type { CallableContract } from '~/api/model/callable';

import { toAppError } from './toAppError';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Returns a new random document id. Needs no network. */
export function generateId({ firestore }: Backend): string {
  return doc(collection(firestore, 'ids')).id;
}

/** Reconnects at once. On a phone, Firestore would otherwise wait out a backoff of up to 60 s. */
export async function reconnectFirestore({ firestore }: Backend): Promise<void> {
  // Both calls are queued together, so that no other operation runs while the network is disabled.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Calls the function of `contract`, and rejects with an `AppError`. */
export async function invokeCallable<Request extends z.ZodType, Response extends z.ZodType>(
  { functions }: Backend,
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
  options?: HttpsCallableOptions
): Promise<z.output<Response>> {
  try {
    const { data } = await httpsCallable(functions, contract.name, options)(request);
    return contract.responseSchema.parse(data);
  } catch (error) {
    throw toAppError(error);
  }
}
