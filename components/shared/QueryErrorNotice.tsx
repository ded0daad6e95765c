import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '~/api/model/errors';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useSession } from '~/hooks/useSession';

/** A query's error with a Retry button, for a screen whose other content stays visible. */
export function QueryErrorNotice({ error }: { error: AppError }): ReactElement {
  const { t } = useTranslation();
  const { queryCache } = useSession();
  const action = { label: t('common.retry'), onPress: () => queryCache.retryFailedQueries() };
  return <InlineNotice tone="error" message={t(`errors.${error.code}`)} action={action} />;
}
