import { inspectAudio } from './inspectAudio';
import { inspectTranscript } from './inspectTranscript';
import type { ByteSource, FileContent, FileRejection } from './types';

/** Recognises audio or a transcript by content, or returns why `file` cannot be imported. */
export async function inspectFile(file: ByteSource): Promise<FileContent | FileRejection> {
  if (file.byteCount === 0) {
    return { kind: 'rejection', cause: 'empty' };
  }
  return (await inspectAudio(file)) ?? inspectTranscript(file);
}
