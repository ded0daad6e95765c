import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { reorderStudyUnitsCallable, type StudyUnit } from '~/api/model/study';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { Button } from '~/components/ui/Button';
import { triggerHaptic } from '~/components/ui/haptics';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { useConfirmDiscard } from '~/components/ui/useConfirmDiscard';
import { useAction } from '~/hooks/useAction';
import { useCallable } from '~/hooks/useCallable';
import { useIsOnline } from '~/hooks/useRuntime';
import { moveUnitId, sortUnitsByIds } from '~/lib/study/unitOrder';

import { ReorderableUnitList } from './ReorderableUnitList';

interface UnitOrderEditorProps {
  groupId: string;
  units: StudyUnit[];
  onClose: () => void;
}

/** Moves units in a local draft, so that only Save waits for the network. */
export function UnitOrderEditor({ groupId, units, onClose }: UnitOrderEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard();
  const reorderUnits = useCallable(reorderStudyUnitsCallable);
  const [draftUnitIds, setDraftUnitIds] = useState<string[]>([]);
  const sortedUnits = sortUnitsByIds(units, draftUnitIds);
  const unitIds = sortedUnits.map(({ id }) => id);
  const hasChanges = units.some(({ id }, index) => id !== unitIds[index]);
  const saveAction = useAction(async () => {
    await reorderUnits({ groupId, unitIds });
    onClose();
  });
  useDiscardGuard(hasChanges);

  function moveUnit({ id, title }: StudyUnit, targetIndex: number): void {
    if (saveAction.isRunning) {
      return;
    }
    setDraftUnitIds(moveUnitId(unitIds, id, targetIndex));
    triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(
      t('progress.reorder.moved', { title, position: targetIndex + 1 })
    );
  }

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('progress.reorder.title')}
        backIcon="close"
        onBack={() => void requestClose()}
      />
      <ReorderableUnitList units={sortedUnits} onMove={moveUnit} />
      <View className="gap-2.5 px-4 py-3">
        <NetworkRequiredNotice />
        {saveAction.errorMessage ? (
          <InlineNotice tone="error" message={saveAction.errorMessage} />
        ) : null}
        <Button
          label={t('common.save')}
          isLoading={saveAction.isRunning}
          disabled={!hasChanges || !isOnline}
          onPress={saveAction.runAction}
        />
      </View>
    </Screen>
  );
}
