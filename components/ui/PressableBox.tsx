import { type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { RowActionsContext } from './RowActionsContext';

export interface PressableBoxProps extends Omit<PressableProps, 'style'> {
  /** Excludes the function form, which NativeWind drops on iOS and Android. */
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
}

/** The base of every control: a button role, pressed feedback and a 44-point minimum size. */
export function PressableBox({
  className,
  disabled,
  isDimmed = Boolean(disabled),
  ...pressableProps
}: PressableBoxProps): ReactElement {
  const rowActionProps = useContext(RowActionsContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={joinClassNames(
        'min-h-11 min-w-11',
        isDimmed && 'opacity-40',
        !disabled && 'active:opacity-60',
        className
      )}
      {...rowActionProps}
      {...pressableProps}
    />
  );
}
