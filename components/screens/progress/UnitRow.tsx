import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CardSegment } from '~/components/ui/CardSegment';
import { Divider } from '~/components/ui/Divider';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { PressableBox } from '~/components/ui/PressableBox';
import { TABULAR_DIGITS } from '~/components/ui/theme/typography';

interface UnitRowProps {
  title: string;
  index: number;
  unitCount: number;
  isCompleted?: boolean;
  isPending?: boolean;
  onPress: () => void;
  /** Controls beside the pressable area. */
  children: ReactNode;
}

export function UnitRow({
  title,
  index,
  unitCount,
  isCompleted = false,
  isPending = false,
  onPress,
  children,
}: UnitRowProps): ReactElement {
  return (
    <CardSegment index={index} rowCount={unitCount}>
      {index > 0 && <Divider />}
      <View testID="unit-row" className="flex-row items-center">
        <PressableBox onPress={() => onPress()} className="flex-1 flex-row items-center gap-3 py-3">
          <AppText variant="caption" color="muted" maxScale={1.2} style={TABULAR_DIGITS}>
            {String(index + 1).padStart(2, '0')}
          </AppText>
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <AppText
              variant="rowTitle"
              weight="regular"
              color={isCompleted ? 'muted' : 'foreground'}
              className={joinClassNames('max-w-full shrink', isCompleted && 'line-through')}>
              {title}
            </AppText>
            {isPending && <PendingBadge />}
          </View>
        </PressableBox>
        {children}
      </View>
    </CardSegment>
  );
}
