import type { z } from 'zod';

import { InvalidReplyError } from './errors';

/** Parses and validates `text`. An error names `replyName` and the invalid path, never a value. */
export function parseJsonReply<Reply>(
  text: string,
  schema: z.ZodType<Reply>,
  replyName: string
): Reply {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The SyntaxError quotes `text`, so it is not kept as the cause.
    throw new InvalidReplyError(`${replyName} is not valid JSON`);
  }

  const result = schema.safeParse(json);
  if (!result.success) {
    const invalidPath = result.error.issues[0]?.path.join('.');
    throw new InvalidReplyError(`${replyName} has an invalid value at path="${invalidPath}"`);
  }
  return result.data;
}
