import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, PickedFile } from '~/platform/filePicker/types';

/** Opens the browser's file chooser, and reads the file without expo-file-system. */
export class FakeFilePicker implements FilePicker {
  async pickFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) {
      return null;
    }
    return {
      name: file.name,
      uri,
      byteCount: file.size,
      modifiedAt: new Date(file.lastModified),
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      deleteCopy: () => URL.revokeObjectURL(uri),
    };
  }

  /** A browser makes no copy. */
  clearPickedFiles(): Promise<void> {
    return Promise.resolve();
  }
}
