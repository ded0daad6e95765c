import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import { useDeleteDocument } from '~/components/shared/useDeleteDocument';
import { type SwipeAction, SwipeRow } from '~/components/ui/SwipeRow';
import type { TaskTally } from '~/lib/documents/countTasksByDocument';

import { DocumentCard } from './DocumentCard';

interface DocumentRowProps {
  document: GroupDocument;
  isPending: boolean;
  taskTally: TaskTally | undefined;
}

export const DocumentRow = memo(function DocumentRow(props: DocumentRowProps): ReactElement {
  const { document } = props;
  const { groupId, id: documentId } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canDelete, deleteDocument } = useDeleteDocument(groupId);
  const deleteAction: SwipeAction = {
    icon: 'trash',
    tone: 'danger',
    label: t('common.delete'),
    onPress: () => deleteDocument(document),
  };

  return (
    <View className="pb-3">
      <SwipeRow key={documentId} actions={canDelete(document) ? [deleteAction] : []}>
        <DocumentCard
          {...props}
          onPress={() => navigation.navigate('DocumentDetail', { groupId, documentId })}
        />
      </SwipeRow>
    </View>
  );
});
