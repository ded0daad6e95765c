import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StudyUnit } from '~/api/model/study';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SCREEN_GUTTER } from '~/components/ui/theme/layout';

import { UnitRow } from './UnitRow';

interface ReorderableUnitListProps {
  units: StudyUnit[];
  onMove: (unit: StudyUnit, targetIndex: number) => void;
}

export function ReorderableUnitList({ units, onMove }: ReorderableUnitListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedUnit, setSelectedUnit] = useState<StudyUnit | null>(null);
  const lastIndex = units.length - 1;

  return (
    <View className="flex-1">
      <RecyclingList
        data={units}
        keyExtractor={({ id }) => id}
        // The list would otherwise scroll when its first visible unit moves.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
        ListHeaderComponent={
          <AppText variant="caption" color="muted" className="px-1 pb-3 pt-2">
            {t('progress.reorder.description')}
          </AppText>
        }
        renderItem={({ item: unit, index }) => (
          <UnitRow
            title={unit.title}
            index={index}
            unitCount={units.length}
            onPress={() => setSelectedUnit(unit)}>
            <IconButton
              icon="arrow-up"
              iconSize={20}
              label={t('progress.reorder.moveUp', { title: unit.title })}
              disabled={index === 0}
              onPress={() => onMove(unit, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              iconSize={20}
              label={t('progress.reorder.moveDown', { title: unit.title })}
              disabled={index === lastIndex}
              onPress={() => onMove(unit, index + 1)}
              className="-mr-2.5"
            />
          </UnitRow>
        )}
      />
      <ActionSheet
        isVisible={selectedUnit !== null}
        title={selectedUnit?.title}
        actions={[
          {
            label: t('progress.reorder.moveToTop'),
            icon: 'arrow-up-circle',
            onPress: () => selectedUnit && onMove(selectedUnit, 0),
          },
          {
            label: t('progress.reorder.moveToBottom'),
            icon: 'arrow-down-circle',
            onPress: () => selectedUnit && onMove(selectedUnit, lastIndex),
          },
        ]}
        onClose={() => setSelectedUnit(null)}
      />
    </View>
  );
}
