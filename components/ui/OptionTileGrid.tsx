import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './theme/useIsLargeText';

interface OptionTileGridProps {
  /** The accessible name of the radio group. */
  label: string;
  children: ReactNode;
}

/** Lays out `OptionTile` children in two columns, or in one with large text. */
export function OptionTileGrid({ label, children }: OptionTileGridProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (tile) => (
        <View className={isLargeText ? 'w-full' : 'w-2/5 grow'}>{tile}</View>
      ))}
    </View>
  );
}
