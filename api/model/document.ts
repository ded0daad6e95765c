import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { dateSchema, idSchema } from './fields';
import { templateSchema } from './template';

const speakerSchema = z.object({
  /** Equals `speakerLabel` in the transcript. */
  label: z.string(),
  /** `null` shows as "Speaker n", numbered by the index in `speakers`. */
  name: z.string().nullable(),
  userId: idSchema.nullable(),
  talkTimeMs: z.number(),
});
export type Speaker = z.infer<typeof speakerSchema>;

const referencedSourceSchema = z.object({
  title: z.string(),
  segmentIndex: z.int().nullable(),
  startMs: z.number().nullable(),
});
export type ReferencedSource = z.infer<typeof referencedSourceSchema>;

/** `groups/{groupId}/documents/{id}`. The owner creates it; only the server updates it. */
export const documentSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  ownerId: idSchema,
  projectId: idSchema.nullable(),
  template: templateSchema,
  title: z.string(),
  /** Markdown with a `##` heading for each section, starting with the summary. */
  body: z.string(),
  recordingId: idSchema.nullable(),
  /** 0 for a recorded document whose minutes do not exist yet. */
  currentVersion: z.int().min(0),
  /** The meeting date: `startedAt` for a recorded document, the client's time for a typed one. */
  createdAt: dateSchema,
  updatedAt: dateSchema,

  // Server-only fields, absent when the owner creates the document.
  summary: z.string().default(''),
  keywords: z.array(z.string()).default([]),
  tagIds: z.array(idSchema).default([]),
  speakers: z.array(speakerSchema).default([]),
  referencedSources: z.array(referencedSourceSchema).default([]),
  durationSec: z.int().nullable().default(null),
  /** `null` without a transcript; 0 when no speech was found. */
  segmentCount: z.int().nullable().default(null),
  /** `false` for an imported transcript without times. */
  hasTimestamps: z.boolean().default(true),
  /** Incremented in every transaction that changes a transcript page. */
  transcriptRevision: z.int().default(0),
});
export type GroupDocument = z.infer<typeof documentSchema>;

export const documentKeySchema = z.object({ groupId: idSchema, documentId: idSchema });
export type DocumentKey = z.infer<typeof documentKeySchema>;

export const deleteDocumentCallable = defineCallable(
  'deleteDocument',
  documentKeySchema,
  emptyResponseSchema
);
