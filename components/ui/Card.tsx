import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';

interface CardProps extends AccessibilityProps {
  /** Change the padding with `px-*` and `py-*`, which take precedence over the default `p-4`. */
  className?: string;
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
}

export function Card({ className, onPress, ...viewProps }: CardProps): ReactElement {
  const cardClassName = joinClassNames('rounded-card bg-surface p-4', className);

  if (!onPress) {
    return <View className={cardClassName} {...viewProps} />;
  }
  return <PressableBox onPress={() => onPress()} className={cardClassName} {...viewProps} />;
}
