import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/ui/useToast';

import { useToastAction } from './useToastAction';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useToastAction(async (text: string) => {
    await setStringAsync(text);
    showToast({ message: t('common.copied') });
  }).runAction;
}
