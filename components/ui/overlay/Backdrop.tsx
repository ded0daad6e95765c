import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

interface BackdropProps {
  onPress: () => void;
}

/** Dims the screen behind an overlay. Screen readers use the overlay's own close button. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="backdrop"
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim"
    />
  );
}
