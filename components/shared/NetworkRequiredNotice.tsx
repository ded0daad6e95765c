import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/ui/InlineNotice';
import { useIsOnline } from '~/hooks/useRuntime';

/** While offline, gives the reason for a disabled action. */
export function NetworkRequiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <InlineNotice tone="info" message={t('common.needsNetwork')} />;
}
