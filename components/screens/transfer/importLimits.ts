import { LIMITS } from '~/api/model/limits';
import { MAX_IMPORTED_SEGMENT_COUNT, MAX_IMPORTED_SPEAKER_COUNT } from '~/api/model/transcript';

/** The interpolation values of the import messages. */
export const IMPORT_LIMITS = {
  maxHours: LIMITS.recordingDurationSec / 3600,
  maxAudioMegabytes: LIMITS.audioFileBytes / 1024 ** 2,
  maxTextMegabytes: LIMITS.transcriptFileBytes / 1000 ** 2,
  maxSegmentCount: MAX_IMPORTED_SEGMENT_COUNT,
  maxSpeakerCount: MAX_IMPORTED_SPEAKER_COUNT,
};
