import type { SpeechSegment } from '~/api/model/transcript';
import type { GeneratedActionItem, GeneratedMinutes } from '~/functions/src/clients/types';

/** Returns one-second segments that alternate between two speakers. */
export function createSpeech(texts: string[]): SpeechSegment[] {
  return texts.map((text, index) => ({
    speakerLabel: `SPK${index % 2}`,
    startMs: index * 1000,
    endMs: (index + 1) * 1000,
    text,
  }));
}

export function createMinutesWithTask(fields: Partial<GeneratedActionItem>): GeneratedMinutes {
  const defaults = { assigneeName: null, isSelfAssigned: false, deadlinePhrase: null };
  return {
    title: '주간 회의',
    summary: '예산을 논의했어요.',
    keywords: ['예산', '보고서', '출시'],
    sections: [{ key: 'decisions', points: [{ text: '예산 확정', segmentIndex: 1 }] }],
    actionItems: [{ ...defaults, title: '보고서 보내기', segmentIndex: 1, ...fields }],
    referencedSources: [{ title: '분기 보고서', segmentIndex: 1 }],
  };
}
