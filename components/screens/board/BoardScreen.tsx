import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { Chip } from '~/components/ui/Chip';
import { ChipRow } from '~/components/ui/ChipRow';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import type { IconName } from '~/components/ui/Icon';
import { Screen } from '~/components/ui/Screen';
import type { ColorToken } from '~/components/ui/theme/tokens';
import { useBoardFeed } from '~/hooks/useBoardFeed';
import { useMarkBoardRead } from '~/hooks/useMarkRead';
import { FEED_KINDS, type FeedFilter, type FeedKind } from '~/lib/board/feed';
import type { GroupTabProps } from '~/navigation/routes';

import { EmptyFeedView } from './EmptyFeedView';
import { FeedList } from './FeedList';

const FILTERS: FeedFilter[] = ['all', ...FEED_KINDS];

const FILTER_COLORS: Partial<Record<FeedFilter, ColorToken>> = {
  notice: 'category-1',
  idea: 'category-2',
  poll: 'category-4',
};

const KIND_ICONS: Record<FeedKind, IconName> = {
  notice: 'megaphone',
  idea: 'bulb',
  poll: 'stats-chart',
};

export function BoardScreen({ groupId }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const feed = useBoardFeed(groupId, filter);
  useMarkBoardRead(groupId);

  function openForm(kind: FeedKind): void {
    // The filter of another kind would hide the new item.
    if (kind !== filter) {
      setFilter('all');
    }
    if (kind === 'poll') {
      navigation.navigate('NewPoll', { groupId });
    } else {
      navigation.navigate('EditPost', { groupId, kind });
    }
  }

  return (
    <Screen edges={[]}>
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`board.filters.${option}`)}
            dotColor={FILTER_COLORS[option]}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <QueryView result={feed}>
        {(items) =>
          items.length > 0 ? (
            <FeedList key={filter} result={feed} />
          ) : (
            <EmptyFeedView
              filter={filter}
              onChooseKind={() => setIsChoosingKind(true)}
              onCreate={openForm}
              onClearFilter={() => setFilter('all')}
            />
          )
        }
      </QueryView>
      <ActionSheet
        isVisible={isChoosingKind}
        title={t('board.add')}
        actions={FEED_KINDS.map((kind) => ({
          label: t(`board.create.${kind}`),
          description: t(`board.kindHints.${kind}`),
          icon: KIND_ICONS[kind],
          onPress: () => openForm(kind),
        }))}
        onClose={() => setIsChoosingKind(false)}
      />
      {feed.data?.length !== 0 && (
        <FloatingAddButton label={t('board.add')} onPress={() => setIsChoosingKind(true)} />
      )}
    </Screen>
  );
}
