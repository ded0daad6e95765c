import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { joinClassNames } from './joinClassNames';
import type { ColorToken } from './theme/tokens';

interface SectionHeaderProps {
  title: string;
  color?: ColorToken;
  trailing?: ReactNode;
  className?: string;
}

/** Expects the 12-point gap of its parent above and below. */
export function SectionHeader({
  title,
  color = 'muted',
  trailing,
  className,
}: SectionHeaderProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        'flex-row flex-wrap items-center justify-between gap-x-3 pl-1 pt-1.5',
        className
      )}>
      <AppText
        role="heading"
        variant="section"
        color={color}
        className="shrink uppercase tracking-[0.6px]">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
