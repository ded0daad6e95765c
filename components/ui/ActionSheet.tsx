import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { useSheetAction } from './useSheetAction';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet is dismissed and `onClose` is called. */
  onPress: () => void;
  tone?: 'default' | 'danger';
  disabled?: boolean;
  description?: string;
}

interface ActionSheetProps {
  isVisible: boolean;
  title?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({
  isVisible,
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const { sheetProps, runAfterDismissal } = useSheetAction(isVisible, onClose);
  return (
    <BottomSheet title={title} {...sheetProps}>
      <ListCard>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            tone={action.tone}
            disabled={action.disabled}
            trailing={null}
            onPress={() => runAfterDismissal(action.onPress)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
