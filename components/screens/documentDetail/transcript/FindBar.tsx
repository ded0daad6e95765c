import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { SearchField } from '~/components/ui/SearchField';
import { useAnnouncement } from '~/components/ui/useAnnouncement';

import type { TranscriptFind } from './useTranscriptFind';

function MatchNavigation({ find }: { find: TranscriptFind }): ReactElement {
  const { t } = useTranslation();
  const { query, matchCount, matchNumber, moveToMatch } = find;
  const status =
    matchCount > 0
      ? t('documentDetail.find.position', { matchNumber, matchCount })
      : t('documentDetail.find.noMatch', { query });
  useAnnouncement(status);

  return (
    <View className="min-h-11 flex-row items-center pl-1">
      <AppText variant="caption" color="muted" numberOfLines={2} className="flex-1">
        {status}
      </AppText>
      {matchCount > 0 && (
        <>
          <IconButton
            icon="chevron-up"
            label={t('documentDetail.find.previous')}
            onPress={() => moveToMatch(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('documentDetail.find.next')}
            onPress={() => moveToMatch(1)}
          />
        </>
      )}
    </View>
  );
}

export function FindBar({ find }: { find: TranscriptFind }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-1 pl-4 pr-1.5 pt-1.5">
      <View className="flex-row items-center gap-1">
        <SearchField
          autoFocus
          value={find.input ?? ''}
          placeholder={t('documentDetail.find.open')}
          onChangeText={find.setInput}
          className="flex-1"
        />
        <IconButton
          icon="close"
          color="muted"
          label={t('documentDetail.find.close')}
          onPress={() => find.setInput(null)}
        />
      </View>
      {find.query !== '' && <MatchNavigation find={find} />}
    </View>
  );
}
