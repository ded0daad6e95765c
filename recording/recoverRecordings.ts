import { subMilliseconds } from 'date-fns';

import { audioFormatSchema, type MediaKey } from '~/api/model/recording';
import type { FileEntry } from '~/platform/files/types';

import { AudioAssembler, getRecordedFields } from './AudioAssembler';
import { createLocalRecording, DEFAULT_RECORDING_OPTIONS, getAudioPath } from './localRecording';
import { listRecordingPaths } from './LocalRecordingRepository';
import { readAdtsFile } from './readAdtsFile';
import type { RecordingContext } from './types';

/** No group has this id, so Group list asks the user where such a recording belongs. */
const UNKNOWN_GROUP_ID = 'unknown';

async function finishInterruptedRecording(
  recordingId: string,
  context: RecordingContext
): Promise<boolean> {
  const assembler = new AudioAssembler(recordingId, context);
  await assembler.loadAudioLength();
  return assembler.finishRecording();
}

async function listOrphanedFiles(
  directoryPath: string,
  { fileStore, repository }: RecordingContext
): Promise<FileEntry[]> {
  const knownPaths = new Set(repository.listRecordings().flatMap(listRecordingPaths));
  return (await fileStore.listFiles(directoryPath)).filter(({ path }) => !knownPaths.has(path));
}

/** Creates a record for audio that has lost its own, and deletes any other file. */
async function restoreRecord(
  { path, byteCount, modifiedAt }: FileEntry,
  context: RecordingContext
): Promise<void> {
  const { fileStore, repository } = context;
  const [, groupId, id, extension] = /\/([\w-]+)\/([\w-]+)\.(\w+)$/.exec(path) ?? [];
  const audioFormat = audioFormatSchema.safeParse(extension).data;
  const { durationMs, isValid } = await readAdtsFile(fileStore, path);
  const isEmpty = isValid && durationMs === 0;
  if (!groupId || !id || !audioFormat || isEmpty) {
    await fileStore.deleteFile(path);
    return;
  }

  const startedAt = subMilliseconds(modifiedAt, durationMs);
  const options = DEFAULT_RECORDING_OPTIONS;
  await repository.saveRecording({
    ...createLocalRecording({ id, groupId, title: null, options, startedAt, audioFormat }, context),
    ...getRecordedFields(path, { byteCount, durationMs }),
  });
}

/**
 * Loads the stored recordings, completes those that a crash interrupted, and returns the keys of
 * the latter. Nothing else may use the account's audio files until it has settled.
 */
export async function recoverRecordings(context: RecordingContext): Promise<MediaKey[]> {
  const { userId, fileStore, microphone, repository, generateId, reportError } = context;
  const recoveredKeys: MediaKey[] = [];
  await repository.loadRecordings();

  for (const { id, groupId, state, localPath } of repository.listRecordings()) {
    if (state === 'capturing') {
      if ((await finishInterruptedRecording(id, context).catch(reportError)) === true) {
        recoveredKeys.push({ groupId, recordingId: id });
      }
    } else if ((await fileStore.getByteCount(localPath)) === 0) {
      await repository.deleteRecording(id);
    }
  }

  for (const { path } of await listOrphanedFiles(microphone.partDirectory, context)) {
    const location = { ownerId: userId, groupId: UNKNOWN_GROUP_ID, id: generateId() };
    await fileStore.moveFile(path, getAudioPath({ ...location, audioFormat: 'aac' }));
  }
  for (const file of await listOrphanedFiles(userId, context)) {
    await restoreRecord(file, context).catch(reportError);
  }
  return recoveredKeys;
}
