import { LIMITS } from '~/api/model/limits';

/** The interpolation values of the import messages. */
export const IMPORT_LIMITS = {
  maxHours: LIMITS.recordingDurationSec / 3600,
  maxAudioMegabytes: LIMITS.audioFileBytes / 1024 ** 2,
  maxTextMegabytes: LIMITS.transcriptFileBytes / 1000 ** 2,
  maxSegmentCount: LIMITS.importedSegmentCount,
  maxSpeakerCount: LIMITS.speakerCount,
};
