import { z } from 'zod';

import { LIMITS } from './limits';

interface TimestampLike {
  toDate: () => Date;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof (value as Partial<TimestampLike> | null | undefined)?.toDate === 'function';
}

/** One Firestore path segment. Excludes `/` and `.`, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Parses a `Date`, a Firestore `Timestamp` of either SDK, or the ISO string of a JSON value. */
export const dateSchema = z.union([
  z.date(),
  z.iso.datetime().transform((isoString) => new Date(isoString)),
  z.custom<TimestampLike>(isTimestampLike).transform((timestamp) => timestamp.toDate()),
]);

/** Returns a schema for required, trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export const titleSchema = createTextSchema(LIMITS.titleLength);
