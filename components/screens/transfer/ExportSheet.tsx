import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import { BottomSheet } from '~/components/ui/BottomSheet';
import type { IconName } from '~/components/ui/Icon';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { Spinner } from '~/components/ui/Spinner';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useSheetAction } from '~/components/ui/useSheetAction';
import type { QueryResult } from '~/hooks/useQuery';
import { useIsOnline } from '~/hooks/useRuntime';
import { useDocumentTasks } from '~/hooks/useTasks';
import { useTranscript } from '~/hooks/useTranscript';

import { EXPORT_FORMATS, type ExportFormat, useDocumentExport } from './useDocumentExport';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  text: 'chatbubble-ellipses',
  markdown: 'logo-markdown',
  pdf: 'document',
};

function getLoadState(
  { data, error }: QueryResult<unknown>,
  isOnline: boolean
): 'loaded' | 'loading' | 'unavailable' {
  if (data !== undefined) {
    return 'loaded';
  }
  return isOnline && !error ? 'loading' : 'unavailable';
}

interface ExportSheetProps {
  document: GroupDocument;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ document, isVisible, onClose }: ExportSheetProps): ReactElement {
  const { groupId, id: documentId, segmentCount } = document;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sheetProps, runAfterDismissal } = useSheetAction(isVisible, onClose);
  const [isTranscriptRequested, setIsTranscriptRequested] = useState(false);
  const hasTranscript = Boolean(segmentCount);

  const tasks = useDocumentTasks(groupId, documentId);
  const transcript = useTranscript(groupId, isVisible && hasTranscript ? documentId : null);
  // Tasks are extracted from a transcript, so a typed document has none to wait for.
  const tasksState = hasTranscript ? getLoadState(tasks, isOnline) : 'loaded';
  const transcriptState = getLoadState(transcript, isOnline);
  const includesTranscript = isTranscriptRequested && transcriptState !== 'unavailable';
  const isLoading =
    tasksState === 'loading' || (includesTranscript && transcriptState === 'loading');
  const segments = includesTranscript ? transcript.data : undefined;
  const exportDocument = useDocumentExport(document, tasks.data ?? [], segments ?? []);

  return (
    <BottomSheet title={t('transfer.export.title')} {...sheetProps}>
      {hasTranscript && (
        <ListCard>
          <SwitchRow
            title={t('transfer.export.includeTranscript')}
            subtitle={
              transcriptState === 'unavailable'
                ? t('transfer.export.transcriptNotCached')
                : undefined
            }
            disabled={transcriptState === 'unavailable'}
            value={includesTranscript}
            onValueChange={setIsTranscriptRequested}
          />
        </ListCard>
      )}
      {tasksState === 'unavailable' && (
        <InlineNotice tone="info" message={t('transfer.export.tasksNotCached')} />
      )}
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`transfer.export.formats.${format}.title`)}
            subtitle={t(`transfer.export.formats.${format}.description`)}
            disabled={isLoading}
            trailing={isLoading ? <Spinner /> : undefined}
            onPress={() => runAfterDismissal(() => exportDocument(format))}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
