import type { ReactElement } from 'react';

import { Avatar } from '~/components/ui/Avatar';

import type { DisplayedSpeaker } from './useSpeakers';

const SINGLE_DIGIT_SUFFIX_PATTERN = / (\d)$/;

interface SpeakerAvatarProps {
  /** Absent for a new speaker whose transcript page arrives before the document. */
  speaker?: DisplayedSpeaker;
  size?: number;
}

export function SpeakerAvatar({ speaker, size }: SpeakerAvatarProps): ReactElement {
  const { name, displayName = '', color = 'muted' } = speaker ?? {};
  // Unnamed speakers share their initial, so the number distinguishes them.
  const speakerNumber = name ? undefined : SINGLE_DIGIT_SUFFIX_PATTERN.exec(displayName)?.[1];
  return <Avatar name={speakerNumber ?? displayName} color={color} size={size} />;
}
