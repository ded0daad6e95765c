import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';

import { ExplanationCard } from './ExplanationCard';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait' },
  { name: 'server', icon: 'cloud' },
  { name: 'models', icon: 'sparkles' },
  { name: 'notifications', icon: 'notifications' },
  { name: 'deletion', icon: 'trash' },
] as const;

export function DataUseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.dataUse.title')} />
      <ScreenScrollView>
        {TOPICS.map(({ name, icon }) => (
          <ExplanationCard
            key={name}
            icon={icon}
            title={t(`settings.dataUse.${name}.title`)}
            text={t(`settings.dataUse.${name}.text`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
