import { type DocumentKey, documentSchema } from '~/api/model/document';
import { getDocumentSubcollectionPath } from '~/api/model/paths';
import {
  type DocumentCreation,
  documentCreationSchema,
  type DocumentVersion,
  documentVersionSchema,
  getVersionPath,
  type VersionSave,
  versionSaveSchema,
} from '~/api/model/version';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';
import { extractSummary, formatPlainContent } from '~/lib/editor/content';

import {
  createDocument,
  getDocumentPath,
  getTypedDocumentFields,
  saveVersion,
  watchVersionCopy,
} from './versionWrites';

// Every mounted query asks for the local changes, so each queued body is parsed only once.
const summaryByPayload = new WeakMap<object, string>();

function getSummary(payload: { body: string }): string {
  const summary = summaryByPayload.get(payload) ?? extractSummary(payload.body);
  summaryByPayload.set(payload, summary);
  return summary;
}

/** Newest version first. */
export function getVersionsQuery({
  groupId,
  documentId,
}: DocumentKey): QueryDefinition<DocumentVersion> {
  return {
    collectionPath: getDocumentSubcollectionPath(groupId, documentId, 'versions'),
    orderBy: [['version', 'desc']],
    schema: documentVersionSchema,
  };
}

export function getVersionQuery(
  documentKey: DocumentKey,
  version: number
): QueryDefinition<DocumentVersion> {
  return { documentPath: getVersionPath(documentKey, version), schema: documentVersionSchema };
}

export const createDocumentMutation = defineMutation<DocumentCreation>({
  name: 'createDocument',
  payloadSchema: documentCreationSchema,
  getOrderingKey: getDocumentPath,
  getLocalChanges(creation) {
    const entity = documentSchema.parse({
      ...getTypedDocumentFields(creation),
      id: creation.documentId,
      summary: getSummary(creation),
      updatedAt: creation.savedAt,
    });
    return [{ kind: 'set', path: getDocumentPath(creation), entity }];
  },
  getUserText: formatPlainContent,
  sendMutation: createDocument,
  watchCompletion: (backend, creation, onComplete) =>
    watchVersionCopy(backend, creation, 1, onComplete),
});

export const saveVersionMutation = defineMutation<VersionSave>({
  name: 'saveVersion',
  payloadSchema: versionSaveSchema,
  getOrderingKey: getDocumentPath,
  getLocalChanges(save) {
    const fields = {
      title: save.title,
      body: save.body,
      summary: getSummary(save),
      currentVersion: save.base.version + 1,
      updatedAt: save.savedAt,
    };
    return [{ kind: 'update', path: getDocumentPath(save), fields }];
  },
  getUserText: formatPlainContent,
  sendMutation: saveVersion,
  watchCompletion: (backend, save, onComplete) =>
    watchVersionCopy(backend, save, save.base.version + 1, onComplete),
});

export const VERSION_MUTATIONS: MutationDefinition[] = [
  createDocumentMutation,
  saveVersionMutation,
];
