import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { Screen } from '~/components/ui/Screen';
import { StateView } from '~/components/ui/StateView';
import { useChatHistory, useFirstUnreadId, useOutgoingMessages } from '~/hooks/useChatMessages';
import { useMarkRead } from '~/hooks/useMarkRead';
import { useTypingUserIds } from '~/hooks/useTyping';
import type { ChatRow } from '~/lib/chat/chatRows';
import type { GroupTabProps } from '~/navigation/routes';

import { ChatComposer } from './ChatComposer';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { TypingIndicator } from './TypingIndicator';

export function ChatScreen({ groupId }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const getMemberLabel = useMemberLookup(groupId);
  const history = useChatHistory(groupId);
  const outgoingMessages = useOutgoingMessages(groupId, history);
  const firstUnreadId = useFirstUnreadId(groupId, history);
  const newestMessageAt = history.data?.[0]?.sentAt;
  const typingUserIds = useTypingUserIds(groupId, newestMessageAt);
  useMarkRead(groupId, 'chatReadAt', newestMessageAt);

  const hasMessages = newestMessageAt !== undefined || outgoingMessages.length > 0;
  const footer = (
    <View>
      {outgoingMessages.map((message) => (
        <OutgoingMessageRow key={message.localId} groupId={groupId} message={message} />
      ))}
      <TypingIndicator getMember={getMemberLabel} userIds={typingUserIds} />
    </View>
  );

  return (
    <Screen edges={[]}>
      {hasMessages ? (
        <MessageList
          listRef={listRef}
          getMember={getMemberLabel}
          history={history}
          firstUnreadId={firstUnreadId}
          footer={footer}
        />
      ) : (
        <QueryView result={history} skeleton={<ChatSkeleton />}>
          {() => (
            <>
              <StateView
                illustration="chat"
                title={t('chat.empty.title')}
                description={t('chat.empty.description')}
              />
              {footer}
            </>
          )}
        </QueryView>
      )}
      <ChatComposer
        groupId={groupId}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    </Screen>
  );
}
