import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchQuerySchema, type SearchRequest, type SearchResult } from '~/api/model/search';
import { KeyboardSpacer } from '~/components/ui/KeyboardSpacer';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { StateView } from '~/components/ui/StateView';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useDocumentSearch } from '~/hooks/useDocumentSearch';
import { useValidator } from '~/hooks/useValidatedForm';

import { NoMatchView } from './NoMatchView';
import { SearchResultCard } from './SearchResultCard';
import { SearchStatus } from './SearchStatus';

interface SearchResultsProps extends SearchRequest {
  onClear: () => void;
}

function SearchResultList({ groupId, query, filter, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const search = useDocumentSearch({ groupId, query, filter });
  const { results, isLoading, error, retrySearch } = search;
  const countText = search.isComplete ? t('search.results.count', { count: results.length }) : null;
  useAnnouncement(countText);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  function openResult({ documentId, snippet }: SearchResult): void {
    search.watchDocument(documentId);
    const segmentIndex = snippet?.segmentIndex ?? undefined;
    navigation.navigate('DocumentDetail', { groupId, documentId, segmentIndex });
  }

  if (results.length > 0) {
    return (
      <RecyclingList
        ref={listRef}
        data={results}
        keyExtractor={({ documentId }) => documentId}
        renderItem={({ item }) => (
          <SearchResultCard
            result={item}
            query={query}
            isPending={search.pendingIds.has(item.documentId)}
            onPress={() => openResult(item)}
          />
        )}
        ListHeaderComponent={
          <SectionHeader title={countText ?? t('search.results.title')} className="pb-3" />
        }
        ListFooterComponent={
          <SearchStatus isLoading={isLoading} error={error} onRetry={retrySearch} />
        }
        onEndReached={search.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    );
  }
  if (isLoading) {
    return <ListSkeleton rowCount={3} className="px-4 pt-2" />;
  }
  if (error) {
    return (
      <StateView
        illustration="error"
        title={t('search.failed')}
        description={t(`errors.${error.code}`)}
        primaryAction={{ label: t('common.retry'), onPress: retrySearch }}
      />
    );
  }
  return <NoMatchView query={query} filter={filter} onClear={onClear} />;
}

/** Replaces the document list while `query` is not blank. */
export function SearchResults({
  groupId,
  query,
  filter,
  onClear,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const queryError = useValidator(searchQuerySchema)(query);

  return (
    <View className="flex-1">
      {queryError ? (
        <StateView
          illustration="search"
          title={t('search.tooLong')}
          description={queryError}
          secondaryAction={{ label: t('search.clear'), onPress: onClear }}
        />
      ) : (
        <SearchResultList
          key={groupId}
          groupId={groupId}
          query={query.trim()}
          filter={filter}
          onClear={onClear}
        />
      )}
      <KeyboardSpacer />
    </View>
  );
}
