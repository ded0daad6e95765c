import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll } from '~/api/model/poll';
import { Byline } from '~/components/shared/Byline';
import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useIsAdmin } from '~/hooks/useGroups';
import { useIsPollClosed, usePoll } from '~/hooks/usePolls';
import { useSession } from '~/hooks/useSession';
import type { ScreenProps } from '~/navigation/routes';

import { ClosePollButton } from './ClosePollButton';
import { DeletePollButton } from './DeletePollButton';
import { PollOptions } from './PollOptions';
import { PollSummary } from './PollSummary';
import { VoterList } from './VoterList';

function PollDetails({ poll, isPending }: { poll: Poll; isPending: boolean }): ReactElement {
  const { groupId } = poll;
  const isAdmin = useIsAdmin(groupId);
  const isClosed = useIsPollClosed(poll);

  return (
    <ScreenScrollView>
      <Card className="gap-3">
        <Byline groupId={groupId} authorId={poll.createdBy} createdAt={poll.createdAt} />
        <View className="gap-1">
          <AppText role="heading" variant="title">
            {poll.question}
          </AppText>
          <PollSummary poll={poll} isClosed={isClosed} isPending={isPending} />
        </View>
        <PollOptions poll={poll} isClosed={isClosed} isPending={isPending} />
      </Card>
      {isAdmin && !isClosed && !isPending && <ClosePollButton groupId={groupId} pollId={poll.id} />}
      <VoterList poll={poll} />
    </ScreenScrollView>
  );
}

export function PollDetailScreen({ route }: ScreenProps<'PollDetail'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const result = usePoll(route.params);

  return (
    <Screen>
      <StackHeader
        title={t('board.kinds.poll')}
        right={result.data?.createdBy === userId && <DeletePollButton poll={result.data} />}
      />
      <QueryView result={result}>
        {(poll) => (
          <PollDetails key={poll.id} poll={poll} isPending={result.pendingIds.has(poll.id)} />
        )}
      </QueryView>
    </Screen>
  );
}
