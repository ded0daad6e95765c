import type { ReactElement } from 'react';

import { RoundButton } from './RoundButton';
import { FLOATING_SHADOW } from './theme/tokens';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom-right corner of its parent. Render it after the list. */
export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  return (
    <RoundButton
      icon="add"
      label={label}
      onPress={onPress}
      className="absolute bottom-4 right-5"
      style={FLOATING_SHADOW}
    />
  );
}
