import type { Speaker } from '~/api/model/document';
import type { ContentLanguage } from '~/api/model/language';
import type { SpeechSegment } from '~/api/model/transcript';

const UNNAMED_SPEAKER_PREFIXES: Record<ContentLanguage, string> = {
  ko: '화자',
  en: 'Speaker',
  ja: '話者',
  zh: '说话人',
};

/** Returns an unnamed speaker for each label, in order of first appearance. */
export function createSpeakers(segments: SpeechSegment[]): Speaker[] {
  const talkTimeMsByLabel = new Map<string, number>();
  for (const { speakerLabel, startMs, endMs } of segments) {
    const talkTimeMs = talkTimeMsByLabel.get(speakerLabel) ?? 0;
    talkTimeMsByLabel.set(speakerLabel, talkTimeMs + endMs - startMs);
  }
  return [...talkTimeMsByLabel].map(([label, talkTimeMs]) => ({
    label,
    name: null,
    userId: null,
    talkTimeMs,
  }));
}

/** Returns each speaker's name by label. Unnamed speakers are numbered as the app numbers them. */
export function getSpeakerNames(
  speakers: Speaker[],
  language: ContentLanguage
): Map<string, string> {
  const prefix = UNNAMED_SPEAKER_PREFIXES[language];
  return new Map(
    speakers.map(({ label, name }, index) => [label, name ?? `${prefix} ${index + 1}`])
  );
}

/** Moves the duration of `segment` from its speaker to the speaker with `targetLabel`. */
export function moveTalkTime(
  speakers: Speaker[],
  segment: SpeechSegment,
  targetLabel: string
): Speaker[] {
  const durationMs = segment.endMs - segment.startMs;
  return speakers.map((speaker) => {
    const addedMs = speaker.label === targetLabel ? durationMs : 0;
    const removedMs = speaker.label === segment.speakerLabel ? durationMs : 0;
    return { ...speaker, talkTimeMs: speaker.talkTimeMs + addedMs - removedMs };
  });
}
