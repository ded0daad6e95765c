import { subMinutes } from 'date-fns';
import { chunk, range } from 'es-toolkit';

import { getCollectionPath } from '~/api/model/paths';

import { adminFirestore } from './admin';

const BATCH_SIZE = 500;

/** Writes "Message 1" to "Message <messageCount>", a minute apart and ending an hour ago. */
export async function writeMessages(groupId: string, senderId: string, messageCount: number) {
  const messages = adminFirestore.collection(getCollectionPath(groupId, 'messages'));
  const newestAt = subMinutes(new Date(), 60);
  for (const messageNumbers of chunk(range(1, messageCount + 1), BATCH_SIZE)) {
    const batch = adminFirestore.batch();
    for (const messageNumber of messageNumbers) {
      const sentAt = subMinutes(newestAt, messageCount - messageNumber);
      batch.set(messages.doc(), { senderId, text: `Message ${messageNumber}`, sentAt });
    }
    await batch.commit();
  }
}
