import { delay } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePicker } from './types';

/** The subdirectory of the cache directory that expo-document-picker copies into. */
const COPY_DIRECTORY = 'DocumentPicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Providers report unreliable types for .vtt, .srt and .aac, so every file is selectable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    const handle = file.open(FileMode.ReadOnly);

    return {
      name: asset.name,
      uri: asset.uri,
      byteCount: file.size,
      modifiedAt: new Date(asset.lastModified || Date.now()),
      async readBytes(offset, byteCount) {
        // A handle reads synchronously, so a long scan would otherwise block rendering and touches.
        await delay(0);
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      deleteCopy() {
        handle.close();
        if (file.exists) {
          file.delete();
        }
      },
    };
  },

  clearPickedFiles() {
    const directory = new Directory(Paths.cache, COPY_DIRECTORY);
    if (directory.exists) {
      directory.delete();
    }
    return Promise.resolve();
  },
};
