import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { IconButton } from '~/components/ui/IconButton';
import { Screen } from '~/components/ui/Screen';
import { useStudyProgress } from '~/hooks/useStudyProgress';
import type { ScreenProps } from '~/navigation/routes';

import { ProgressOverview } from './ProgressOverview';
import { ProgressSkeleton } from './ProgressSkeleton';
import { UnitOrderEditor } from './UnitOrderEditor';

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const result = useStudyProgress(groupId);
  const [isReordering, setIsReordering] = useState(false);
  const units = result.data?.units ?? [];

  if (isReordering) {
    return (
      <UnitOrderEditor groupId={groupId} units={units} onClose={() => setIsReordering(false)} />
    );
  }
  return (
    <Screen>
      <StackHeader
        title={t('progress.title')}
        right={
          units.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label={t('progress.reorder.title')}
              onPress={() => setIsReordering(true)}
            />
          )
        }
      />
      <QueryView result={result} skeleton={<ProgressSkeleton />}>
        {(progress) => <ProgressOverview groupId={groupId} progress={progress} />}
      </QueryView>
    </Screen>
  );
}
