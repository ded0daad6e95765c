import { type ReactElement, type RefObject, useMemo, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import type { MemberLabel } from '~/components/shared/useMemberLookup';
import { useMotionDurationMs } from '~/components/ui/theme/useMotionDurationMs';
import type { ChatHistory } from '~/hooks/useChatMessages';
import { useSession } from '~/hooks/useSession';
import { type ChatRow, createChatRows, selectUnreadMessages } from '~/lib/chat/chatRows';

import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { usePrefetchOlderMessages } from './usePrefetchOlderMessages';
import { useScrollToUnreadMarker } from './useScrollToUnreadMarker';

/** Within this distance of the newest message, the list follows new messages. */
const FOLLOW_THRESHOLD_POINTS = 100;
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_THRESHOLD_POINTS,
};

interface MessageListProps {
  listRef: RefObject<FlatList<ChatRow> | null>;
  getMember: (userId: string | null) => MemberLabel;
  history: ChatHistory;
  firstUnreadId: string | undefined;
  /** Drawn below the newest message. */
  footer: ReactElement;
}

/**
 * An inverted list, which FlashList 2.0 does not offer: offset 0 is the newest message, so neither
 * the keyboard nor an older page changes the scroll position.
 */
export function MessageList({
  listRef,
  getMember,
  history,
  firstUnreadId,
  footer,
}: MessageListProps): ReactElement {
  const { userId } = useSession();
  const isAnimated = useMotionDurationMs() > 0;
  const { data: messages = [] } = history;
  const rows = useMemo(() => createChatRows(messages, firstUnreadId), [messages, firstUnreadId]);
  const markerIndex = useMemo(() => rows.findIndex((row) => row.hasUnreadMarker), [rows]);
  const { handleScrollFailure, cancelMarkerScroll } = useScrollToUnreadMarker(
    listRef,
    firstUnreadId,
    markerIndex
  );
  const viewabilityProps = usePrefetchOlderMessages(history, markerIndex);
  // The newest message's time when the user scrolled away from it; `undefined` while following.
  const [followedUntil, setFollowedUntil] = useState<Date>();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_THRESHOLD_POINTS;
    setFollowedUntil(isFollowing ? undefined : (followedUntil ?? messages[0]?.sentAt));
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            {...getMember(item.message.senderId)}
            isOwn={item.message.senderId === userId}
          />
        )}
        ListHeaderComponent={footer}
        ListFooterComponent={<OlderMessagesStatus history={history} />}
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onScrollToIndexFailed={handleScrollFailure}
        {...viewabilityProps}
      />
      {followedUntil && (
        <JumpToLatestButton
          newMessageCount={selectUnreadMessages(messages, userId, followedUntil).length}
          onPress={() => {
            cancelMarkerScroll();
            listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated });
          }}
        />
      )}
    </View>
  );
}
