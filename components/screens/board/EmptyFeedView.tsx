import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '~/components/ui/StateView';
import type { FeedFilter, FeedKind } from '~/lib/board/feed';

interface EmptyFeedViewProps {
  filter: FeedFilter;
  onChooseKind: () => void;
  onCreate: (kind: FeedKind) => void;
  onClearFilter: () => void;
}

export function EmptyFeedView({
  filter,
  onChooseKind,
  onCreate,
  onClearFilter,
}: EmptyFeedViewProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`board.empty.${filter}`);

  if (filter === 'all') {
    return (
      <StateView
        illustration="board"
        title={title}
        description={t('board.empty.description')}
        primaryAction={{ label: t('board.empty.start'), icon: 'add', onPress: onChooseKind }}
      />
    );
  }
  return (
    <StateView
      illustration="board"
      title={title}
      primaryAction={{
        label: t(`board.create.${filter}`),
        icon: 'add',
        onPress: () => onCreate(filter),
      }}
      secondaryAction={{ label: t('board.empty.showAll'), onPress: onClearFilter }}
    />
  );
}
