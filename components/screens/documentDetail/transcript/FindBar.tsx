import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { SearchField } from '~/components/ui/SearchField';
import { useAnnouncement } from '~/components/ui/useAnnouncement';

import type { TranscriptFind } from './useTranscriptFind';

export function FindBar({ find }: { find: TranscriptFind }): ReactElement {
  const { t } = useTranslation();
  const { input, setInput, query, matchCount, matchNumber, moveToMatch } = find;
  const hasMatch = matchCount > 0;
  const status = hasMatch
    ? t('documentDetail.find.position', { matchNumber, matchCount })
    : t('documentDetail.find.noMatch', { query });
  useAnnouncement(query === '' ? null : status);

  return (
    <View className="gap-1.5 py-1.5 pl-4 pr-1.5">
      <View className="flex-row flex-wrap items-center justify-end">
        <SearchField
          autoFocus
          aria-label={t('documentDetail.find.open')}
          value={input ?? ''}
          placeholder={t('documentDetail.find.placeholder')}
          onChangeText={setInput}
          className="mr-2.5 grow basis-[150px]"
        />
        <View className="flex-row items-center">
          {hasMatch && (
            <AppText aria-label={status} variant="caption" color="muted" maxScale={1.4}>
              {matchNumber}/{matchCount}
            </AppText>
          )}
          <IconButton
            icon="chevron-up"
            label={t('documentDetail.find.previous')}
            disabled={!hasMatch}
            onPress={() => moveToMatch(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('documentDetail.find.next')}
            disabled={!hasMatch}
            onPress={() => moveToMatch(1)}
          />
          <IconButton
            icon="close"
            color="muted"
            label={t('documentDetail.find.close')}
            onPress={() => setInput(null)}
          />
        </View>
      </View>
      {query !== '' && !hasMatch && (
        <AppText variant="caption" color="muted" numberOfLines={2} className="px-1">
          {status}
        </AppText>
      )}
    </View>
  );
}
