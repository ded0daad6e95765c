import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeFileName } from '~/lib/files/sanitizeFileName';

import type { Sharing } from './types';

/** Returns the directory of shared files, after deleting its content. */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // On Android the recipient can read the file after shareAsync resolves, so the copy stays until
  // the next share.
  async shareFile({ name, mimeType, content }) {
    const file = new File(resetShareDirectory(), sanitizeFileName(name));
    if ('text' in content) {
      file.write(content.text);
    } else {
      await new File(content.uri).copy(file);
    }
    await shareAsync(file.uri, { mimeType });
  },

  clearSharedFiles() {
    resetShareDirectory();
    return Promise.resolve();
  },
};
