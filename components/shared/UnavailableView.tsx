import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '~/components/ui/StateView';

export function UnavailableView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      illustration="unavailable"
      title={t('sync.unavailable.title')}
      description={t('sync.unavailable.description')}
      primaryAction={{ label: t('sync.unavailable.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
