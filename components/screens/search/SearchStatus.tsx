import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppError } from '~/api/model/errors';
import { AppText } from '~/components/ui/AppText';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Spinner } from '~/components/ui/Spinner';
import { useIsOnline } from '~/hooks/useRuntime';

interface SearchStatusProps {
  isLoading: boolean;
  error: AppError | null;
  onRetry: () => void;
}

/** Says why the results above it may be incomplete. */
export function SearchStatus({
  isLoading,
  error,
  onRetry,
}: SearchStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <InlineNotice tone="info" message={t('search.results.offline')} />;
  }
  if (error) {
    return (
      <InlineNotice
        tone="error"
        message={t('search.results.failed', { reason: t(`errors.${error.code}`) })}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (!isLoading) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-center gap-2.5 py-3">
      <Spinner />
      <AppText variant="caption" color="muted" className="shrink">
        {t('search.results.loading')}
      </AppText>
    </View>
  );
}
