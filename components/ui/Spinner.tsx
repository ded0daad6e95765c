import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface SpinnerProps {
  color?: ColorToken;
}

/** Decorative: the control or text beside it reports the busy state. */
export function Spinner({ color = 'accent-text' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
