import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { StateView } from '~/components/ui/StateView';
import type { QueryResult } from '~/hooks/useQuery';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';

import { UnavailableView } from './UnavailableView';

interface QueryViewProps<Data> {
  result: Pick<QueryResult<Data | null>, 'data' | 'error'>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or its deleted, failed, offline or loading state. */
export function QueryView<Data>({
  result: { data, error },
  skeleton = <ListSkeleton className="px-4 pt-2" />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { queryCache } = useSession();
  const isOnline = useIsOnline();

  if (data === null) {
    return <UnavailableView />;
  }
  if (data !== undefined) {
    return children(data);
  }
  if (error) {
    return (
      <StateView
        illustration="error"
        title={t('sync.loadFailed')}
        description={t(`errors.${error.code}`)}
        primaryAction={{ label: t('common.retry'), onPress: () => queryCache.retryFailedQueries() }}
      />
    );
  }
  if (!isOnline) {
    return (
      <StateView
        illustration="offline"
        title={t('sync.notCached.title')}
        description={t('sync.notCached.description')}
      />
    );
  }
  return skeleton;
}
