import { useEffect, useState } from 'react';

import { type Action, useAction } from '~/hooks/useAction';
import { useRuntime } from '~/hooks/useRuntime';
import { inspectFile } from '~/lib/import/inspectFile';
import type { FileContent, FileRejection } from '~/lib/import/types';
import { generateId } from '~/platform/backend';
import type { PickedFile } from '~/platform/filePicker/types';

export interface FileSelection {
  file: PickedFile;
  /** One id for each file, so a retry creates no duplicate and another file is never taken for one. */
  documentId: string;
  /** `null` until the file has been read. */
  result: FileContent | FileRejection | null;
}

/** Holds the picked file, and deletes its copy when it is replaced or the screen closes. */
export function useImportFile(onPick: (file: PickedFile) => void): {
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
      onPick(file);
      const documentId = generateId(backend);
      setSelection({ file, documentId, result: null });
      setSelection({ file, documentId, result: await inspectFile(file) });
    }
  });

  return { selection, pickAction };
}
