import { max, min, startOfMonth } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '~/components/shared/DateTimeField';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { Button } from '~/components/ui/Button';
import type { DayRange } from '~/lib/documents/dateFilter';

interface DayRangeSheetProps {
  isVisible: boolean;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

/** Moving one end past the other moves both, so the range is always valid. */
export function DayRangeSheet({ isVisible, onSelect, onClose }: DayRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<DayRange>(() => ({
    firstDay: startOfMonth(new Date()),
    lastDay: new Date(),
  }));

  function applyRange(): void {
    onClose();
    onSelect(range);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('documents.filter.custom.title')}
      onClose={onClose}
      footer={<Button label={t('documents.filter.custom.apply')} onPress={applyRange} />}>
      <DateTimeField
        hasTime={false}
        label={t('documents.filter.custom.firstDay')}
        value={range.firstDay}
        onChange={(firstDay) => setRange({ firstDay, lastDay: max([firstDay, range.lastDay]) })}
      />
      <DateTimeField
        hasTime={false}
        label={t('documents.filter.custom.lastDay')}
        value={range.lastDay}
        onChange={(lastDay) => setRange({ firstDay: min([range.firstDay, lastDay]), lastDay })}
      />
    </BottomSheet>
  );
}
