import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';

import { IMPORT_LIMITS } from './importLimits';

export function SupportedFormats(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="musical-notes"
        title={t('transfer.import.audio.title')}
        subtitle={t('transfer.import.audio.description', IMPORT_LIMITS)}
      />
      <ListRow
        icon="document-text"
        title={t('transfer.import.transcript.title')}
        subtitle={t('transfer.import.transcript.description')}
      />
    </ListCard>
  );
}
