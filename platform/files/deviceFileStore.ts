/* eslint-disable @typescript-eslint/require-await -- expo-file-system is synchronous, and `async` turns its exceptions into rejections. */
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FileStore } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file at `path`, after creating its directories. */
function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function accessFile<Result>(
  file: File,
  { mode, offset }: { mode: FileMode; offset: number },
  operation: (handle: FileHandle) => Result
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return operation(handle);
  } finally {
    handle.close();
  }
}

function listFilesRecursively(directoryPath: string): FileEntry[] {
  const directory = new Directory(Paths.document, directoryPath);
  return (directory.exists ? directory.list() : []).flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory
      ? listFilesRecursively(path)
      : { path, byteCount: entry.size, modifiedAt: new Date(entry.lastModified ?? Date.now()) };
  });
}

export const deviceFileStore: FileStore = {
  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  // File.slice would load the whole file.
  async readBytes(path, offset, byteCount) {
    const file = getFile(path);
    if (!file.exists) {
      return new Uint8Array();
    }
    const access = { mode: FileMode.ReadOnly, offset };
    return accessFile(file, access, (handle) => handle.readBytes(byteCount));
  },

  // On a full disk, File.write with `append` raises an Objective-C exception; a handle throws.
  async writeBytes(path, offset, bytes) {
    const file = getFile(path);
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    accessFile(file, { mode: FileMode.ReadWrite, offset }, (handle) => handle.writeBytes(bytes));
  },

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
  },

  async moveFile(sourcePath, targetPath) {
    await getFile(sourcePath).move(prepareFile(targetPath), { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },

  listFiles: async (directoryPath) => listFilesRecursively(directoryPath),
  getUri: async (path) => getFile(path).uri,
  getFreeByteCount: async () => Paths.availableDiskSpace,

  async uploadFile(path, url, { onProgress, signal } = {}) {
    const file = getFile(path);
    // File.upload crashes iOS when the file is missing.
    if (!file.exists) {
      throw new Error(`No file exists at path=${path}`);
    }
    const { status } = await file.upload(url, {
      httpMethod: 'PUT',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
  },
};
