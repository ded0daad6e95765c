import { json, Router } from 'express';
import { z } from 'zod';

const messagesSchema = z.array(z.record(z.string(), z.unknown()));

/** Keeps posted messages in memory, and lists those whose `recipientField` equals the query's. */
export function createDeliveryRouter(recipientField: 'to' | 'token'): Router {
  const messages: Record<string, unknown>[] = [];

  return Router()
    .post('/', json({ limit: '10mb' }), (request, response) => {
      messages.push(...messagesSchema.parse(request.body));
      response.sendStatus(204);
    })
    .get('/', (request, response) => {
      const recipient = request.query[recipientField];
      response.json(messages.filter((message) => message[recipientField] === recipient));
    });
}
