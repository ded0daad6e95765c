import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '~/components/shared/useToastAction';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useToast } from '~/components/ui/useToast';
import { useGroups } from '~/hooks/useGroups';
import { useExportAudio } from '~/hooks/useLocalRecordings';
import { useSession } from '~/hooks/useSession';
import type { LocalRecording } from '~/recording/localRecording';

interface UnsentRecordingSheetsProps {
  recording: LocalRecording;
  isVisible: boolean;
  onClose: () => void;
}

/** Offers to move, export or delete a recording whose group is no longer available. */
export function UnsentRecordingSheets({
  recording,
  isVisible,
  onClose,
}: UnsentRecordingSheetsProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useToast();
  const { uploadQueue, deleteRecording } = useSession().recording;
  const { data: groups = [] } = useGroups();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);

  const exportAction = useToastAction(useExportAudio());
  const moveAction = useToastAction(async (groupId: string) => {
    await uploadQueue.moveRecording(recording.id, groupId);
    showToast({ message: t('record.unsent.moved'), tone: 'success' });
  });
  const deleteAction = useToastAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('record.unsent.deleteTitle'),
      message: t('record.unsent.deleteMessage', { title: recording.documentTitle }),
    });
    if (isConfirmed) {
      await deleteRecording(recording.id);
    }
  });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={recording.documentTitle}
        onClose={onClose}
        actions={[
          {
            label: t('record.unsent.move'),
            icon: 'swap-horizontal',
            disabled: groups.length === 0,
            description: groups.length === 0 ? t('record.unsent.noGroups') : undefined,
            onPress: () => setIsChoosingGroup(true),
          },
          {
            label: t('record.exportAudio'),
            icon: 'share-outline',
            onPress: () => exportAction.runAction(recording),
          },
          {
            label: t('common.delete'),
            icon: 'trash',
            tone: 'danger',
            onPress: deleteAction.runAction,
          },
        ]}
      />
      <OptionSheet
        isVisible={isChoosingGroup}
        title={t('record.unsent.move')}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onSelect={moveAction.runAction}
        onClose={() => setIsChoosingGroup(false)}
        footer={<InlineNotice tone="info" message={t('record.unsent.moveHint')} />}
      />
    </>
  );
}
