import type { AudioFormat } from '~/api/model/recording';

/** A file that is read in ranges, so that it is never in memory as a whole. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface AudioContent {
  kind: 'audio';
  audioFormat: AudioFormat;
  durationSec: number;
}

export interface TranscriptContent {
  kind: 'transcript';
  text: string;
  segmentCount: number;
  /** In order of first appearance, without the empty label. */
  speakerLabels: string[];
}

export type FileContent = AudioContent | TranscriptContent;

/** Each cause has a message under `transfer.import.rejections` in both locales. */
type RejectionCause =
  | 'empty'
  | 'unsupported'
  | 'video'
  | 'audio-unreadable'
  | 'audio-too-large'
  | 'audio-too-long'
  | 'text-too-large'
  | 'not-utf8'
  | 'no-speech'
  | 'too-many-segments'
  | 'too-many-speakers';

export interface FileRejection {
  kind: 'rejection';
  cause: RejectionCause;
}
