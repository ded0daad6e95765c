export interface FileEntry {
  path: string;
  byteCount: number;
  modifiedAt: Date;
}

export interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Files that survive a restart. Every path is relative to the app's documents directory, whose
 * absolute location changes with an iOS update. Writing a file creates its directories.
 */
export interface FileStore {
  /** Returns 0 for a missing file. */
  getByteCount(path: string): Promise<number>;
  /** Returns fewer than `byteCount` bytes at the end of the file, and none for a missing file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Overwrites or extends the file from `offset`, which is at most its size. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Copies the file at `sourceUri`, such as the result of a document picker, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Succeeds for a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Succeeds for a missing directory. */
  deleteDirectory(path: string): Promise<void>;
  /** Includes the files in subdirectories. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns a URI for other modules. It is valid until the app restarts. */
  getUri(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Streams the file in a PUT request, and resolves to the HTTP status, whichever it is. */
  uploadFile(path: string, url: string, options?: UploadOptions): Promise<number>;
}
