import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { PressableBox } from './PressableBox';

interface ListRowProps extends ListRowContentProps {
  /** Replaces the chevron inside the pressable area; `null` removes the chevron. */
  trailing?: ReactNode;
  /** A second control, such as a `Checkbox`, beside the pressable area. */
  control?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  disabled,
  trailing = onPress && !disabled && <Icon name="chevron-forward" size={18} color="muted" />,
  control,
  'aria-label': accessibleName,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <ListRowContent disabled={disabled} {...contentProps} />
      {trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <PressableBox
          aria-label={accessibleName}
          disabled={disabled}
          isDimmed={false}
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-2">
          {content}
        </PressableBox>
      ) : (
        content
      )}
      {control}
    </View>
  );
}
