import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { ACCENT_GRADIENT } from './theme/tokens';

/** A view whose background is the diagonal accent gradient. */
export function GradientView({ className, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={joinClassNames('overflow-hidden', className)} {...viewProps}>
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
