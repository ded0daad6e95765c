import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import type { importTranscriptCallable } from '~/api/model/transcriptImport';
import { parseTranscript } from '~/lib/transcript/parseTranscript';

import type { RequestOf } from '../common/createCallable';
import { enforceRateLimit } from '../common/rateLimit';
import type { JobQueue } from '../processing/jobs';
import { storeImportedTranscript } from '../transcripts/storeImportedTranscript';

export async function importTranscript(
  { text, title, ...fields }: RequestOf<typeof importTranscriptCallable>,
  userId: string,
  queue: JobQueue
): Promise<void> {
  const byteCount = Buffer.byteLength(text);
  if (byteCount > LIMITS.transcriptFileBytes) {
    throw new AppError(
      'invalid-input',
      `text has byteCount=${byteCount}, above ${LIMITS.transcriptFileBytes}`
    );
  }
  await enforceRateLimit('importTranscript', userId);

  const segments = parseTranscript(text);
  await storeImportedTranscript(
    {
      ...fields,
      ownerId: userId,
      title: title || null,
      segments,
      hasTimestamps: segments.some(({ endMs }) => endMs > 0),
    },
    queue
  );
}
