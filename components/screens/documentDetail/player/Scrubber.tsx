import { clamp } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppText } from '~/components/ui/AppText';
import { TABULAR_DIGITS } from '~/components/ui/theme/typography';
import type { Playback } from '~/hooks/usePlayback';
import { formatClockTime } from '~/lib/time/clockTime';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  playback: Playback;
  onSkip: (direction: 1 | -1) => void;
  /** The track. */
  children: ReactNode;
}

function ScrubberLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" maxScale={1.4} style={TABULAR_DIGITS}>
      {text}
    </AppText>
  );
}

export function Scrubber({
  playback: { player, durationMs },
  onSkip,
  children,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const { phase, positionMs: playerPositionMs } = useStore(player.store);
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);

  const dragGesture = useMemo(() => {
    function getPositionMs(x: number): number {
      return Math.round(clamp(x / Math.max(width, 1), 0, 1) * durationMs);
    }
    // A pan needs movement, so a tap has its own gesture.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onUpdate(({ x }) => setDragPositionMs(getPositionMs(x)))
      .onEnd(({ x }, isCompleted) => {
        if (isCompleted) {
          player.seekTo(getPositionMs(x));
        }
        setDragPositionMs(null);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => player.seekTo(getPositionMs(x)));
    return Gesture.Race(pan, tap);
  }, [player, durationMs, width]);

  const positionMs = Math.min(dragPositionMs ?? playerPositionMs ?? 0, durationMs);
  const left = `${(100 * positionMs) / Math.max(durationMs, 1)}%` as const;
  const position = formatClockTime(positionMs);
  const duration = formatClockTime(durationMs);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        collapsable={false}
        // React Native gives only this role, not `role="slider"`, the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('documentDetail.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={t('documentDetail.player.positionValue', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSkip(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="min-h-11 gap-1.5 pt-4">
        <View className="justify-center">
          {children}
          <View className="absolute inset-y-0 right-0 bg-toolbar opacity-60" style={{ left }} />
          <View
            className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-toolbar bg-foreground"
            style={{ left }}
          />
        </View>
        <View className="flex-row justify-between">
          <ScrubberLabel text={position} />
          {phase === 'loading' && <ScrubberLabel text={t('documentDetail.player.loading')} />}
          <ScrubberLabel text={duration} />
        </View>
      </View>
    </GestureDetector>
  );
}
