import type { Request } from '@playwright/test';
import { z } from 'zod';

const LISTEN_CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';
/** WebChannel posts each `ListenRequest` as JSON in a form field with this suffix. */
const MESSAGE_FIELD_SUFFIX = '__data__';

const structuredQuerySchema = z.object({
  from: z.array(z.object({ collectionId: z.string() })),
  limit: z.int().optional(),
});

const listenRequestSchema = z.object({
  addTarget: z
    .object({
      targetId: z.int(),
      query: z.object({ structuredQuery: structuredQuerySchema }).optional(),
    })
    .optional(),
  removeTarget: z.int().optional(),
});

/** Returns the Firestore `ListenRequest` messages that `request` carries. */
export function parseListenRequests(request: Request): z.infer<typeof listenRequestSchema>[] {
  if (!request.url().includes(LISTEN_CHANNEL_PATH)) {
    return [];
  }
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([fieldName]) => fieldName.endsWith(MESSAGE_FIELD_SUFFIX))
    .map(([, json]) => listenRequestSchema.parse(JSON.parse(json)));
}
