import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostComment } from '~/api/model/post';
import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { SectionHeader } from '~/components/ui/SectionHeader';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';

interface CommentsHeaderProps {
  comments: PagedQueryResult<PostComment>;
  /** The post's `commentCount`, which a trigger updates after each comment. */
  serverCount: number;
}

/** The comment count, and the state of the comments that are not loaded. */
export function CommentsHeader({ comments, serverCount }: CommentsHeaderProps): ReactElement {
  const { data, hasMore, isSynced, error, loadMore } = comments;
  const { t } = useTranslation();
  const isComplete = data !== undefined && !hasMore;
  const count = isComplete ? data.length : Math.max(serverCount, data?.length ?? 0);

  return (
    <>
      <SectionHeader
        title={count > 0 ? t('board.comments.count', { count }) : t('board.comments.header')}
      />
      {hasMore && isSynced ? (
        <Button variant="text" label={t('board.comments.showEarlier')} onPress={loadMore} />
      ) : (
        <NextPageStatus
          result={{ hasMore: !isComplete && count > 0, error }}
          offlineMessage={t('board.comments.needNetwork')}
        />
      )}
      {count === 0 && !error && (
        <AppText color="muted" className="px-4 py-6 text-center">
          {t('board.comments.empty')}
        </AppText>
      )}
    </>
  );
}
