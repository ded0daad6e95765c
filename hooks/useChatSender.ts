import { useMemo } from 'react';

import { ChatSender } from '~/stores/ChatSender';
import type { Session } from '~/stores/openSession';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

const sendersBySession = new WeakMap<Session, Map<string, ChatSender>>();

function getChatSender(
  session: Session,
  groupId: string,
  reportError: (error: unknown) => void
): ChatSender {
  const sendersByGroupId = sendersBySession.get(session) ?? new Map<string, ChatSender>();
  sendersBySession.set(session, sendersByGroupId);

  let sender = sendersByGroupId.get(groupId);
  if (!sender) {
    const { userId, backend, storage } = session;
    sender = new ChatSender({ groupId, userId, backend, storage, reportError });
    sender.restoreDraft().catch(reportError);
    sendersByGroupId.set(groupId, sender);
  }
  return sender;
}

/** Returns the same sender for the whole session, so a message outlives a switch of group. */
export function useChatSender(groupId: string): ChatSender {
  const session = useSession();
  const { reportError } = useServices();
  return useMemo(
    () => getChatSender(session, groupId, reportError),
    [session, groupId, reportError]
  );
}
