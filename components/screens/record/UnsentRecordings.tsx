import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessingProgress } from '~/components/shared/ProcessingProgress';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useGroups, useIsMember } from '~/hooks/useGroups';
import { useLocalRecordings } from '~/hooks/useLocalRecordings';
import { formatClockTime } from '~/lib/time/clockTime';
import { isUnsent, type LocalRecording } from '~/recording/localRecording';

import { UnsentRecordingSheets } from './UnsentRecordingSheets';

function UnsentRecordingCard({ recording }: { recording: LocalRecording }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, groupId, state, documentTitle, durationSec } = recording;
  const isMember = useIsMember(groupId).data ?? state !== 'group-unavailable';
  const groupName = useGroups().data?.find((group) => group.id === groupId)?.name;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openRecording(): void {
    if (isMember) {
      navigation.navigate('DocumentDetail', { groupId, documentId: id });
    } else {
      setIsSheetVisible(true);
    }
  }

  return (
    <>
      <Card className="gap-3" onPress={openRecording}>
        <View className="flex-row items-center gap-3">
          {!isLargeText && <IconTile icon={isMember ? 'cloud-upload' : 'cloud-offline'} />}
          <View className="flex-1">
            <AppText variant="rowTitle" numberOfLines={2}>
              {documentTitle}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {compact([formatClockTime(durationSec * 1000), groupName]).join(' · ')}
            </AppText>
          </View>
          <Icon
            name={isMember ? 'chevron-forward' : 'ellipsis-horizontal'}
            size={18}
            color="muted"
          />
        </View>
        {isMember ? (
          <ProcessingProgress groupId={groupId} recordingId={id} />
        ) : (
          <AppText variant="caption" color="danger">
            {t('record.unsent.groupUnavailable')}
          </AppText>
        )}
      </Card>
      <UnsentRecordingSheets
        recording={recording}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Lists the recordings, of any group, whose only copy is on this phone. */
export function UnsentRecordings(): ReactElement | null {
  const { t } = useTranslation();
  const recordings = useLocalRecordings().filter(isUnsent);
  if (recordings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('record.unsent.title')} />
      {recordings.map((recording) => (
        <UnsentRecordingCard key={recording.id} recording={recording} />
      ))}
    </>
  );
}
