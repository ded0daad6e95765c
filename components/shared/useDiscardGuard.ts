import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '~/components/ui/useConfirmDiscard';

interface DiscardGuard {
  /** Lets the screen close without a question. Call it after the input has been saved. */
  disableGuard: () => void;
}

/** Asks before a button, a gesture or Android's back closes a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }
  usePreventRemove(hasUnsavedInput, ({ data }) => void confirmRemoval(data.action));

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
