import { z } from 'zod';

import { defineCallable } from './callable';
import { documentFilterSchema } from './classification';
import { createTextSchema, dateSchema, idSchema } from './fields';
import { LIMITS } from './limits';
import { templateSchema } from './template';

export const searchQuerySchema = createTextSchema(LIMITS.searchQueryLength);

const searchRequestSchema = z.object({
  groupId: idSchema,
  query: searchQuerySchema,
  filter: documentFilterSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** One line of a document's searchable plain text. */
const searchLineSchema = z.object({
  source: z.enum(['heading', 'body', 'keyword', 'transcript', 'translation']),
  text: z.string(),
  /** Set for a transcript line and its translation. */
  segmentIndex: z.int().nullable(),
  startMs: z.number().nullable(),
});
export type SearchLine = z.infer<typeof searchLineSchema>;

const searchResultSchema = z.object({
  documentId: idSchema,
  title: z.string(),
  template: templateSchema,
  createdAt: dateSchema,
  /** An excerpt of the best line; `null` when the title matches and the body is empty. */
  snippet: searchLineSchema.nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const cursorSchema = z.string().regex(/^\d+-[\w-]{1,128}$/);

/** Newest first. A page can be short or empty and still have a `nextCursor`. */
const searchPageSchema = z.object({
  results: z.array(searchResultSchema),
  nextCursor: cursorSchema.nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchDocumentsCallable = defineCallable(
  'searchDocuments',
  searchRequestSchema.extend({ cursor: cursorSchema.nullable() }),
  searchPageSchema
);
