import type { ReactElement } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from './haptics';
import { joinClassNames } from './joinClassNames';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { MotionView } from './MotionView';
import { PressableBox } from './PressableBox';
import { useMotionDurationMs } from './theme/useMotionDurationMs';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowContentProps, 'value'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target, and one stop for a screen reader. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const durationMs = useMotionDurationMs();

  function toggleValue(): void {
    triggerHaptic('selection');
    onValueChange(!value);
  }

  return (
    <PressableBox
      role="switch"
      aria-checked={value}
      disabled={disabled}
      isDimmed={false}
      onPress={toggleValue}
      className="flex-row items-center gap-3">
      <ListRowContent disabled={disabled} {...contentProps} />
      <View
        className={joinClassNames(
          'w-12 items-start rounded-full p-[3px]',
          value ? 'bg-accent' : 'bg-track',
          disabled && 'opacity-40'
        )}>
        <MotionView
          animate={{ translateX: value ? THUMB_TRAVEL : 0 }}
          transition={{ type: 'timing', duration: durationMs }}>
          <View className="h-[22px] w-[22px] rounded-full bg-thumb" />
        </MotionView>
      </View>
    </PressableBox>
  );
}
