import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '~/api/model/ask';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { PressableBox } from '~/components/ui/PressableBox';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useGroup } from '~/hooks/useGroups';
import { formatClockTime } from '~/lib/time/clockTime';

interface CitationRowProps {
  citation: Citation;
  citationNumber: number;
  showsGroupName: boolean;
}

export function CitationRow({
  citation,
  citationNumber,
  showsGroupName,
}: CitationRowProps): ReactElement {
  const { groupId, documentId, speakerName, quote, segmentIndex, startMs } = citation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const isLargeText = useIsLargeText();
  const { data: group } = useGroup(groupId);

  const documentTitle = citation.documentTitle || t('documentDetail.untitled');
  const time = startMs === null ? null : formatClockTime(startMs);
  const caption = compact([
    showsGroupName && group?.name,
    formatDate(citation.meetingDate, 'weekdayDate'),
  ]).join(' · ');
  const attributedQuote = compact([speakerName, `“${quote}”`]).join(': ');
  const labelParts = [
    t('search.ask.citation', { citationNumber }),
    documentTitle,
    caption,
    time,
    attributedQuote,
  ];

  function openCitation(): void {
    const position = segmentIndex === null ? { timeMs: startMs ?? undefined } : { segmentIndex };
    navigation.navigate('DocumentDetail', { groupId, documentId, ...position });
  }

  return (
    <PressableBox
      aria-label={compact(labelParts).join(', ')}
      onPress={openCitation}
      className="gap-1.5 py-3">
      <View className={isLargeText ? 'gap-1' : 'flex-row items-start gap-2'}>
        <Badge label={String(citationNumber)} />
        <View className="shrink grow">
          <AppText weight="semibold" numberOfLines={isLargeText ? 4 : 2}>
            {documentTitle}
          </AppText>
          <AppText variant="label" weight="regular" color="muted">
            {caption}
          </AppText>
        </View>
        {time !== null && <Badge icon="play" label={time} />}
      </View>
      <AppText variant="caption" color="muted" numberOfLines={isLargeText ? 8 : 4}>
        {attributedQuote}
      </AppText>
    </PressableBox>
  );
}
