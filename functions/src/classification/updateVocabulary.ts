import { difference, unionBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { groupSchema } from '~/api/model/group';
import { LIMITS } from '~/api/model/limits';
import { getGroupPath } from '~/api/model/paths';

import { requireEntity } from '../common/entities';
import { requireAdmin } from '../common/membership';
import { normalizeLabel } from './normalizeLabel';

export async function updateVocabulary(
  groupId: string,
  { addedTerms, removedTerms }: { addedTerms: string[]; removedTerms: string[] },
  userId: string
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    const group = await requireEntity(getGroupPath(groupId), groupSchema, transaction);
    const keptTerms = difference(group.customVocabulary, removedTerms);
    const customVocabulary = unionBy(keptTerms, addedTerms, normalizeLabel);
    if (customVocabulary.length > LIMITS.vocabularyTermCount) {
      throw new AppError(
        'limit-exceeded',
        `termCount=${customVocabulary.length} exceeds ${LIMITS.vocabularyTermCount}`
      );
    }
    transaction.update(getFirestore().doc(getGroupPath(groupId)), { customVocabulary });
  });
}
