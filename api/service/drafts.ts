import type { DocumentKey } from '~/api/model/document';
import { getCollectionPath, getEntityPath, getGroupPath } from '~/api/model/paths';
import type { Template } from '~/api/model/template';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { findGroupId } from '~/database/query';

const KEY_PREFIX = 'documentDrafts/';

export function getDocumentDraftKey({ groupId, documentId }: DocumentKey): string {
  return KEY_PREFIX + getEntityPath(groupId, 'documents', documentId);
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
