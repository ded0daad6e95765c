import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import type { OptionResult } from '~/lib/board/polls';

/** The winner or the tie of a closed poll. */
export function PollOutcome({ results }: { results: OptionResult[] }): ReactElement {
  const { t } = useTranslation();
  const labels = results.filter(({ isLeading }) => isLeading).map(({ label }) => label);

  if (labels.length === 0) {
    return <AppText color="muted">{t('board.poll.noVotes')}</AppText>;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="trophy" size={16} color="accent-text" />
      <AppText weight="semibold" color="accent-text" className="shrink">
        {t(labels.length > 1 ? 'board.poll.tie' : 'board.poll.winner', {
          options: labels.join(', '),
        })}
      </AppText>
    </View>
  );
}
