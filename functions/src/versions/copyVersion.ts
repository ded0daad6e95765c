import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { DocumentKey } from '~/api/model/document';
import { documentVersionSchema, getVersionPath, isVersionCopied } from '~/api/model/version';
import { extractSummary } from '~/lib/editor/content';

import { findEntity } from '../common/entities';
import { getDocumentReference } from '../common/recordingEntities';

/** Copies `version` to its document. A repeated, late or post-deletion call changes nothing. */
export async function copyVersion(documentKey: DocumentKey, version: number): Promise<void> {
  const reference = getDocumentReference(documentKey.groupId, documentKey.documentId);
  const versionPath = getVersionPath(documentKey, version);

  await getFirestore().runTransaction(async (transaction) => {
    const documentFields = (await transaction.get(reference)).data();
    if (!documentFields || isVersionCopied(documentFields, version)) {
      return;
    }
    const content = await findEntity(versionPath, documentVersionSchema, transaction);
    if (content) {
      transaction.update(reference, {
        title: content.title,
        body: content.body,
        summary: extractSummary(content.body),
        currentVersion: version,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
