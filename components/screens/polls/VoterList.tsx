import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll } from '~/api/model/poll';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { ListCard } from '~/components/ui/ListCard';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useVotes } from '~/hooks/usePolls';
import { tallyVotes } from '~/lib/board/polls';

/** The members who chose each option. */
export function VoterList({ poll }: { poll: Poll }): ReactElement | null {
  const { t } = useTranslation();
  const getMemberLabel = useMemberLookup(poll.groupId);
  const { data: votes = [] } = useVotes(poll);
  const results = tallyVotes(poll.options, votes).filter(({ voterIds }) => voterIds.length > 0);

  if (results.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('board.poll.voters')} />
      <ListCard>
        {results.map(({ label, voterIds }) => (
          <View key={label} testID="option-voters" className="gap-2 py-3.5">
            <AppText weight="semibold">{label}</AppText>
            <View className="flex-row flex-wrap gap-x-4 gap-y-2">
              {voterIds.map(getMemberLabel).map((voter, index) => (
                <View key={index} className="max-w-full flex-row items-center gap-1.5">
                  <Avatar {...voter} size={24} />
                  <AppText variant="caption" className="shrink">
                    {voter.name}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}
