import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import { AppText } from '~/components/ui/AppText';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useProjects } from '~/hooks/useClassification';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useDurationFormatter } from '~/hooks/useDurationFormatter';

import { SpeakerAvatar } from './SpeakerAvatar';
import { type DisplayedSpeaker, useSpeakers } from './useSpeakers';

const MAX_AVATAR_COUNT = 4;

interface DocumentHeadingProps {
  document: GroupDocument;
  isPending: boolean;
  /** Draws only the first line of the title. */
  isCompact?: boolean;
}

function SpeakerAvatars({ speakers }: { speakers: DisplayedSpeaker[] }): ReactElement {
  const { t } = useTranslation();
  const names = speakers.map(({ displayName }) => displayName).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('documentDetail.speakers.listLabel', { names })}
      className="flex-row items-center gap-0.5">
      {speakers.slice(0, MAX_AVATAR_COUNT).map((speaker) => (
        <SpeakerAvatar key={speaker.label} speaker={speaker} size={24} />
      ))}
      {speakers.length > MAX_AVATAR_COUNT && (
        <AppText variant="label" color="muted" className="pl-0.5">
          +{speakers.length - MAX_AVATAR_COUNT}
        </AppText>
      )}
    </View>
  );
}

export function DocumentHeading({
  document,
  isPending,
  isCompact = false,
}: DocumentHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const formatDuration = useDurationFormatter();
  const speakers = useSpeakers(document);
  const { groupId, projectId, title, createdAt, durationSec } = document;
  const project = useProjects(groupId).data?.find(({ id }) => id === projectId);
  const details = compact([
    formatDate(createdAt, 'weekdayDate'),
    durationSec !== null && formatDuration(durationSec),
    project?.name,
  ]);

  return (
    <View className="gap-0.5">
      <AppText role="heading" variant="title" numberOfLines={isCompact ? 1 : undefined}>
        {title || t('documentDetail.untitled')}
      </AppText>
      {!isCompact && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="caption" color="muted" className="shrink grow">
            {details.join(' · ')}
          </AppText>
          {isPending && <PendingBadge />}
          {speakers.length > 0 && <SpeakerAvatars speakers={speakers} />}
        </View>
      )}
    </View>
  );
}
