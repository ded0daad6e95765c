import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  /** The row has its own screen gutter. Inside a padded parent, pass `-mx-4`. */
  className?: string;
  children: ReactNode;
}

export function ChipRow({ className, children }: ChipRowProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
