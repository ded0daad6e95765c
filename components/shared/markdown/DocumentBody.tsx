import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { parseBody } from '~/lib/markdown/parseBody';

import { BlockList } from './BlockList';

interface DocumentBodyProps {
  body: string;
  /** Drawn under the summary, or above the sections when the body has no summary. */
  keywords?: string[];
  /** Without it, a point's time is a plain label. */
  onSeek?: (timeMs: number) => void;
}

function KeywordList({ keywords }: { keywords: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="list"
      aria-label={t('documentDetail.body.keywords')}
      className="flex-row flex-wrap gap-1.5">
      {keywords.map((keyword) => (
        <View key={keyword} role="listitem" className="max-w-full">
          <Chip label={keyword} />
        </View>
      ))}
    </View>
  );
}

/** Draws a Markdown body as one card for each section. */
export function DocumentBody({ body, keywords = [], onSeek }: DocumentBodyProps): ReactElement {
  const sections = useMemo(() => parseBody(body), [body]);
  const keywordList = keywords.length > 0 && <KeywordList keywords={keywords} />;

  return (
    <View className="gap-3">
      {!sections.some(({ isSummary }) => isSummary) && keywordList}
      {sections.length === 0 && (
        <Card>
          <BlockList blocks={[]} />
        </Card>
      )}
      {sections.map(({ heading, isSummary, blocks }, index) =>
        isSummary ? (
          <Card key={index} testID="summary" className="gap-2.5">
            <View className="flex-row items-center gap-1.5">
              <Icon name="sparkles" size={17} color="gradient" />
              <AppText role="heading" variant="rowTitle" className="shrink">
                {heading}
              </AppText>
            </View>
            <BlockList blocks={blocks} onSeek={onSeek} />
            {keywordList}
          </Card>
        ) : (
          <View key={index} className="gap-3">
            {heading ? <SectionHeader title={heading} /> : null}
            <Card className="py-3.5">
              <BlockList blocks={blocks} onSeek={onSeek} />
            </Card>
          </View>
        )
      )}
    </View>
  );
}
