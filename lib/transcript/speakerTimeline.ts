import { countBy, maxBy, range, sum } from 'es-toolkit';

import type { Speaker } from '~/api/model/document';
import type { TranscriptSegment } from '~/api/model/transcript';

/** Consecutive intervals of the audio with the same main speaker. */
interface SpeakerRun {
  /** `null` for silence. */
  speakerLabel: string | null;
  intervalCount: number;
}

/** Divides the audio into `intervalCount` equal intervals, and gives each to who speaks most in it. */
export function getSpeakerRuns(
  segments: TranscriptSegment[],
  durationMs: number,
  intervalCount: number
): SpeakerRun[] {
  const intervalMs = Math.max(durationMs, 1) / intervalCount;
  const intervals = range(intervalCount).map((index) => ({
    startMs: index * intervalMs,
    endMs: (index + 1) * intervalMs,
    talkTimeMsByLabel: new Map<string, number>(),
  }));

  for (const { speakerLabel, startMs, endMs } of segments) {
    const overlappedIntervals = intervals.slice(
      Math.floor(startMs / intervalMs),
      Math.ceil(endMs / intervalMs)
    );
    for (const { talkTimeMsByLabel, ...interval } of overlappedIntervals) {
      const overlapMs = Math.min(endMs, interval.endMs) - Math.max(startMs, interval.startMs);
      talkTimeMsByLabel.set(speakerLabel, (talkTimeMsByLabel.get(speakerLabel) ?? 0) + overlapMs);
    }
  }

  const runs: SpeakerRun[] = [];
  for (const { talkTimeMsByLabel } of intervals) {
    const [speakerLabel = null] =
      maxBy([...talkTimeMsByLabel], ([, talkTimeMs]) => talkTimeMs) ?? [];
    const lastRun = runs.at(-1);
    if (lastRun?.speakerLabel === speakerLabel) {
      lastRun.intervalCount += 1;
    } else {
      runs.push({ speakerLabel, intervalCount: 1 });
    }
  }
  return runs;
}

/** Returns each speaker's percentage of the talk time, or of the lines when there are no times. */
export function getTalkPercentages(speakers: Speaker[], segments: TranscriptSegment[]): number[] {
  const hasTalkTime = speakers.some(({ talkTimeMs }) => talkTimeMs > 0);
  const segmentCounts = countBy(hasTalkTime ? [] : segments, ({ speakerLabel }) =>
    speakers.findIndex(({ label }) => label === speakerLabel)
  );
  const amounts = speakers.map(({ talkTimeMs }, index) => segmentCounts[index] ?? talkTimeMs);
  const totalAmount = Math.max(sum(amounts), 1);
  return amounts.map((amount) => Math.round((100 * amount) / totalAmount));
}
