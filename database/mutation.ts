import type { z } from 'zod';

import type { Backend } from '~/platform/backend';

import type { LocalChange } from './evaluateQuery';

/** A kind of write that the outbox can queue. `name` and the payload are part of the stored format. */
export interface MutationDefinition<Payload = unknown> {
  name: string;
  /** Also parses the payload's JSON form, so dates use `dateSchema`. */
  payloadSchema: z.ZodType<Payload>;
  /** A mutation waits while an earlier one with the same key is refused. Usually a document path. */
  getOrderingKey(payload: Payload): string;
  getLocalChanges(payload: Payload): LocalChange[];
  /** The text that is shown, and can be copied, when the server refuses the write. */
  getUserText(payload: Payload): string;
  /** Must be idempotent: it runs again with the same `mutationId` after a lost reply. */
  sendMutation(backend: Backend, payload: Payload, mutationId: string): Promise<void>;
  /**
   * For a write that a trigger completes. After it is sent, its local changes apply until
   * `onComplete` is called, without delaying later mutations. Returns a function that unsubscribes.
   */
  watchCompletion?(backend: Backend, payload: Payload, onComplete: () => void): () => void;
}

/** Infers the payload type from `payloadSchema`. */
export function defineMutation<Payload>(
  definition: MutationDefinition<Payload>
): MutationDefinition<Payload> {
  return definition;
}
