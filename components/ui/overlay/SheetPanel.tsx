import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useMotionDurationMs } from '../theme/useMotionDurationMs';
import { Backdrop } from './Backdrop';

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
const MIN_BACKDROP_HEIGHT = 24;
/** Android fires a modal's `onShow` before its window has focus, and then opens no keyboard. */
const SHOWN_DELAY_MS = 200;

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  onShown?: () => void;
  /** Dragging it down calls `onClose`. */
  header: ReactNode;
  children: ReactNode;
}

/** The backdrop and the sliding panel of a sheet, clear of the keyboard and the safe areas. */
export function SheetPanel({
  isOpen,
  onClose,
  onShown,
  header,
  children,
}: SheetPanelProps): ReactElement {
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const duration = useMotionDurationMs();
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration }));
  }, [isOpen, duration, openProgress]);

  const handleShown = useEffectEvent(() => onShown?.());
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => handleShown(), SHOWN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => {
      dragDistance.set(Math.max(event.translationY, 0));
    })
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // `onClose` may keep the sheet open, so the drag always resets.
      dragDistance.set(withTiming(0, { duration }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragDistance.get() }],
  }));
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.get(), bottomInset),
  }));

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      className="flex-1 justify-end overflow-hidden"
      style={{
        paddingTop: topInset + MIN_BACKDROP_HEIGHT,
        pointerEvents: isOpen ? 'auto' : 'none',
      }}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={onClose} />
      </Animated.View>
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[{ flexShrink: 1 }, panelStyle]}>
        <View className="w-full max-w-xl shrink self-center rounded-t-3xl bg-background">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-track" />
              {header}
            </View>
          </GestureDetector>
          {children}
          <Animated.View style={spacerStyle} />
        </View>
      </Animated.View>
    </View>
  );
}
