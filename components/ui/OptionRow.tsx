import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { PressableBox } from './PressableBox';

interface OptionRowProps extends ListRowContentProps {
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several options can be selected. */
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  disabled,
  ...contentProps
}: OptionRowProps): ReactElement {
  return (
    <PressableBox
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      isDimmed={false}
      onPress={() => onPress()}
      className="flex-row items-center gap-2">
      <ListRowContent disabled={disabled} {...contentProps} />
      {isSelected && <Icon name="checkmark" size={20} color="accent-text" />}
    </PressableBox>
  );
}
