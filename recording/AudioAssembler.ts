import { LIMITS } from '~/api/model/limits';
import type { AudioLength } from '~/lib/audio/adts';
import { CAPTURE_BITS_PER_SEC } from '~/platform/microphone/types';

import { getAudioPath, type LocalRecording } from './localRecording';
import { readAdtsFile } from './readAdtsFile';
import type { RecordingContext } from './types';

/** More than one frame, so that a match is not a coincidence. */
const COMPARED_BYTES = 512;

type Part = NonNullable<LocalRecording['part']>;

/** Returns the fields of a recording whose audio is complete at `localPath`. */
export function getRecordedFields(
  localPath: string,
  { byteCount, durationMs }: AudioLength
): Partial<LocalRecording> {
  const durationSec = Math.min(Math.round(durationMs / 1000), LIMITS.recordingDurationSec);
  return { state: 'recorded', localPath, byteCount, durationSec, keptPartPaths: [] };
}

/**
 * Appends the complete frames of each part to the recording's one audio file. The read offset
 * follows from the two files and the stored `part`, so a crash at any point repeats no frame.
 */
export class AudioAssembler {
  /** The complete frames in the audio file. A later write overwrites any bytes after them. */
  audioLength: AudioLength = { byteCount: 0, durationMs: 0 };

  constructor(
    private readonly recordingId: string,
    private readonly context: RecordingContext
  ) {}

  /** Continues from the audio file of an earlier run of the app. */
  async loadAudioLength(): Promise<void> {
    this.audioLength = await readAdtsFile(this.context.fileStore, this.getRecording().localPath);
  }

  async openPart(path: string): Promise<Part> {
    const part = { path, audioOffset: this.audioLength.byteCount };
    await this.context.repository.updateRecording(this.recordingId, { part });
    return part;
  }

  /** Appends the part's new frames. Returns `false` when the part is not valid ADTS. */
  async appendFrames(): Promise<boolean> {
    const { fileStore } = this.context;
    const { localPath, part } = this.getRecording();
    if (!part) {
      return true;
    }
    const { audioOffset } = (await this.isOverwritten(part))
      ? await this.openPart(part.path)
      : part;

    const { isValid } = await readAdtsFile(fileStore, part.path, {
      offset: this.audioLength.byteCount - audioOffset,
      onFrames: async (frames, durationMs) => {
        await fileStore.writeBytes(localPath, this.audioLength.byteCount, frames);
        this.audioLength = {
          byteCount: this.audioLength.byteCount + frames.length,
          durationMs: this.audioLength.durationMs + durationMs,
        };
      },
    });
    return isValid;
  }

  /** Deletes the part once all of it is appended, and otherwise keeps its file. */
  async closePart(): Promise<void> {
    const { fileStore, reportError } = this.context;
    const recording = this.getRecording();
    const keptPartPaths = [...recording.keptPartPaths];
    if (!recording.part) {
      return;
    }

    if ((await this.appendFrames().catch(reportError)) === true) {
      await fileStore.deleteFile(recording.part.path);
    } else {
      const keptPath = getAudioPath({ ...recording, id: this.getKeptPartId(keptPartPaths.length) });
      await fileStore.moveFile(recording.part.path, keptPath);
      keptPartPaths.push(keptPath);
    }
    await this.saveRecording({ ...this.getRecording(), part: null, keptPartPaths });
  }

  /** Makes the recording ready for upload. Deletes it and returns `false` when it has no audio. */
  async finishRecording(): Promise<boolean> {
    await this.closePart();
    const recording = this.getRecording();
    const files = [
      getRecordedFields(recording.localPath, this.audioLength),
      ...(await Promise.all(recording.keptPartPaths.map((path) => this.measureKeptPart(path)))),
    ];
    const [firstFile, ...otherFiles] = files.filter(({ byteCount }) => byteCount !== 0);
    if (!firstFile) {
      await this.context.repository.deleteRecording(this.recordingId);
      return false;
    }

    for (const [index, file] of otherFiles.entries()) {
      await this.saveRecording({
        ...recording,
        ...file,
        id: this.getKeptPartId(index),
        bookmarks: [],
      });
    }
    await this.saveRecording({ ...recording, ...firstFile });
    return true;
  }

  /** iOS can restart a part's file after a call. It may have regrown, so its size proves nothing. */
  private async isOverwritten({ path, audioOffset }: Part): Promise<boolean> {
    const { fileStore } = this.context;
    const { localPath } = this.getRecording();
    const copiedByteCount = this.audioLength.byteCount - audioOffset;
    if (copiedByteCount < 0) {
      // A power loss has truncated the audio file to before this part.
      return true;
    }
    const endOffset = Math.min(copiedByteCount, await fileStore.getByteCount(path));
    const byteCount = Math.min(endOffset, COMPARED_BYTES);
    const offset = endOffset - byteCount;

    const partBytes = await fileStore.readBytes(path, offset, byteCount);
    const copiedBytes = await fileStore.readBytes(localPath, audioOffset + offset, byteCount);
    return partBytes.some((byte, index) => byte !== copiedBytes[index]);
  }

  /** The server recognises the container by content; the duration here is an estimate. */
  private async measureKeptPart(path: string): Promise<Partial<LocalRecording>> {
    const byteCount = await this.context.fileStore.getByteCount(path);
    const durationMs = ((byteCount * 8) / CAPTURE_BITS_PER_SEC) * 1000;
    return getRecordedFields(path, { byteCount, durationMs });
  }

  private getKeptPartId(index: number): string {
    return `${this.recordingId}-${index + 1}`;
  }

  private getRecording(): LocalRecording {
    return this.context.repository.getRecording(this.recordingId);
  }

  /** A failed write is only reported, because recovery derives the same record from the files. */
  private saveRecording(recording: LocalRecording): Promise<void> {
    return this.context.repository.saveRecording(recording).catch(this.context.reportError);
  }
}
