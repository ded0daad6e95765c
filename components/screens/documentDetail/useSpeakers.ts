import { useMemo } from 'react';

import type { GroupDocument, Speaker } from '~/api/model/document';
import { type ColorToken, getCategoryColor } from '~/components/ui/theme/tokens';
import { useLanguage } from '~/hooks/useRuntime';
import { getSpeakerNames } from '~/lib/transcript/speakerNames';

export interface DisplayedSpeaker extends Speaker {
  displayName: string;
  color: ColorToken;
}

export function useSpeakers({ speakers }: GroupDocument): DisplayedSpeaker[] {
  const language = useLanguage();
  return useMemo(() => {
    const nameByLabel = getSpeakerNames(speakers, language);
    return speakers.map((speaker, index) => ({
      ...speaker,
      displayName: nameByLabel.get(speaker.label) ?? speaker.label,
      color: getCategoryColor(index),
    }));
  }, [speakers, language]);
}

export function findSpeaker(
  speakers: DisplayedSpeaker[],
  speakerLabel: string | null
): DisplayedSpeaker | undefined {
  return speakers.find(({ label }) => label === speakerLabel);
}
