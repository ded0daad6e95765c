import type { ReactElement } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from './haptics';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';

interface CheckboxProps {
  isChecked: boolean;
  /** The accessible name. It is not drawn. */
  label: string;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
  className?: string;
}

export function Checkbox({
  isChecked,
  label,
  onChange,
  disabled,
  className,
}: CheckboxProps): ReactElement {
  function toggleChecked(): void {
    triggerHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <PressableBox
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={toggleChecked}
      className={joinClassNames('items-center justify-center', className)}>
      <View
        className={joinClassNames(
          'h-6 w-6 items-center justify-center rounded-lg',
          isChecked ? 'bg-accent' : 'border-2 border-muted'
        )}>
        {isChecked && <Icon name="checkmark" size={18} color="on-accent" />}
      </View>
    </PressableBox>
  );
}
