import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReferencedSource } from '~/api/model/document';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TimeChip } from '~/components/ui/TimeChip';
import type { SegmentReference } from '~/lib/transcript/findSegment';

interface ReferencedSourcesProps {
  sources: ReferencedSource[];
  onOpenReference: (reference: SegmentReference) => void;
}

export function ReferencedSources({
  sources,
  onOpenReference,
}: ReferencedSourcesProps): ReactElement | null {
  const { t } = useTranslation();

  if (sources.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader title={t('documentDetail.sections.sources')} />
      <ListCard>
        {sources.map(({ title, segmentIndex, startMs }, index) => {
          const openSource =
            segmentIndex === null
              ? undefined
              : (): void => onOpenReference({ segmentIndex, timeMs: startMs ?? undefined });
          return (
            <ListRow
              key={index}
              icon="document-attach"
              title={title}
              onPress={startMs === null ? openSource : undefined}
              control={startMs !== null && <TimeChip timeMs={startMs} onPress={openSource} />}
            />
          );
        })}
      </ListCard>
    </View>
  );
}
