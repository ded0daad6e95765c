import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '~/components/ui/useConfirm';

interface DiscardGuard {
  /** Lets the screen close without a question. Call it after the input has been saved. */
  disableGuard: () => void;
}

/** Asks before a button, a gesture or Android's back closes a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      isDisabledRef.current ||
      confirm({
        title: t('sync.discardInput.title'),
        message: t('sync.discardInput.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('sync.discardInput.keepEditing'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
