import type { ContentLanguage, SpokenLanguage } from '~/api/model/language';
import type { Template } from '~/api/model/template';

import audioTimings from './audio/timings.json';
import { launchFollowUp } from './meetings/launchFollowUp';
import { launchPlan } from './meetings/launchPlan';
import { onboardingBrainstorm } from './meetings/onboardingBrainstorm';
import { statisticsLecture } from './meetings/statisticsLecture';
import { tradeShow } from './meetings/tradeShow';
import { userInterview } from './meetings/userInterview';
import type { LineTiming, SampleMeeting, SampleScript } from './types';

/** The duration of each line in a script that has no audio. */
const DEFAULT_LINE_DURATION_MS = 5_000;

const TIMINGS_BY_SCRIPT_ID: Partial<Record<string, LineTiming[]>> = audioTimings;

function createScript(
  language: ContentLanguage,
  name: string,
  meeting: SampleMeeting
): SampleScript {
  const id = `${language}-${name}`;
  const segments = meeting.lines.map(({ speakerIndex, ...translations }, lineIndex) => {
    const text = translations[language];
    if (text === undefined) {
      throw new Error(`Sample script id=${id} has no text at lineIndex=${lineIndex}`);
    }
    const timing = TIMINGS_BY_SCRIPT_ID[id]?.[lineIndex] ?? {
      startMs: lineIndex * DEFAULT_LINE_DURATION_MS,
      endMs: (lineIndex + 1) * DEFAULT_LINE_DURATION_MS,
    };
    return { speakerLabel: `SPK${speakerIndex}`, ...timing, text, translations };
  });

  return {
    id,
    language,
    template: meeting.template,
    speakerNames: meeting.speakerNames[language] ?? [],
    durationMs: Math.max(...segments.map((segment) => segment.endMs)),
    segments,
  };
}

export const SAMPLE_SCRIPTS: SampleScript[] = [
  ...(['ko', 'en'] as const).flatMap((language) => [
    createScript(language, 'minutes', launchPlan),
    createScript(language, 'follow-up', launchFollowUp),
    createScript(language, 'brainstorm', onboardingBrainstorm),
    createScript(language, 'interview', userInterview),
    createScript(language, 'lecture', statisticsLecture),
  ]),
  createScript('ja', 'minutes', tradeShow),
  createScript('zh', 'minutes', tradeShow),
];

export function getSampleScript(id: string): SampleScript {
  const script = SAMPLE_SCRIPTS.find((candidate) => candidate.id === id);
  if (!script) {
    throw new Error(`No sample script has id=${id}`);
  }
  return script;
}

/** Returns the script for a recording's options, or the language's `minutes` script. */
export function selectSampleScript(
  spokenLanguage: SpokenLanguage,
  template: Template
): SampleScript {
  const language = spokenLanguage === 'auto' ? 'ko' : spokenLanguage;
  return (
    SAMPLE_SCRIPTS.find((script) => script.id === `${language}-${template}`) ??
    getSampleScript(`${language}-minutes`)
  );
}
