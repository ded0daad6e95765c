import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MemberLabel } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import type { ChatRow } from '~/lib/chat/chatRows';

import { MessageBubble } from './MessageBubble';
import { UnreadMarker } from './UnreadMarker';

interface MessageRowProps extends ChatRow, MemberLabel {
  isOwn: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  startsDay,
  hasUnreadMarker,
  startsCluster,
  endsCluster,
  name,
  color,
  isOwn,
}: MessageRowProps): ReactElement {
  const formatDate = useDateFormatter();
  const time = formatDate(message.sentAt, 'time');

  return (
    <View className="px-4">
      {startsDay && (
        <AppText role="heading" variant="caption" color="muted" className="pt-5 text-center">
          {formatDate(message.sentAt, 'longDate')}
        </AppText>
      )}
      {hasUnreadMarker && <UnreadMarker />}
      <View className={startsCluster ? 'flex-row pt-3' : 'flex-row pt-1'}>
        {!isOwn && (
          <View className="w-10">{startsCluster && <Avatar name={name} color={color} />}</View>
        )}
        <View className="flex-1 gap-0.5">
          {!isOwn && startsCluster && (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {name}
            </AppText>
          )}
          <MessageBubble
            text={message.text}
            isOwn={isOwn}
            caption={endsCluster ? time : undefined}
            accessibilityHint={`${name}, ${time}`}
          />
        </View>
      </View>
    </View>
  );
});
