import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { StateView } from '~/components/ui/StateView';

export function RootErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        illustration="error"
        title={t('sync.rootError.title')}
        description={t('sync.rootError.description')}
        primaryAction={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
