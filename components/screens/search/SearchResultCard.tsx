import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchLine, SearchResult } from '~/api/model/search';
import { TEMPLATE_ICONS } from '~/components/shared/templateIcons';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { Card } from '~/components/ui/Card';
import { HighlightedText } from '~/components/ui/HighlightedText';
import { IconTile } from '~/components/ui/IconTile';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { findWordRanges } from '~/lib/search/findMatches';
import { formatClockTime } from '~/lib/time/clockTime';

interface SearchResultCardProps {
  result: SearchResult;
  query: string;
  isPending: boolean;
  onPress: () => void;
}

/** Names where a snippet comes from, unless that is the body. */
function SnippetSource({
  snippet: { source, startMs },
}: {
  snippet: SearchLine;
}): ReactElement | null {
  const { t } = useTranslation();
  if (source === 'body' || source === 'heading') {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge tone="neutral" label={t(`search.results.sources.${source}`)} />
      {startMs !== null && <Badge icon="play" label={formatClockTime(startMs)} />}
    </View>
  );
}

export function SearchResultCard({
  result: { title, template, createdAt, snippet },
  query,
  isPending,
  onPress,
}: SearchResultCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isLargeText = useIsLargeText();
  const templateName = t(`common.templates.${template}`);

  return (
    <Card testID="search-result" onPress={onPress} className="mb-3 gap-2.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={TEMPLATE_ICONS[template]} />}
        <View className="flex-1 gap-0.5">
          <HighlightedText
            variant="rowTitle"
            text={title || t('documentDetail.untitled')}
            ranges={findWordRanges(title, query)}
          />
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="caption" color="muted" className="shrink">
              {`${templateName} · ${formatDate(createdAt, 'date')}`}
            </AppText>
            {isPending && <PendingBadge />}
          </View>
        </View>
      </View>
      {snippet && (
        <>
          <HighlightedText
            variant="caption"
            color="muted"
            numberOfLines={isLargeText ? 6 : 3}
            text={snippet.text}
            ranges={findWordRanges(snippet.text, query)}
          />
          <SnippetSource snippet={snippet} />
        </>
      )}
    </Card>
  );
}
