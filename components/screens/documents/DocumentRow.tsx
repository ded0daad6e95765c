import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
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
  const navigation = useNavigation();

  return (
    <View className="pb-3">
      <DocumentCard
        {...props}
        onPress={() => navigation.navigate('DocumentDetail', { groupId, documentId })}
      />
    </View>
  );
});
