import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { useDeleteDocument } from '~/components/shared/useDeleteDocument';
import { Screen } from '~/components/ui/Screen';
import { Skeleton } from '~/components/ui/Skeleton';
import { Spinner } from '~/components/ui/Spinner';
import { useDocumentOrLocal } from '~/hooks/useDocumentOrLocal';
import type { ScreenProps } from '~/navigation/routes';

import { useConflictPrompt } from '../versions/useConflictPrompt';
import { DocumentActions } from './DocumentActions';
import { DocumentContent } from './DocumentContent';
import { MinutesSkeleton } from './MinutesSkeleton';

function DocumentSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} className="gap-3 px-4 pt-3">
      <Skeleton className="h-6 w-3/5" />
      <Skeleton className="h-3 w-2/5" />
      <MinutesSkeleton />
    </View>
  );
}

export function DocumentDetailScreen({
  route,
  navigation,
}: ScreenProps<'DocumentDetail'>): ReactElement {
  const { groupId, documentId, segmentIndex, timeMs } = route.params;
  const result = useDocumentOrLocal(groupId, documentId);
  useConflictPrompt({ groupId, documentId });
  const deletion = useDeleteDocument(groupId, () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  // The document disappears before the deletion resolves, which would show it as unavailable.
  if (deletion.isDeleting) {
    return (
      <Screen>
        <StackHeader />
        <View className="flex-1 items-center justify-center">
          <Spinner />
        </View>
      </Screen>
    );
  }
  return (
    <Screen edges={['top', 'left', 'right']}>
      <StackHeader
        right={result.data && <DocumentActions document={result.data} deletion={deletion} />}
      />
      <QueryView result={result} skeleton={<DocumentSkeleton />}>
        {(document) => (
          <DocumentContent
            // Navigating to the open screen changes its params without remounting it.
            key={`${documentId}:${segmentIndex}:${timeMs}`}
            document={document}
            isPending={result.pendingIds.has(documentId)}
            initialReference={{ segmentIndex, timeMs }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
