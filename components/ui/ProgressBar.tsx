import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientView } from './GradientView';
import { joinClassNames } from './joinClassNames';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. It is not drawn. */
  label: string;
  className?: string;
}

export function ProgressBar({ progress, label, className }: ProgressBarProps): ReactElement {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={joinClassNames('h-1.5 rounded-full bg-surface-raised', className)}>
      <GradientView className="h-full rounded-full" style={{ width: `${percentage}%` }} />
    </View>
  );
}
