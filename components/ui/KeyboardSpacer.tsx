import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The last view of a bottom toolbar. It grows by as much as the keyboard or the home indicator
 * overlaps the toolbar, so it works both above the tab bar and at the bottom of the window.
 */
export function KeyboardSpacer(): ReactElement {
  const viewRef = useRef<View>(null);
  const { height: windowHeight } = useSafeAreaFrame();
  const { bottom: bottomInset } = useSafeAreaInsets();
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const distanceToWindowBottom = useSharedValue(0);

  const heightStyle = useAnimatedStyle(() => {
    const coveredHeight = Math.max(-keyboardOffset.get(), bottomInset);
    return { height: Math.max(coveredHeight - distanceToWindowBottom.get(), 0) };
  });

  function measureDistance(): void {
    viewRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      distanceToWindowBottom.set(Math.max(Math.round(windowHeight - pageY - height), 0));
    });
  }

  return (
    <View ref={viewRef} onLayout={measureDistance}>
      <Animated.View style={heightStyle} />
    </View>
  );
}
