import { max } from 'date-fns';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ChatMessage } from '~/api/model/chat';
import { getMessagesQuery, MESSAGE_PAGE_SIZE } from '~/api/service/chat';
import { appendCachedHistory } from '~/lib/chat/appendCachedHistory';
import { findFirstUnreadId, type UnreadInterval } from '~/lib/chat/chatRows';
import type { OutgoingMessage } from '~/stores/ChatSender';

import { useChatSender } from './useChatSender';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useNow } from './useNow';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useReadAt } from './useReadState';
import { useSession } from './useSession';

export type ChatHistory = PagedQueryResult<ChatMessage>;

/** `data` holds the messages that the server has confirmed, newest first. */
export function useChatHistory(groupId: string): ChatHistory {
  // The first page stays subscribed while older pages are open: the next launch reads it from
  // storage, and the unread badge would otherwise download it again for each new message.
  useQuery(getMessagesQuery(groupId));
  const result = usePagedQuery(getMessagesQuery(groupId), MESSAGE_PAGE_SIZE);
  const { data, isSynced, pendingIds } = result;
  const [previousMessages, setPreviousMessages] = useState<ChatMessage[]>();

  const messages = useMemo(() => {
    // A larger page from storage can predate the messages that are on screen.
    if (previousMessages && !isSynced) {
      return appendCachedHistory(previousMessages, data ?? []);
    }
    return data?.filter(({ id }) => !pendingIds.has(id));
  }, [previousMessages, data, isSynced, pendingIds]);

  return {
    ...result,
    data: messages,
    loadMore() {
      if (result.hasMore) {
        setPreviousMessages(messages);
        result.loadMore();
      }
    },
  };
}

/** Returns the user's messages that `history` does not contain yet, oldest first. */
export function useOutgoingMessages(
  groupId: string,
  { data: messages = [], pendingIds }: ChatHistory
): OutgoingMessage[] {
  const sender = useChatSender(groupId);
  const outgoingMessages = useStore(sender.store, (state) => state.outgoingMessages);

  useEffect(() => sender.removeConfirmedMessages(pendingIds), [sender, pendingIds]);

  return outgoingMessages.filter(
    ({ delivery }) =>
      delivery.status !== 'sent' || !messages.some(({ id }) => id === delivery.messageId)
  );
}

/** Returns the first message that was unread when the screen last became visible. */
export function useFirstUnreadId(
  groupId: string,
  { data: messages, hasMore }: ChatHistory
): string | undefined {
  const { userId } = useSession();
  const now = useNow();
  const readAt = useReadAt(groupId, 'chatReadAt');
  const isOpen = useIsScreenVisible() && readAt !== undefined && messages !== undefined;
  const [wasOpen, setWasOpen] = useState(false);
  const [unreadInterval, setUnreadInterval] = useState<UnreadInterval>();

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setUnreadInterval(
      isOpen ? { readAt, openedAt: max([now, messages[0]?.sentAt ?? 0]) } : undefined
    );
  }
  if (!messages || !unreadInterval) {
    return undefined;
  }
  return findFirstUnreadId({ messages, hasMore }, userId, unreadInterval);
}
