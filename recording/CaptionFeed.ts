import { fromByteArray } from 'base64-js';

import type { Caption } from '~/api/model/caption';
import type { ContentLanguage, SpokenLanguage } from '~/api/model/language';
import type { AudioLength } from '~/lib/audio/adts';

import type { RecordingDependencies } from './types';

const CHUNK_DURATION_MS = 10_000;

/** A longer range has accumulated while timers were suspended, so it is no longer live. */
const MAX_CHUNK_DURATION_MS = 30_000;
const MAX_CAPTION_COUNT = 50;

export interface LiveCaption extends Caption {
  sequenceNumber: number;
}

export interface CaptionState {
  /** Oldest first. */
  captions: LiveCaption[];
  /** Whether the most recent chunk failed. */
  hasCaptionError: boolean;
}

interface CaptionSource {
  groupId: string;
  localPath: string;
  language: SpokenLanguage;
  translateTo: ContentLanguage;
}

interface Chunk {
  offset: number;
  byteCount: number;
}

/**
 * Translates a running recording in chunks. One request runs at a time, which keeps the captions
 * in order, and only the newest chunk waits for it, so no backlog forms.
 */
export class CaptionFeed {
  private chunkStart: AudioLength = { byteCount: 0, durationMs: 0 };
  private waitingChunk: Chunk | null = null;
  private captions: LiveCaption[] = [];
  private isSending = false;
  private isStopped = false;

  constructor(
    private readonly source: CaptionSource,
    private readonly dependencies: RecordingDependencies,
    private readonly onChange: (state: CaptionState) => void
  ) {}

  /** Cuts a chunk once the audio file, now of `audioLength`, has grown by one. */
  handleAudio(audioLength: AudioLength): void {
    const { byteCount: offset, durationMs: startMs } = this.chunkStart;
    const durationMs = audioLength.durationMs - startMs;
    if (durationMs < CHUNK_DURATION_MS) {
      return;
    }
    this.chunkStart = audioLength;
    if (durationMs <= MAX_CHUNK_DURATION_MS) {
      this.waitingChunk = { offset, byteCount: audioLength.byteCount - offset };
      void this.sendChunks();
    }
  }

  stopSending(): void {
    this.isStopped = true;
    this.waitingChunk = null;
  }

  private async sendChunks(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (this.waitingChunk && this.dependencies.isOnline()) {
      const chunk = this.waitingChunk;
      this.waitingChunk = null;
      const hasCaptionError = await this.translateChunk(chunk).then(
        () => false,
        () => this.dependencies.isOnline()
      );
      if (!this.isStopped) {
        this.onChange({ captions: this.captions, hasCaptionError });
      }
    }
    this.isSending = false;
  }

  private async translateChunk({ offset, byteCount }: Chunk): Promise<void> {
    const { fileStore, recordingService } = this.dependencies;
    const { groupId, localPath, language, translateTo } = this.source;
    const audioBase64 = fromByteArray(await fileStore.readBytes(localPath, offset, byteCount));
    const request = { groupId, audioBase64, language, translateTo };

    for (const caption of await recordingService.translateCaption(request)) {
      const sequenceNumber = (this.captions.at(-1)?.sequenceNumber ?? 0) + 1;
      this.captions = [...this.captions, { ...caption, sequenceNumber }].slice(-MAX_CAPTION_COUNT);
    }
  }
}
