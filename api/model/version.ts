import { z } from 'zod';

import { type DocumentKey, documentKeySchema, type GroupDocument } from './document';
import { dateSchema, idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';
import { getDocumentSubcollectionPath } from './paths';
import { templateSchema } from './template';

const documentContentSchema = z.object({
  title: titleSchema,
  body: z.string().max(LIMITS.documentBodyLength),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

/** `groups/{groupId}/documents/{documentId}/versions/{version}`. Immutable. */
export const documentVersionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  version: z.int().min(1),
  title: z.string(),
  body: z.string(),
  /** `null` after the author has deleted their account. */
  authorId: idSchema.nullable(),
  mutationId: idSchema,
  restoredFromVersion: z.int().nullable().default(null),
  createdAt: dateSchema,
});
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

/** The content of a document at one version. Version 0 is the template of a new document. */
export const versionContentSchema = z.object({
  version: z.int().min(0),
  title: z.string(),
  body: z.string(),
});
export type VersionContent = z.infer<typeof versionContentSchema>;

/** Unsaved input, which need not be valid. */
export const documentDraftSchema = z.object({
  base: versionContentSchema,
  title: z.string(),
  body: z.string(),
});
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

const versionWriteSchema = z.object({
  ...documentKeySchema.shape,
  ...documentContentSchema.shape,
  authorId: idSchema,
  savedAt: dateSchema,
});

export const documentCreationSchema = versionWriteSchema.extend({ template: templateSchema });
export type DocumentCreation = z.infer<typeof documentCreationSchema>;

export const versionSaveSchema = versionWriteSchema.extend({
  /** The version that the author edited. */
  base: versionContentSchema,
  restoredFromVersion: z.int().nullable(),
});
export type VersionSave = z.infer<typeof versionSaveSchema>;

export function getVersionPath({ groupId, documentId }: DocumentKey, version: number): string {
  return `${getDocumentSubcollectionPath(groupId, documentId, 'versions')}/${version}`;
}

export function getCurrentContent({ currentVersion, title, body }: GroupDocument): VersionContent {
  return { version: currentVersion, title, body };
}

/**
 * Returns whether the stored fields of a document include `version`. A typed document is created
 * at version 1, but without `summary`, which only the server writes.
 */
export function isVersionCopied(
  { currentVersion = 0, summary }: Partial<GroupDocument>,
  version: number
): boolean {
  return currentVersion > version || (currentVersion === version && summary !== undefined);
}
