import { isToday, isYesterday } from 'date-fns';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import { ProcessingProgress } from '~/components/shared/ProcessingProgress';
import { TEMPLATE_ICONS } from '~/components/shared/templateIcons';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useDurationFormatter } from '~/hooks/useDurationFormatter';
import { useIsLocalOnly } from '~/hooks/useLocalRecordings';
import type { TaskTally } from '~/lib/documents/countTasksByDocument';

import { DocumentCardFooter } from './DocumentCardFooter';

interface DocumentCardProps {
  document: GroupDocument;
  isPending: boolean;
  taskTally: TaskTally | undefined;
  onPress: () => void;
}

/** Under the Today and Yesterday headings, the caption gives the time instead of the date. */
function useCaption({ template, createdAt, speakers, durationSec }: GroupDocument): string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const formatDuration = useDurationFormatter();
  const duration = durationSec === null ? null : formatDuration(durationSec);

  return compact([
    t(`common.templates.${template}`),
    formatDate(createdAt, isToday(createdAt) || isYesterday(createdAt) ? 'time' : 'date'),
    speakers.length > 0 ? t('documents.speakerCount', { count: speakers.length }) : duration,
  ]).join(' · ');
}

export function DocumentCard({
  document,
  isPending,
  taskTally,
  onPress,
}: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, groupId, title, template, summary, currentVersion } = document;
  const isLargeText = useIsLargeText();
  const isLocalOnly = useIsLocalOnly(id);
  const caption = useCaption(document);
  const isProcessing = currentVersion === 0;

  return (
    <Card testID="document-card" onPress={onPress} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={isProcessing ? 'mic' : TEMPLATE_ICONS[template]} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
            {title || t('documentDetail.untitled')}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="caption" color="muted" className="shrink">
              {caption}
            </AppText>
            {(isPending || isLocalOnly) && <PendingBadge />}
          </View>
        </View>
      </View>
      {isProcessing && <ProcessingProgress groupId={groupId} recordingId={id} />}
      {summary !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {summary}
        </AppText>
      )}
      <DocumentCardFooter document={document} taskTally={taskTally} />
    </Card>
  );
}
