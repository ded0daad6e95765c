import type { ContentLanguage } from '~/api/model/language';
import type { Recording } from '~/api/model/recording';
import type { TranscriptSegment } from '~/api/model/transcript';
import { getSpeakerNames } from '~/lib/transcript/speakerNames';

import type { GeneratedMinutes } from '../clients/types';
import { listMembers } from '../common/membership';
import { requireDocument } from '../common/recordingEntities';
import { storeMinutes } from '../minutes/storeMinutes';
import { validateMinutes } from '../minutes/validateMinutes';
import { listSegments } from '../transcripts/transcriptPages';
import { completeProcessing, createJob, runJobTransaction } from './jobs';
import { getTargetLanguage } from './translateStage';
import type { StageContext } from './types';

/** A recording without speech still gets a version 1, which members can then edit. */
const EMPTY_MINUTES: GeneratedMinutes = {
  title: '',
  summary: '',
  keywords: [],
  sections: [],
  actionItems: [],
  referencedSources: [],
};

function getMinutesLanguage({ language, interfaceLanguage }: Recording): ContentLanguage {
  return language === 'auto' ? interfaceLanguage : language;
}

async function generateMinutes(
  segments: TranscriptSegment[],
  { recording, clients, signal }: StageContext
): Promise<GeneratedMinutes> {
  const [{ speakers }, members] = await Promise.all([
    requireDocument(recording.groupId, recording.id),
    listMembers(recording.groupId),
  ]);
  const language = getMinutesLanguage(recording);
  const nameByLabel = getSpeakerNames(speakers, language);

  return clients.getMinutesGenerator().generateMinutes({
    template: recording.template,
    language,
    memberNames: members.map((member) => member.displayName),
    segments: segments.map(({ index, speakerLabel, text }) => ({
      index,
      speakerLabel: nameByLabel.get(speakerLabel) ?? speakerLabel,
      text,
    })),
    signal,
  });
}

export async function runMinutesStage(context: StageContext): Promise<void> {
  const { job, recording } = context;
  const segments = await listSegments(job.groupId, job.recordingId);
  const hasSpeech = segments.length > 0;
  const generatedMinutes = hasSpeech ? await generateMinutes(segments, context) : EMPTY_MINUTES;
  const minutes = validateMinutes(generatedMinutes, segments);

  await runJobTransaction(job, async (transaction) => {
    await storeMinutes(recording, minutes, getMinutesLanguage(recording), transaction);
    if (hasSpeech && getTargetLanguage(recording) !== null) {
      createJob(job, { stage: 'translate' }, transaction);
    } else {
      completeProcessing(job, transaction);
    }
  });
}
