import type { DocumentKey } from '~/api/model/document';
import { getEntityPath } from '~/api/model/paths';
import type { Task } from '~/api/model/task';
import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { readAudioFile } from '~/functions/src/recordings/audioFile';
import { putProcessedAudio } from '~/functions/src/recordings/audioObjects';

import { adminFirestore } from './admin';
import { generateTestId } from './generateTestId';
import { createMeetingData, type MeetingDefinition } from './meetingData';
import { createSilentAdts } from './silentAudio';

interface MeetingOptions extends Omit<MeetingDefinition, 'documentId'> {
  /** Stores silent audio of this duration. Without it, the meeting has no audio. */
  audioDurationMs?: number;
}

/** Writes a processed meeting without running the processing stages. */
export async function writeMeeting({
  audioDurationMs,
  ...definition
}: MeetingOptions): Promise<DocumentKey> {
  const { groupId } = definition;
  const documentId = generateTestId('meeting');
  const recording = { ...definition.recording };
  if (audioDurationMs) {
    const file = await readAudioFile(createSilentAdts(audioDurationMs), Infinity);
    recording.remoteKey = await putProcessedAudio(
      { groupId, recordingId: documentId },
      file,
      new FakeObjectStorage()
    );
  }

  const batch = adminFirestore.batch();
  for (const [path, fields] of Object.entries(
    createMeetingData({ ...definition, documentId, recording })
  )) {
    batch.create(adminFirestore.doc(path), fields);
  }
  await batch.commit();
  return { groupId, documentId };
}

/** Writes an unassigned task that `SPK1` took on in the meeting, and returns its reference. */
export async function writeSpeakerTask(
  documentKey: DocumentKey,
  ownerId: string,
  fields: Partial<Task> = {}
) {
  const reference = adminFirestore.doc(
    getEntityPath(documentKey.groupId, 'tasks', generateTestId('task'))
  );
  await reference.create({
    ...documentKey,
    title: 'Send the report',
    dueAt: null,
    remindAt: null,
    done: false,
    ownerId,
    createdBy: ownerId,
    createdAt: new Date(),
    assigneeId: null,
    assignedBy: null,
    segmentIndex: 1,
    sourceStartMs: 10_400,
    assigneeSpeakerLabel: 'SPK1',
    ...fields,
  });
  return reference;
}
