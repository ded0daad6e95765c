import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

interface TimedTextProps {
  time: ReactNode;
  children: ReactNode;
}

/** Draws `time` beside the text, or under it when text is large. It fills a `flex-row` parent. */
export function TimedText({ time, children }: TimedTextProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={isLargeText ? 'flex-1 items-start gap-1.5' : 'flex-1 flex-row items-center gap-3'}>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>{children}</View>
      {time}
    </View>
  );
}
