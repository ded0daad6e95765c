export interface SharedFile {
  /** The name that the recipient sees, with its extension. It may hold any user text. */
  name: string;
  mimeType: string;
  /** `uri` comes from `FileStore.getUri`, or from another module such as expo-print. */
  content: { text: string } | { uri: string };
}

/** The system share sheet. Closing it without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copy that `shareFile` made. */
  clearSharedFiles(): Promise<void>;
}
