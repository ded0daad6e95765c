import { z } from 'zod';

/** A server replied successfully, but with content that does not match the expected schema. */
export class InvalidReplyError extends Error {
  override name = 'InvalidReplyError';
}

const errorCodeSchema = z.union([
  z.object({ code: z.string() }).transform(({ code }) => code),
  z.object({ name: z.string() }).transform(({ name }) => name),
]);

/** Returns the code or the name of `error`. Its message may quote user content or a secret. */
export function getErrorCode(error: unknown): string {
  return errorCodeSchema.catch('unknown').parse(error);
}
