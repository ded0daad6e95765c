import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKey } from '~/api/model/document';
import {
  linkSpeakerCallable,
  renameSpeakerCallable,
  speakerNameSchema,
} from '~/api/model/transcriptEditing';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { OptionRow } from '~/components/ui/OptionRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useCallable } from '~/hooks/useCallable';
import { useDurationFormatter } from '~/hooks/useDurationFormatter';
import { useMembers } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';

import type { DisplayedSpeaker } from '../useSpeakers';

interface SpeakerSheetsProps {
  documentKey: DocumentKey;
  speaker: DisplayedSpeaker;
  talkPercentage: number;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows a speaker's talk time, and renames the speaker or links them to a member. */
export function SpeakerSheets({
  documentKey,
  speaker,
  talkPercentage,
  isVisible,
  onClose,
}: SpeakerSheetsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatDuration = useDurationFormatter();
  const { data: members = [] } = useMembers(documentKey.groupId);
  const getMemberLabel = useMemberLookup(documentKey.groupId);
  const renameSpeaker = useCallable(renameSpeakerCallable);
  const linkSpeaker = useCallable(linkSpeakerCallable);
  const [isRenaming, setIsRenaming] = useState(false);
  // A link assigns tasks, so choosing a member needs a second tap to take effect.
  const [chosenMemberId, setChosenMemberId] = useState<string | null>(null);

  const speakerKey = { ...documentKey, speakerLabel: speaker.label };
  const memberId = chosenMemberId ?? speaker.userId;
  const isLinked = memberId !== null && memberId === speaker.userId;
  const talkTime = speaker.talkTimeMs > 0 ? ` · ${formatDuration(speaker.talkTimeMs / 1000)}` : '';

  function closeSheet(): void {
    setChosenMemberId(null);
    onClose();
  }

  function startRenaming(): void {
    closeSheet();
    setIsRenaming(true);
  }

  const { runAction: toggleLink, isRunning } = useToastAction(async () => {
    await linkSpeaker({ ...speakerKey, memberId: isLinked ? null : memberId });
    closeSheet();
  });

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={speaker.displayName}
        onClose={closeSheet}
        footer={
          <Button
            label={t(isLinked ? 'documentDetail.speakers.unlink' : 'documentDetail.speakers.link')}
            variant={isLinked ? 'secondary' : 'primary'}
            disabled={memberId === null || !isOnline}
            isLoading={isRunning}
            onPress={toggleLink}
          />
        }>
        <NetworkRequiredNotice />
        <ListCard>
          <ListRow
            icon="pie-chart"
            title={t('documentDetail.speakers.talkShare')}
            value={`${talkPercentage}%${talkTime}`}
          />
          <ListRow
            icon="pencil"
            title={t('documentDetail.speakers.rename')}
            disabled={!isOnline}
            onPress={startRenaming}
          />
        </ListCard>
        <SectionHeader title={t('documentDetail.speakers.linkTitle')} />
        <AppText variant="caption" color="muted" className="-mt-2 px-1">
          {t('documentDetail.speakers.linkHint')}
        </AppText>
        <ListCard role="radiogroup" aria-label={t('documentDetail.speakers.linkTitle')}>
          {members.map(({ userId, displayName }) => (
            <OptionRow
              key={userId}
              leading={<Avatar size={28} {...getMemberLabel(userId)} />}
              title={displayName}
              isSelected={userId === memberId}
              onPress={() => setChosenMemberId(userId)}
            />
          ))}
        </ListCard>
      </BottomSheet>
      <TextPromptSheet
        isVisible={isRenaming}
        title={t('documentDetail.speakers.rename')}
        label={t('documentDetail.speakers.nameLabel')}
        initialValue={speaker.name ?? ''}
        placeholder={speaker.displayName}
        schema={speakerNameSchema}
        onSubmit={(name) => renameSpeaker({ ...speakerKey, name })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
