import { type DocumentKey, documentKeySchema } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { getCollectionPath, getEntityPath, getGroupPath } from '~/api/model/paths';
import type { Template } from '~/api/model/template';
import { documentDraftSchema } from '~/api/model/version';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { defineMutation } from '~/database/mutation';
import { findGroupId } from '~/database/query';
import { formatPlainContent } from '~/lib/editor/content';

const KEY_PREFIX = 'documentDrafts/';

export function getDocumentDraftKey({ groupId, documentId }: DocumentKey): string {
  return KEY_PREFIX + getEntityPath(groupId, 'documents', documentId);
}

/** Returns the documents that have a draft under `getDocumentDraftKey`. */
export function listDraftedDocuments(storage: EncryptedStorage): DocumentKey[] {
  return storage.listKeys(KEY_PREFIX).flatMap((key) => {
    const [, groupId, documentId] = /\/groups\/([^/]+)\/documents\/([^/]+)$/.exec(key) ?? [];
    return groupId && documentId ? [{ groupId, documentId }] : [];
  });
}

export function getTemplateDraftKey(groupId: string, template: Template): string {
  return `${KEY_PREFIX}${getGroupPath(groupId)}/templates/${template}`;
}

export function countDrafts(storage: EncryptedStorage): number {
  return storage.listKeys(KEY_PREFIX).length;
}

export function getChatDraftKey(groupId: string): string {
  return KEY_PREFIX + getCollectionPath(groupId, 'messages');
}

/** Removes the drafts of every group that is not in `groupIds`, since a draft copies a document. */
export function retainGroupDrafts(storage: EncryptedStorage, groupIds: string[]): Promise<void> {
  const obsoleteKeys = storage.listKeys(KEY_PREFIX).filter((key) => {
    const groupId = findGroupId(key.slice(KEY_PREFIX.length));
    return groupId !== undefined && !groupIds.includes(groupId);
  });
  return storage.removeValues(obsoleteKeys);
}

/**
 * Is always refused, as a save to a deleted document is, which lists its text under "Unsaved
 * changes". Unlike a save, it accepts an invalid title or body.
 */
export const deletedDocumentDraftMutation = defineMutation({
  name: 'deletedDocumentDraft',
  payloadSchema: documentKeySchema.extend(documentDraftSchema.omit({ base: true }).shape),
  getOrderingKey: (draft) => getDocumentDraftKey(draft),
  getLocalChanges: () => [],
  getUserText: (draft) => formatPlainContent(draft),
  sendMutation: (_backend, { documentId }) =>
    Promise.reject(new AppError('not-found', `documentId=${documentId} does not exist`)),
});
