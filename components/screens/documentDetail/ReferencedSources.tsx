import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReferencedSource } from '~/api/model/document';
import { TimedText } from '~/components/shared/markdown/TimedText';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TimeChip } from '~/components/ui/TimeChip';
import type { SegmentReference } from '~/lib/transcript/findSegment';

interface SourceRowProps {
  source: ReferencedSource;
  onOpenReference: (reference: SegmentReference) => void;
}

interface ReferencedSourcesProps extends Pick<SourceRowProps, 'onOpenReference'> {
  sources: ReferencedSource[];
}

function SourceRow({
  source: { title, segmentIndex, startMs },
  onOpenReference,
}: SourceRowProps): ReactElement {
  if (startMs === null) {
    return (
      <ListRow
        icon="document-attach"
        title={title}
        onPress={segmentIndex === null ? undefined : () => onOpenReference({ segmentIndex })}
      />
    );
  }
  return (
    <View className="min-h-12 flex-row items-center gap-3 py-2.5">
      <Icon name="document-attach" size={20} color="gradient" />
      <TimedText
        time={<TimeChip timeMs={startMs} onPress={() => onOpenReference({ timeMs: startMs })} />}>
        <AppText>{title}</AppText>
      </TimedText>
    </View>
  );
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
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} onOpenReference={onOpenReference} />
        ))}
      </ListCard>
    </View>
  );
}
