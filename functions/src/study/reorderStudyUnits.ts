import { getFirestore } from 'firebase-admin/firestore';

import { getCollectionPath } from '~/api/model/paths';
import { type reorderStudyUnitsCallable, studyUnitSchema } from '~/api/model/study';
import { getOrderChanges, sortUnitsByIds } from '~/lib/study/unitOrder';

import type { RequestOf } from '../common/createCallable';
import { listEntities } from '../common/entities';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';

export async function reorderStudyUnits(
  { groupId, unitIds }: RequestOf<typeof reorderStudyUnitsCallable>,
  userId: string
): Promise<void> {
  await enforceRateLimit('reorderStudyUnits', userId);
  const firestore = getFirestore();
  const unitCollection = firestore.collection(getCollectionPath(groupId, 'studyUnits'));

  await firestore.runTransaction(async (transaction) => {
    await requireMember(groupId, userId, transaction);
    const units = await listEntities(unitCollection.orderBy('order'), studyUnitSchema, transaction);
    for (const { id, order } of getOrderChanges(sortUnitsByIds(units, unitIds))) {
      transaction.update(unitCollection.doc(id), { order });
    }
  });
}
