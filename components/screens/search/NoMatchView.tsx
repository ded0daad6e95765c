import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentFilter } from '~/api/model/classification';
import { StateView } from '~/components/ui/StateView';
import { useIsOnline } from '~/hooks/useRuntime';
import { isFilterActive } from '~/lib/documents/isFilterActive';

interface NoMatchViewProps {
  query: string;
  filter: DocumentFilter;
  onClear: () => void;
}

export function NoMatchView({ query, filter, onClear }: NoMatchViewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFiltered = isFilterActive(filter);
  const advice = t(isFiltered ? 'search.noMatch.filtered' : 'search.noMatch.description');

  return (
    <StateView
      illustration="search"
      title={t('search.noMatch.title', { query })}
      description={isOnline ? advice : t('search.results.offline')}
      secondaryAction={{ label: t('search.clear'), onPress: onClear }}
    />
  );
}
