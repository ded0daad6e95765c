import { useEffect, useState } from 'react';

import { type Action, useAction } from '~/hooks/useAction';
import { useRuntime } from '~/hooks/useRuntime';
import { inspectFile } from '~/lib/import/inspectFile';
import type { FileContent, FileRejection } from '~/lib/import/types';
import { generateId } from '~/platform/backend';
import type { PickedFile } from '~/platform/filePicker/types';

export interface FileSelection {
  file: PickedFile;
  /** Generated for each file, because the server ignores a request that repeats an id. */
  documentId: string;
  /** `null` until the file has been read. */
  result: FileContent | FileRejection | null;
}

/** Holds the picked file, and deletes its copy when it is replaced or the screen closes. */
export function useImportFile(): {
  selection: FileSelection | null;
  pickAction: Action<[]>;
} {
  const { backend, services } = useRuntime();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const selectedFile = selection?.file;

  useEffect(() => () => selectedFile?.deleteCopy(), [selectedFile]);

  const pickAction = useAction(async () => {
    const file = await services.filePicker.pickFile();
    if (file) {
      const documentId = generateId(backend);
      setSelection({ file, documentId, result: null });
      setSelection({ file, documentId, result: await inspectFile(file) });
    }
  });

  return { selection, pickAction };
}
