import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import type { AudioFormat } from '~/api/model/recording';

import { getRecordedFields } from './AudioAssembler';
import { createLocalRecording, type RecordingRequest } from './localRecording';
import type { RecordingContext } from './types';

export interface AudioImport extends RecordingRequest {
  sourceUri: string;
  audioFormat: AudioFormat;
  durationSec: number;
  startedAt: Date;
}

/** Copies an audio file into the app, queues it for upload, and returns the recording's id. */
export async function importAudio(
  { sourceUri, durationSec, ...input }: AudioImport,
  context: RecordingContext
): Promise<string> {
  const { fileStore, repository, generateId, reportError } = context;
  const recording = createLocalRecording({ ...input, id: generateId() }, context);
  const { id, localPath } = recording;
  // Recovery deletes a file with this extension, so an interrupted copy is never uploaded.
  const temporaryPath = `${localPath}.tmp`;

  try {
    await fileStore.importFile(sourceUri, temporaryPath);
    const byteCount = await fileStore.getByteCount(temporaryPath);
    if (byteCount === 0 || byteCount > LIMITS.audioFileBytes) {
      throw new AppError('invalid-input', `An audio file cannot have byteCount=${byteCount}`);
    }
    await fileStore.moveFile(temporaryPath, localPath);
    const fields = getRecordedFields(localPath, { byteCount, durationMs: durationSec * 1000 });
    await repository.saveRecording({ ...recording, ...fields }).catch(reportError);
    return id;
  } finally {
    await fileStore.deleteFile(temporaryPath);
  }
}
