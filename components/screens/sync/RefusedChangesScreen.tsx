import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { StateView } from '~/components/ui/StateView';
import { useRefusedEntries } from '~/hooks/useOutbox';
import type { ScreenProps } from '~/navigation/routes';

import { RefusedChangeCard } from './RefusedChangeCard';

export function RefusedChangesScreen({ navigation }: ScreenProps<'RefusedChanges'>): ReactElement {
  const { t } = useTranslation();
  const entries = useRefusedEntries();

  return (
    <Screen>
      <ScreenHeader title={t('sync.refused.title')} onBack={() => navigation.goBack()} />
      {entries.length === 0 ? (
        <StateView
          illustration="tasks"
          title={t('sync.refused.empty')}
          primaryAction={{
            label: t('sync.unavailable.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <ScreenScrollView>
          {entries.map((entry) => (
            <RefusedChangeCard key={entry.id} entry={entry} />
          ))}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
