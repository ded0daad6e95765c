import type { ByteSource } from '~/lib/import/types';

/** A temporary copy of the file that the user chose. */
export interface PickedFile extends ByteSource {
  name: string;
  /** For `FileStore.importFile`. */
  uri: string;
  modifiedAt: Date;
  deleteCopy(): void;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every copy, including one that a terminated import has left. */
  clearPickedFiles(): Promise<void>;
}
