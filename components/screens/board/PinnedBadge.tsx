import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/components/ui/Badge';

export function PinnedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="pin" label={t('board.pinned')} />;
}
