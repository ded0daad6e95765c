import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { PressableBox } from '~/components/ui/PressableBox';
import { useTheme } from '~/components/ui/theme/useTheme';

import { ENTRY_COLORS, type EntryKind } from './entryColors';

interface EntryCardLayoutProps {
  kind: EntryKind;
  title: ReactNode;
  caption: string;
  isPending: boolean;
  onPress: () => void;
  /** A second control beside the pressable area. */
  control: ReactNode;
}

export function EntryCardLayout({
  kind,
  title,
  caption,
  isPending,
  onPress,
  control,
}: EntryCardLayoutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="mb-3 flex-row items-center gap-2 rounded-card bg-surface pr-4">
      <PressableBox onPress={onPress} className="flex-1 flex-row gap-3 py-3.5 pl-4">
        <View
          className="w-1 rounded-full"
          style={{ backgroundColor: colors[ENTRY_COLORS[kind]] }}
        />
        <View className="flex-1 gap-0.5">
          {title}
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="caption" color="muted" className="shrink">
              {caption}
            </AppText>
            {isPending && <PendingBadge />}
          </View>
        </View>
      </PressableBox>
      {control}
    </View>
  );
}
