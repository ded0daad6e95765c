import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import type { DocumentDeletion } from '~/components/shared/useDeleteDocument';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { IconButton } from '~/components/ui/IconButton';
import { useIsLocalOnly } from '~/hooks/useLocalRecordings';
import { useIsOnline } from '~/hooks/useRuntime';

import { ExportSheet } from '../transfer/ExportSheet';

interface DocumentActionsProps {
  document: GroupDocument;
  deletion: DocumentDeletion;
}

/** The buttons of the screen's header, and their sheets. */
export function DocumentActions({ document, deletion }: DocumentActionsProps): ReactElement {
  const { id: documentId, groupId, currentVersion } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLocalOnly = useIsLocalOnly(documentId);
  const [openSheet, setOpenSheet] = useState<'export' | 'more' | null>(null);

  function getDeleteBlockReason(): string | undefined {
    if (!deletion.canDelete(document)) {
      return t('documentDetail.delete.notAllowed');
    }
    return isOnline || isLocalOnly ? undefined : t('common.needsNetwork');
  }

  const deleteBlockReason = getDeleteBlockReason();
  return (
    <>
      {currentVersion > 0 && (
        <>
          <IconButton
            icon="time"
            label={t('documentDetail.actions.history')}
            onPress={() => navigation.navigate('VersionHistory', { groupId, documentId })}
          />
          <IconButton
            icon="create"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditDocument', { groupId, documentId })}
          />
          <IconButton
            icon="share-outline"
            label={t('documentDetail.actions.share')}
            onPress={() => setOpenSheet('export')}
          />
          <ExportSheet
            document={document}
            isVisible={openSheet === 'export'}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('more')}
      />
      <ActionSheet
        isVisible={openSheet === 'more'}
        title={document.title || t('documentDetail.untitled')}
        actions={[
          {
            label: t('documentDetail.delete.action'),
            icon: 'trash',
            tone: 'danger',
            disabled: deleteBlockReason !== undefined,
            description: deleteBlockReason,
            onPress: () => deletion.deleteDocument(document),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
