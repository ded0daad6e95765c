import type { Speaker } from '~/api/model/document';
import type { SpeechSegment } from '~/api/model/transcript';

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
