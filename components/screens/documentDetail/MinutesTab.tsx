import { memo, type ReactElement, type ReactNode } from 'react';

import type { GroupDocument } from '~/api/model/document';
import { DocumentBody } from '~/components/shared/markdown/DocumentBody';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useRecordingProgress } from '~/hooks/useRecordingProgress';
import { parseBody } from '~/lib/markdown/parseBody';
import type { SegmentReference } from '~/lib/transcript/findSegment';

import { DocumentClassification } from '../classification/DocumentClassification';
import { ProcessingCard } from '../record/ProcessingCard';
import { RelatedDocuments } from '../search/RelatedDocuments';
import { DocumentTasks } from '../tasks/DocumentTasks';
import { ConflictNotice } from '../versions/ConflictNotice';
import { MinutesSkeleton } from './MinutesSkeleton';
import { NoSpeechView } from './NoSpeechView';
import { ReferencedSources } from './ReferencedSources';

interface MinutesProps {
  document: GroupDocument;
  onOpenReference: (reference: SegmentReference) => void;
}

interface MinutesTabProps extends MinutesProps {
  /** Scrolls with the content. */
  header: ReactNode;
}

function PendingMinutes({ document }: Pick<MinutesProps, 'document'>): ReactElement | null {
  const progress = useRecordingProgress(document.groupId, document.id);
  return progress?.error ? null : <MinutesSkeleton />;
}

const Minutes = memo(function Minutes({ document, onOpenReference }: MinutesProps): ReactElement {
  const { id: documentId, groupId, body, keywords, segmentCount } = document;
  const hasTimedTranscript = segmentCount !== null && document.hasTimestamps;

  function openTime(timeMs: number): void {
    onOpenReference({ timeMs });
  }

  if (segmentCount === 0 && parseBody(body).every(({ blocks }) => blocks.length === 0)) {
    return <NoSpeechView groupId={groupId} documentId={documentId} />;
  }
  return (
    <>
      <DocumentBody
        body={body}
        keywords={keywords}
        onSeek={hasTimedTranscript ? openTime : undefined}
      />
      <DocumentTasks groupId={groupId} documentId={documentId} onSeek={openTime} />
      <ReferencedSources sources={document.referencedSources} onOpenReference={onOpenReference} />
      <DocumentClassification document={document} />
      <RelatedDocuments groupId={groupId} documentId={documentId} />
    </>
  );
});

export function MinutesTab({ document, header, onOpenReference }: MinutesTabProps): ReactElement {
  const { id: documentId, groupId, recordingId, currentVersion } = document;
  return (
    <ScreenScrollView>
      {header}
      <ConflictNotice groupId={groupId} documentId={documentId} />
      {recordingId !== null && <ProcessingCard groupId={groupId} recordingId={recordingId} />}
      {currentVersion === 0 ? (
        <PendingMinutes document={document} />
      ) : (
        <Minutes document={document} onOpenReference={onOpenReference} />
      )}
    </ScreenScrollView>
  );
}
