import { createNumberedSegments } from '~/tests/support/meetingData';

import { getSpeakerRuns, getTalkPercentages } from './speakerTimeline';

function createSpeakers(...talkTimesMs) {
  return talkTimesMs.map((talkTimeMs, index) => ({ label: `SPK${index}`, talkTimeMs }));
}

describe('getSpeakerRuns', () => {
  it('merges consecutive intervals of a speaker or of silence', () => {
    expect(getSpeakerRuns(createNumberedSegments(2), 40_000, 8)).toEqual([
      { speakerLabel: 'SPK0', intervalCount: 2 },
      { speakerLabel: 'SPK1', intervalCount: 2 },
      { speakerLabel: null, intervalCount: 4 },
    ]);
  });

  it('gives an interval to the speaker with the most talk time in it', () => {
    expect(getSpeakerRuns(createNumberedSegments(4).slice(1), 40_000, 1)).toEqual([
      { speakerLabel: 'SPK1', intervalCount: 1 },
    ]);
  });

  it('returns silence for audio without duration', () => {
    expect(getSpeakerRuns([], 0, 40)).toEqual([{ speakerLabel: null, intervalCount: 40 }]);
  });
});

describe('getTalkPercentages', () => {
  it('divides the talk time', () => {
    expect(getTalkPercentages(createSpeakers(3_000, 1_000), createNumberedSegments(2))).toEqual([
      75, 25,
    ]);
  });

  it('counts lines when the transcript has no times', () => {
    expect(getTalkPercentages(createSpeakers(0, 0, 0), createNumberedSegments(5))).toEqual([
      60, 40, 0,
    ]);
  });
});
