import type { DocumentKey, GroupDocument } from '~/api/model/document';
import { getEntityPath } from '~/api/model/paths';
import { type DocumentContent, getVersionPath } from '~/api/model/version';
import { extractSummary } from '~/lib/editor/content';

export interface VersionDefinition extends DocumentContent {
  authorId: string;
  createdAt: Date;
  restoredFromVersion?: number;
}

/** Returns a typed document and its `versions`, oldest first, by Firestore path. */
export function createTypedDocumentData(
  documentKey: DocumentKey,
  versions: [VersionDefinition, ...VersionDefinition[]],
  documentFields: Partial<GroupDocument> = {}
): Record<string, object> {
  const { groupId, documentId } = documentKey;
  const [firstVersion] = versions;
  const { title, body, createdAt: updatedAt } = versions.at(-1) ?? firstVersion;
  const fieldsByPath: Record<string, object> = {
    [getEntityPath(groupId, 'documents', documentId)]: {
      groupId,
      ownerId: firstVersion.authorId,
      projectId: null,
      template: 'minutes',
      title,
      body,
      summary: extractSummary(body),
      recordingId: null,
      currentVersion: versions.length,
      createdAt: firstVersion.createdAt,
      updatedAt,
      ...documentFields,
    },
  };
  for (const [index, fields] of versions.entries()) {
    const version = index + 1;
    fieldsByPath[getVersionPath(documentKey, version)] = {
      documentId,
      version,
      mutationId: `mutation-${version}`,
      restoredFromVersion: null,
      ...fields,
    };
  }
  return fieldsByPath;
}
