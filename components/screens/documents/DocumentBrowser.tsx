import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import { QueryView } from '~/components/shared/QueryView';
import { StateView } from '~/components/ui/StateView';
import { useGroup } from '~/hooks/useGroups';
import type { PagedQueryResult } from '~/hooks/usePagedQuery';

import { ProgressCard } from '../progress/ProgressCard';
import { DocumentList } from './DocumentList';
import type { FilterControls } from './useDocumentFilter';

interface DocumentBrowserProps {
  groupId: string;
  result: PagedQueryResult<GroupDocument>;
  controls: FilterControls;
  onRecord: () => void;
  onStartFromTemplate: () => void;
}

/** The document list, or its loading, empty or no-match state. */
export function DocumentBrowser({
  groupId,
  result,
  controls: { filter, labels, isFiltered, clearSelection },
  onRecord,
  onStartFromTemplate,
}: DocumentBrowserProps): ReactElement {
  const { t } = useTranslation();
  const isStudyGroup = useGroup(groupId).data?.type === 'study';
  const isEmpty = result.data?.length === 0;
  const header =
    isStudyGroup && !isFiltered ? (
      <View className="pb-3">
        <ProgressCard groupId={groupId} />
      </View>
    ) : null;

  if (isEmpty && isFiltered) {
    const filters = compact(Object.values(labels)).join(' · ');
    return (
      <StateView
        illustration="search"
        title={t('documents.noMatch.title')}
        description={t('documents.noMatch.description', { filters })}
        secondaryAction={{ label: t('documents.noMatch.clear'), onPress: clearSelection }}
      />
    );
  }
  if (isEmpty) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow pb-12">
        <View className="px-4 pt-2">{header}</View>
        <StateView
          illustration="documents"
          title={t('documents.empty.title')}
          description={t('documents.empty.description')}
          primaryAction={{ icon: 'mic', label: t('documents.add.record'), onPress: onRecord }}
          secondaryAction={{ label: t('documents.add.template'), onPress: onStartFromTemplate }}
        />
      </ScrollView>
    );
  }
  return (
    <QueryView result={result}>
      {/* The key resets the scroll position when the filter changes. */}
      {() => (
        <DocumentList
          key={JSON.stringify(filter)}
          groupId={groupId}
          result={result}
          header={header}
        />
      )}
    </QueryView>
  );
}
