import { useTranslation } from 'react-i18next';

import { useConfirm } from '~/components/ui/useConfirm';

export function useConfirmDeletion(): (title: string, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (title, message) =>
    confirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}
