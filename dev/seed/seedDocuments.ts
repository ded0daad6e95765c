import { addHours, addMinutes, startOfToday, subDays } from 'date-fns';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollectionPath, getDocumentSubcollectionPath } from '~/api/model/paths';
import { taskSchema } from '~/api/model/task';
import { listEntities } from '~/functions/src/common/entities';
import {
  getDocumentReference,
  getTombstoneReference,
  requireDocument,
} from '~/functions/src/common/recordingEntities';
import type { ProcessingClients } from '~/functions/src/processing/types';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';

import { FakeMinutesGenerator } from '../functions/clients/FakeMinutesGenerator';
import { FakeObjectStorage } from '../functions/clients/FakeObjectStorage';
import { FakeTranslator } from '../functions/clients/FakeTranslator';
import { FakeJobQueue } from '../functions/FakeJobQueue';
import { getSampleScript } from '../samples/scripts';
import type { SampleScript } from '../samples/types';
import { SEED_MEETINGS, type SeedMeeting } from './meetings';
import { enqueueTranscription, readSampleAudio, writeRecording } from './writeRecording';

/** Tasks that were due earlier than this are done, which leaves a few overdue ones. */
const OPEN_TASK_AGE_DAYS = 3;

function createClients(script: SampleScript): ProcessingClients {
  return {
    getObjectStorage: () => new FakeObjectStorage(),
    getTranscriber: () => ({ transcribeAudio: () => Promise.resolve(script.segments) }),
    getMinutesGenerator: () => new FakeMinutesGenerator(),
    getTranslator: () => new FakeTranslator(),
  };
}

async function isSeeded({ groupId, scriptId }: SeedMeeting): Promise<boolean> {
  const snapshots = await getFirestore().getAll(
    getDocumentReference(groupId, scriptId),
    getTombstoneReference(groupId, scriptId)
  );
  return snapshots.some((snapshot) => snapshot.exists);
}

async function nameSpeakers(
  { groupId, speakerUserIds }: SeedMeeting,
  script: SampleScript
): Promise<void> {
  const identityByLabel = new Map(
    speakerUserIds.map((userId, index) => [
      `SPK${index}`,
      { userId, name: script.speakerNames[index] },
    ])
  );
  const { speakers } = await requireDocument(groupId, script.id);
  await getDocumentReference(groupId, script.id).update({
    speakers: speakers.map((speaker) => ({ ...speaker, ...identityByLabel.get(speaker.label) })),
  });
}

/** Dates the minutes and tasks as if they had been generated at `createdAt`. */
async function backdateResults({ groupId, scriptId }: SeedMeeting, createdAt: Date): Promise<void> {
  const firestore = getFirestore();
  const versions = firestore.collection(
    getDocumentSubcollectionPath(groupId, scriptId, 'versions')
  );
  const tasks = firestore.collection(getCollectionPath(groupId, 'tasks'));
  const batch = firestore
    .batch()
    .update(getDocumentReference(groupId, scriptId), { updatedAt: createdAt })
    .update(versions.doc('1'), { createdAt });

  const cutoffDate = subDays(startOfToday(), OPEN_TASK_AGE_DAYS);
  for (const { id, dueAt } of await listEntities(
    tasks.where('documentId', '==', scriptId),
    taskSchema
  )) {
    batch.update(tasks.doc(id), { createdAt, done: dueAt !== null && dueAt < cutoffDate });
  }
  await batch.commit();
}

async function seedMeeting(meeting: SeedMeeting): Promise<void> {
  const script = getSampleScript(meeting.scriptId);
  const mediaKey = { groupId: meeting.groupId, recordingId: script.id };
  const startedAt = addHours(subDays(startOfToday(), meeting.daysAgo), meeting.startHour);
  const clients = createClients(script);
  const queue = new FakeJobQueue({ clients });

  await clients
    .getObjectStorage()
    .putObject(getUploadKey(mediaKey), readSampleAudio(script.id), 'audio/aac');
  await writeRecording({
    ...mediaKey,
    ownerId: meeting.ownerId,
    template: script.template,
    projectId: meeting.projectId,
    language: script.language,
    translateTo: meeting.translateTo,
    startedAt,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    bookmarks: script.segments
      .filter((_, index) => meeting.bookmarkedSegmentIndexes.includes(index))
      .map((segment) => segment.startMs),
  });
  await enqueueTranscription(mediaKey, queue);
  await queue.deliverNextJob();
  // Speakers are linked before the minutes stage, which then assigns their "I'll do it" tasks.
  await nameSpeakers(meeting, script);
  await queue.deliverAllJobs();
  await backdateResults(meeting, addMinutes(startedAt, 5));
}

/** Runs each sample meeting through the processing stages in this process. */
export async function seedDocuments(): Promise<void> {
  for (const meeting of SEED_MEETINGS) {
    if (!(await isSeeded(meeting))) {
      await seedMeeting(meeting);
    }
  }
}
