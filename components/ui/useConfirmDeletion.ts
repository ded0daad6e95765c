import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from './overlay/types';
import { useConfirm } from './useConfirm';

type DeletionPrompt = Pick<ConfirmOptions, 'title' | 'message'>;

/** `useConfirm` with a destructive Delete button. */
export function useConfirmDeletion(): (prompt: DeletionPrompt) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (prompt) => confirm({ ...prompt, confirmLabel: t('common.delete'), isDestructive: true });
}
