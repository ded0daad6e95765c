import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from './joinClassNames';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** The part of a card that one row of a virtualised list draws. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        'bg-surface px-4',
        index === 0 && 'rounded-t-card pt-1',
        index === rowCount - 1 && 'rounded-b-card pb-1'
      )}>
      {children}
    </View>
  );
}
