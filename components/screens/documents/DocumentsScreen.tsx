import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { FloatingAddButton } from '~/components/ui/FloatingAddButton';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDocumentList } from '~/hooks/useDocumentList';
import type { GroupTabProps } from '~/navigation/routes';

import { SearchResults } from '../search/SearchResults';
import { DocumentBrowser } from './DocumentBrowser';
import { FilterChips } from './FilterChips';
import { NewDocumentSheets, type NewDocumentStep } from './NewDocumentSheets';
import { useDocumentFilter } from './useDocumentFilter';

export function DocumentsScreen({ groupId }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const [newDocumentStep, setNewDocumentStep] = useState<NewDocumentStep | null>(null);
  const controls = useDocumentFilter(groupId);
  const result = useDocumentList(groupId, controls.filter);
  const isGroupEmpty = !controls.isFiltered && result.data?.length === 0;

  function openRecordTab(): void {
    navigation.navigate('GroupHome', { groupId, screen: 'Record' });
  }

  return (
    <Screen edges={[]}>
      <View className="flex-row gap-2 px-4 pb-1.5 pt-2">
        <SearchField
          value={query}
          onChangeText={setQuery}
          aria-label={t('documents.searchPlaceholder')}
          placeholder={t(
            isLargeText ? 'documents.shortSearchPlaceholder' : 'documents.searchPlaceholder'
          )}
          className="flex-1"
        />
        <Button
          isCompact
          variant={isGroupEmpty ? 'tinted' : 'primary'}
          icon="sparkles"
          label={t('documents.ask')}
          onPress={() => navigation.navigate('Ask', { groupId })}
        />
      </View>
      {!isGroupEmpty && <FilterChips groupId={groupId} controls={controls} />}
      {query.trim() === '' ? (
        <>
          <DocumentBrowser
            groupId={groupId}
            result={result}
            controls={controls}
            onRecord={openRecordTab}
            onStartFromTemplate={() => setNewDocumentStep('template')}
          />
          {result.data?.length !== 0 && (
            <FloatingAddButton
              label={t('documents.add.title')}
              onPress={() => setNewDocumentStep('source')}
            />
          )}
        </>
      ) : (
        <SearchResults
          groupId={groupId}
          query={query}
          filter={controls.filter}
          onClear={() => setQuery('')}
        />
      )}
      <NewDocumentSheets
        groupId={groupId}
        step={newDocumentStep}
        onStepChange={setNewDocumentStep}
        onRecord={openRecordTab}
      />
    </Screen>
  );
}
