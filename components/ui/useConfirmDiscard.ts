import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('ui.discardTitle'),
      message: t('ui.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('ui.keepEditing'),
      isDestructive: true,
    });
}
