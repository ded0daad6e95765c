import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

/** Marks a row whose change the server has not confirmed. */
export function PendingBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} />;
}
