import type { ReactElement } from 'react';

import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';
import { useIsOnline } from '~/hooks/useRuntime';

import { QueryErrorNotice } from './QueryErrorNotice';

interface NextPageStatusProps {
  result: Pick<PagedQueryResult<unknown>, 'hasMore' | 'error'>;
  offlineMessage: string;
}

/** The footer of a paged list: the next page's failed, offline or loading state. */
export function NextPageStatus({
  result: { hasMore, error },
  offlineMessage,
}: NextPageStatusProps): ReactElement | null {
  const isOnline = useIsOnline();

  if (error) {
    return <QueryErrorNotice error={error} />;
  }
  if (!hasMore) {
    return null;
  }
  return isOnline ? (
    <ListSkeleton rowCount={1} />
  ) : (
    <InlineNotice tone="info" message={offlineMessage} />
  );
}
