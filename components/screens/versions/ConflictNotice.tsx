import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKey } from '~/api/model/document';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useConflict } from '~/hooks/useVersions';

/** Links to the conflict prompt while a save of the document is stale. */
export function ConflictNotice({ groupId, documentId }: DocumentKey): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflict = useConflict({ groupId, documentId });

  if (!conflict) {
    return null;
  }
  return (
    <InlineNotice
      tone="error"
      message={t('editor.conflict.notice')}
      action={{
        label: t('editor.conflict.review'),
        onPress: () => navigation.navigate('ResolveConflict', { groupId, documentId }),
      }}
    />
  );
}
