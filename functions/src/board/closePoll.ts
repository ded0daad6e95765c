import { min } from 'date-fns';
import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import { type closePollCallable, type Poll, pollSchema } from '~/api/model/poll';

import type { RequestOf } from '../common/createCallable';
import { requireEntity } from '../common/entities';
import { requireAdmin } from '../common/membership';

/** Afterwards `closesAt` is the time at which voting ended, so a repeated call changes nothing. */
export async function closePoll(
  { groupId, pollId }: RequestOf<typeof closePollCallable>,
  userId: string
): Promise<void> {
  const firestore = getFirestore();
  const pollPath = getEntityPath(groupId, 'polls', pollId);

  await firestore.runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    const { closesAt } = await requireEntity(pollPath, pollSchema, transaction);
    transaction.update(firestore.doc(pollPath), {
      closed: true,
      closesAt: min([closesAt, new Date()]),
    } satisfies Partial<Poll>);
  });
}
