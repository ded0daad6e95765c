import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Poll } from '~/api/model/poll';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { PressableBox } from '~/components/ui/PressableBox';
import { useIsPollClosed } from '~/hooks/usePolls';

import { PollOptions } from './PollOptions';
import { PollSummary } from './PollSummary';

interface PollCardProps {
  poll: Poll;
  isPending: boolean;
}

export const PollCard = memo(function PollCard({ poll, isPending }: PollCardProps): ReactElement {
  const { groupId, id: pollId } = poll;
  const navigation = useNavigation();
  const isClosed = useIsPollClosed(poll);

  return (
    <Card testID="poll-card" className="mb-3 gap-2.5">
      <PressableBox
        className="flex-row items-center gap-2"
        onPress={() => navigation.navigate('PollDetail', { groupId, pollId })}>
        <View className="flex-1 gap-1">
          <PollSummary poll={poll} isClosed={isClosed} isPending={isPending} />
          <AppText variant="rowTitle" weight="semibold">
            {poll.question}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </PressableBox>
      {/* FlashList reuses the card for other polls, which must not inherit a pending vote. */}
      <PollOptions key={pollId} poll={poll} isClosed={isClosed} isPending={isPending} />
    </Card>
  );
});
