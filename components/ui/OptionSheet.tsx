import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListCard } from './ListCard';
import { OptionRow } from './OptionRow';
import { useSheetAction } from './useSheetAction';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Drawn before the label, such as a `ColorDot` or an `Avatar`. */
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  /** Runs after the sheet is dismissed and `onClose` is called. */
  onSelect: (value: NoInfer<Value>) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  const { sheetProps, runAfterDismissal } = useSheetAction(isVisible, onClose);
  return (
    <BottomSheet title={title} footer={footer} {...sheetProps}>
      <ListCard role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            icon={option.icon}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            disabled={option.disabled}
            onPress={() => runAfterDismissal(() => onSelect(option.value))}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
