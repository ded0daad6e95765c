import { AppError } from '~/api/model/errors';
import type { RecordingOptions } from '~/api/model/recording';
import { type ImportDetails, importTranscriptCallable } from '~/api/model/transcriptImport';
import { useCallable } from '~/hooks/useCallable';
import { useLanguage } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';
import { getTimeZone } from '~/platform/getTimeZone';

import type { FileSelection } from './useImportFile';

/** Returns a function that queues audio or sends a transcript, and resolves to the document's id. */
export function useSubmitImport(
  groupId: string,
  selection: FileSelection | null,
  options: RecordingOptions
): (details: ImportDetails) => Promise<string> {
  const { recording } = useSession();
  const interfaceLanguage = useLanguage();
  const importTranscript = useCallable(importTranscriptCallable);

  return async (details) => {
    const request = { ...details, groupId, options };
    switch (selection?.result?.kind) {
      case 'audio': {
        const { audioFormat, durationSec } = selection.result;
        return recording.importAudio({
          ...request,
          sourceUri: selection.file.uri,
          audioFormat,
          durationSec,
        });
      }
      case 'transcript': {
        const { documentId } = selection;
        await importTranscript({
          ...request,
          documentId,
          text: selection.result.text,
          interfaceLanguage,
          timeZone: getTimeZone(),
        });
        return documentId;
      }
      default:
        throw new AppError('invalid-state', 'selection holds neither audio nor a transcript');
    }
  };
}
