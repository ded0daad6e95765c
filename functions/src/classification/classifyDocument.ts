import { difference, union } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import {
  type classifyDocumentCallable,
  projectSchema,
  tagSchema,
} from '~/api/model/classification';
import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import { getEntityPath } from '~/api/model/paths';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { getDocumentReference, requireDocument } from '../common/recordingEntities';

export async function classifyDocument(
  { groupId, documentId, change }: RequestOf<typeof classifyDocumentCallable>,
  userId: string
): Promise<void> {
  await enforceRateLimit('classifyDocument', userId);
  const documentReference = getDocumentReference(groupId, documentId);

  await getFirestore().runTransaction(async (transaction) => {
    await requireMember(groupId, userId, transaction);
    const document = await requireDocument(groupId, documentId, transaction);

    if (change.action === 'setProject') {
      const { projectId } = change;
      if (projectId !== null) {
        const projectPath = getEntityPath(groupId, 'projects', projectId);
        await requireEntity(projectPath, projectSchema, transaction);
      }
      transaction.update(documentReference, { projectId });
      return;
    }

    const tagIds = union(difference(document.tagIds, change.removedTagIds), change.addedTagIds);
    if (tagIds.length > LIMITS.documentTagCount) {
      throw new AppError(
        'limit-exceeded',
        `tagCount=${tagIds.length} exceeds ${LIMITS.documentTagCount}`
      );
    }
    await Promise.all(
      change.addedTagIds.map((tagId) =>
        requireEntity(getEntityPath(groupId, 'tags', tagId), tagSchema, transaction)
      )
    );
    transaction.update(documentReference, { tagIds });
  });
}
