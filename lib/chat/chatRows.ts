import { isSameDay, isSameMinute } from 'date-fns';

import type { ChatMessage } from '~/api/model/chat';

export interface ChatRow {
  message: ChatMessage;
  startsDay: boolean;
  hasUnreadMarker: boolean;
  /** A cluster is one sender's consecutive messages within one minute. */
  startsCluster: boolean;
  endsCluster: boolean;
}

/** The messages after `readAt`, up to and including `openedAt`, were unread on opening the chat. */
export interface UnreadInterval {
  readAt: Date;
  openedAt: Date;
}

/** Returns the other members' messages after `readAt`. */
export function selectUnreadMessages(
  messages: ChatMessage[],
  userId: string,
  readAt: Date
): ChatMessage[] {
  return messages.filter(({ senderId, sentAt }) => senderId !== userId && sentAt > readAt);
}

/** `messages` is newest first. Finds nothing while an older page can hold an unread message. */
export function findFirstUnreadId(
  { messages, hasMore }: { messages: ChatMessage[]; hasMore: boolean },
  userId: string,
  { readAt, openedAt }: UnreadInterval
): string | undefined {
  if (hasMore && messages.every(({ sentAt }) => sentAt > readAt)) {
    return undefined;
  }
  const firstUnread = selectUnreadMessages(messages, userId, readAt).at(-1);
  return firstUnread && firstUnread.sentAt <= openedAt ? firstUnread.id : undefined;
}

/** `messages` and the result are newest first. */
export function createChatRows(messages: ChatMessage[], firstUnreadId?: string): ChatRow[] {
  function isSameCluster(older?: ChatMessage, newer?: ChatMessage): boolean {
    return (
      older !== undefined &&
      newer !== undefined &&
      older.senderId === newer.senderId &&
      isSameMinute(older.sentAt, newer.sentAt) &&
      newer.id !== firstUnreadId
    );
  }

  return messages.map((message, index) => {
    const older = messages[index + 1];
    return {
      message,
      startsDay: older === undefined || !isSameDay(older.sentAt, message.sentAt),
      hasUnreadMarker: message.id === firstUnreadId,
      startsCluster: !isSameCluster(older, message),
      endsCluster: !isSameCluster(message, messages[index - 1]),
    };
  });
}
