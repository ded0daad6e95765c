import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import { type moderateStudyUnitCallable, studyUnitSchema } from '~/api/model/study';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { requireAdmin } from '../common/membership';

/** Deleting a missing unit succeeds; renaming one throws `not-found`. */
export async function moderateStudyUnit(
  { groupId, unitId, change }: RequestOf<typeof moderateStudyUnitCallable>,
  userId: string
): Promise<void> {
  const firestore = getFirestore();
  const unitPath = getEntityPath(groupId, 'studyUnits', unitId);

  await firestore.runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    if (change.action === 'delete') {
      transaction.delete(firestore.doc(unitPath));
    } else {
      await requireEntity(unitPath, studyUnitSchema, transaction);
      transaction.update(firestore.doc(unitPath), { title: change.title });
    }
  });
}
