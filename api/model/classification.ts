import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { documentKeySchema } from './document';
import { createTextSchema, dateSchema, idSchema } from './fields';
import { LIMITS } from './limits';

/** `groups/{groupId}/projects/{id}`. Server-written. */
export const projectSchema = z.object({ id: idSchema, groupId: idSchema, name: z.string() });
export type Project = z.infer<typeof projectSchema>;

/** `groups/{groupId}/tags/{id}`. Server-written. */
export const tagSchema = z.object({ id: idSchema, groupId: idSchema, label: z.string() });
export type Tag = z.infer<typeof tagSchema>;

/** The filter chips of the document list and of search. A `null` field matches every document. */
export const documentFilterSchema = z.object({
  projectId: idSchema.nullable(),
  tagId: idSchema.nullable(),
  /** Bounds on `createdAt`: `startAt` is inclusive and `endAt` is exclusive. */
  dateRange: z.object({ startAt: dateSchema, endAt: dateSchema }).nullable(),
});
export type DocumentFilter = z.infer<typeof documentFilterSchema>;

/** A category is a project or a tag. */
const categoryKindSchema = z.enum(['project', 'tag']);
export type CategoryKind = z.infer<typeof categoryKindSchema>;

/** Pasted text can hold line breaks or decomposed Hangul. */
function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export const CATEGORY_NAME_SCHEMAS = {
  project: z.string().overwrite(normalizeName).pipe(createTextSchema(LIMITS.projectNameLength)),
  // The app draws the leading `#`, so it is not stored.
  tag: z
    .string()
    .overwrite((label) => normalizeName(label).replace(/^#+/, ''))
    .pipe(createTextSchema(LIMITS.tagLabelLength)),
};

/** The transcriber receives the terms as one comma-separated list. */
const vocabularyTermSchema = createTextSchema(LIMITS.vocabularyTermLength).regex(/^[^,\r\n]+$/);

export function splitTerms(text: string): string[] {
  return text
    .split(/[,，、\n]/)
    .map(normalizeName)
    .filter((term) => term !== '');
}

/** The text that `splitTerms` turns into valid terms. */
export const termListSchema = z
  .string()
  .refine((text) => splitTerms(text).length > 0, { params: { messageKey: 'validation.required' } })
  .refine((text) => z.array(vocabularyTermSchema).safeParse(splitTerms(text)).success, {
    params: { messageKey: 'classification.vocabulary.termTooLong' },
  });

const saveCategorySchema = z.object({ action: z.literal('save'), id: idSchema });
const termsSchema = z.array(vocabularyTermSchema).max(LIMITS.vocabularyTermCount);

/** The client generates the `id` of a new category, so every change is idempotent. */
const classificationChangeSchema = z.discriminatedUnion('action', [
  z.discriminatedUnion('kind', [
    saveCategorySchema.extend({ kind: z.literal('project'), name: CATEGORY_NAME_SCHEMAS.project }),
    saveCategorySchema.extend({ kind: z.literal('tag'), name: CATEGORY_NAME_SCHEMAS.tag }),
  ]),
  z.object({ action: z.literal('delete'), kind: categoryKindSchema, id: idSchema }),
  z.object({
    action: z.literal('updateVocabulary'),
    addedTerms: termsSchema,
    removedTerms: termsSchema,
  }),
]);
export type ClassificationChange = z.infer<typeof classificationChangeSchema>;

/** Changes the group's projects, tags or vocabulary. Only admins can call it. */
export const updateClassificationCallable = defineCallable(
  'updateClassification',
  z.object({ groupId: idSchema, change: classificationChangeSchema }),
  emptyResponseSchema
);

const tagIdsSchema = z.array(idSchema).max(LIMITS.documentTagCount);

/** Tags are sent as a difference, so two members' concurrent changes are both kept. */
const documentChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('setProject'), projectId: idSchema.nullable() }),
  z.object({
    action: z.literal('updateTags'),
    addedTagIds: tagIdsSchema,
    removedTagIds: tagIdsSchema,
  }),
]);

/** Changes a document's project or tags. Any member can call it. */
export const classifyDocumentCallable = defineCallable(
  'classifyDocument',
  documentKeySchema.extend({ change: documentChangeSchema }),
  emptyResponseSchema
);
