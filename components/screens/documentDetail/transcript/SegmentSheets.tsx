import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKey } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';
import {
  correctSegmentSpeakerCallable,
  correctSegmentTextCallable,
  segmentTextSchema,
} from '~/api/model/transcriptEditing';
import { useCopyText } from '~/components/shared/useCopyText';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { ColorDot } from '~/components/ui/ColorDot';
import { OptionSheet, type SheetOption } from '~/components/ui/OptionSheet';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsOnline } from '~/hooks/useRuntime';

import type { DisplayedSpeaker } from '../useSpeakers';

export type SegmentSheetName = 'actions' | 'text' | 'speaker';

interface SegmentSheetsProps {
  documentKey: DocumentKey;
  segment: TranscriptSegment;
  speakers: DisplayedSpeaker[];
  openSheet: SegmentSheetName | null;
  onChangeSheet: (sheetName: SegmentSheetName | null) => void;
}

/** Copies one line, or corrects its text or its speaker. */
export function SegmentSheets({
  documentKey,
  segment,
  speakers,
  openSheet,
  onChangeSheet,
}: SegmentSheetsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const copyText = useCopyText();
  const getErrorMessage = useErrorMessage();
  const correctText = useCallable(correctSegmentTextCallable);
  const correctSpeaker = useCallable(correctSegmentSpeakerCallable);

  const segmentKey = { ...documentKey, segmentIndex: segment.index };
  const networkProps = isOnline ? {} : { disabled: true, description: t('common.needsNetwork') };
  const speakerOptions: SheetOption<string | null>[] = [
    ...speakers.map(({ label, displayName, color }) => ({
      value: label,
      label: displayName,
      leading: <ColorDot color={color} />,
    })),
    {
      value: null,
      label: t('documentDetail.transcript.newSpeaker'),
      leading: <ColorDot color="muted" />,
    },
  ];

  // Not `useToastAction`, which would ignore another line's change while this one is running.
  function changeSpeaker(speakerLabel: string | null): void {
    if (speakerLabel !== segment.speakerLabel) {
      correctSpeaker({ ...segmentKey, speakerLabel }).catch((error: unknown) =>
        showToast({ message: getErrorMessage(error), tone: 'error' })
      );
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={segment.text}
        actions={[
          {
            label: t('documentDetail.transcript.copy'),
            icon: 'copy',
            onPress: () => copyText(segment.text),
          },
          {
            label: t('documentDetail.transcript.correctText'),
            icon: 'create',
            onPress: () => onChangeSheet('text'),
            ...networkProps,
          },
          {
            label: t('documentDetail.transcript.changeSpeaker'),
            icon: 'person',
            onPress: () => onChangeSheet('speaker'),
            ...networkProps,
          },
        ]}
        onClose={() => onChangeSheet(null)}
      />
      <TextPromptSheet
        multiline
        isVisible={openSheet === 'text'}
        title={t('documentDetail.transcript.correctText')}
        label={t('documentDetail.transcript.textLabel')}
        hint={t('documentDetail.transcript.textHint')}
        initialValue={segment.text}
        schema={segmentTextSchema}
        onSubmit={(text) =>
          text === segment.text ? undefined : correctText({ ...segmentKey, text })
        }
        onClose={() => onChangeSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'speaker'}
        title={t('documentDetail.transcript.changeSpeaker')}
        options={speakerOptions}
        value={segment.speakerLabel}
        onSelect={changeSpeaker}
        onClose={() => onChangeSheet(null)}
      />
    </>
  );
}
