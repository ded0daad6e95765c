import { addDoc, collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import {
  type ChatMessage,
  chatMessageSchema,
  type TypingStatus,
  typingStatusSchema,
} from '~/api/model/chat';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import type { QueryDefinition } from '~/database/query';
import type { Backend } from '~/platform/backend';
import { toAppError } from '~/platform/toAppError';

export const MESSAGE_PAGE_SIZE = 50;

export interface ChatParticipant {
  groupId: string;
  userId: string;
}

/** Newest first. */
export function getMessagesQuery(groupId: string): QueryDefinition<ChatMessage> {
  return {
    collectionPath: getCollectionPath(groupId, 'messages'),
    orderBy: [['sentAt', 'desc']],
    limit: MESSAGE_PAGE_SIZE,
    schema: chatMessageSchema,
  };
}

export function getTypingQuery(groupId: string): QueryDefinition<TypingStatus> {
  return { collectionPath: getCollectionPath(groupId, 'typing'), schema: typingStatusSchema };
}

/**
 * Resolves to the message's id, or to `null` when it was stored but the reply was lost. Stays
 * unsettled while Firestore cannot reach the server, and rejects only if nothing was stored.
 */
export async function addMessage(
  { firestore }: Backend,
  { groupId, userId }: ChatParticipant,
  text: string
): Promise<string | null> {
  const messages = collection(firestore, getCollectionPath(groupId, 'messages'));
  try {
    const { id } = await addDoc(messages, { senderId: userId, text, sentAt: serverTimestamp() });
    return id;
  } catch (error) {
    // After a reconnect the SDK repeats an unacknowledged write, which then finds its own document.
    if (toAppError(error).code === 'already-exists') {
      return null;
    }
    throw error;
  }
}

export function writeTypingStatus(
  { firestore }: Backend,
  { groupId, userId }: ChatParticipant,
  isTyping: boolean
): Promise<void> {
  const reference = doc(firestore, getEntityPath(groupId, 'typing', userId));
  return isTyping ? setDoc(reference, { updatedAt: serverTimestamp() }) : deleteDoc(reference);
}
