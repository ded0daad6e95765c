import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';
import { useIsLargeText } from './theme/useIsLargeText';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  // Large labels size their own segments and wrap, since equal widths would break words.
  const isLargeText = useIsLargeText();

  return (
    <View
      role="tablist"
      className={joinClassNames('flex-row flex-wrap rounded-[14px] bg-surface-raised', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBox
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClassNames('p-[3px]', isLargeText ? 'max-w-full grow' : 'flex-1')}>
            <View
              className={joinClassNames(
                'grow justify-center rounded-[11px] px-2 py-2',
                isSelected ? 'bg-toolbar' : 'bg-transparent'
              )}>
              <AppText
                maxScale={1.5}
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'foreground' : 'muted'}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </PressableBox>
        );
      })}
    </View>
  );
}
