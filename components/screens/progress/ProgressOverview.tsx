import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUnitTitlesSchema, splitUnitTitles, type StudyUnit } from '~/api/model/study';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { StateView } from '~/components/ui/StateView';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useStudyActions } from '~/hooks/useStudyActions';
import type { GroupProgress } from '~/hooks/useStudyProgress';

import { ProgressList } from './ProgressList';
import { UnitActionSheet } from './UnitActionSheet';
import { useDeleteUnit } from './useDeleteUnit';

interface ProgressOverviewProps {
  groupId: string;
  progress: GroupProgress;
}

export function ProgressOverview({ groupId, progress }: ProgressOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { addUnits } = useStudyActions(groupId);
  const { requestDeletion, deletingUnitIds } = useDeleteUnit(groupId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedUnit, setSelectedUnit] = useState<StudyUnit | null>(null);
  const addAction = { label: t('progress.add.title'), onPress: () => setIsAdding(true) };

  return (
    <View className="flex-1">
      {progress.units.length === 0 ? (
        <StateView
          illustration="progress"
          title={t('progress.empty.title')}
          description={t('progress.empty.description')}
          primaryAction={{ ...addAction, icon: 'add' }}
        />
      ) : (
        <>
          <ProgressList
            groupId={groupId}
            progress={progress}
            deletingUnitIds={deletingUnitIds}
            onUnitPress={setSelectedUnit}
          />
          <FloatingAddButton {...addAction} />
        </>
      )}
      <UnitActionSheet
        groupId={groupId}
        unit={selectedUnit}
        onDelete={(unit) => void requestDeletion(unit)}
        onClose={() => setSelectedUnit(null)}
      />
      <TextPromptSheet
        multiline
        isVisible={isAdding}
        title={t('progress.add.title')}
        label={t('progress.add.label')}
        placeholder={t('progress.add.placeholder')}
        hint={t('progress.add.hint')}
        submitLabel={t('common.add')}
        schema={createUnitTitlesSchema(progress.units.length)}
        onSubmit={(text) => addUnits(splitUnitTitles(text), progress.units)}
        onClose={() => setIsAdding(false)}
      />
    </View>
  );
}
