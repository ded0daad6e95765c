/** Input limits for forms, callables and `firestore.rules`. Lengths count Unicode code points. */
export const LIMITS = {
  emailLength: 254,
  signInCodeAttemptCount: 5,
  /** Each reinstall adds a push token; the oldest is removed. */
  deviceCount: 10,
  pushTokenLength: 4_096,
  displayNameLength: 60,
  aliasLength: 30,
  aliasCount: 10,
  groupNameLength: 60,
  groupMemberCount: 200,
  projectNameLength: 60,
  projectCount: 100,
  tagLabelLength: 30,
  tagCount: 200,
  documentTagCount: 20,
  vocabularyTermLength: 40,
  vocabularyTermCount: 200,
  titleLength: 200,
  /** An update event holds the old and the new body, and Firebase drops an event above 512 KB. */
  documentBodyLength: 60_000,
  speakerNameLength: 60,
  speakerCount: 200,
  segmentTextLength: 2_000,
  /** Keeps an imported transcript within one Firestore commit. */
  importedSegmentCount: 20_000,
  transcriptFileBytes: 2_000_000,
  timeZoneLength: 64,
  recordingDurationSec: 3 * 60 * 60,
  audioFileBytes: 200 * 1024 * 1024,
  captionChunkBytes: 256 * 1024,
  /** Exceeds the duration of `captionChunkBytes` at the recorder's bit rate. */
  captionChunkDurationSec: 90,
  bookmarkCount: 500,
  searchQueryLength: 100,
  questionLength: 500,
  eventNoteLength: 2_000,
  postBodyLength: 10_000,
  commentLength: 2_000,
  pollOptionLength: 100,
  pollOptionCount: 10,
  messageLength: 4_000,
  studyUnitCount: 500,
} as const;

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Calls allowed in a fixed window, for each user unless the name gives another subject. */
export const RATE_LIMITS = {
  signInCodePerEmail: { maxCount: 5, windowMs: HOUR_MS },
  /** Each new code allows `signInCodeAttemptCount` more guesses, so this bounds a day's guesses. */
  dailySignInCodePerEmail: { maxCount: 10, windowMs: DAY_MS },
  signInCodePerIpAddress: { maxCount: 300, windowMs: HOUR_MS },
  createGroup: { maxCount: 20, windowMs: HOUR_MS },
  joinGroup: { maxCount: 10, windowMs: 10 * MINUTE_MS },
  uploadAudio: { maxCount: 120, windowMs: HOUR_MS },
  retryProcessing: { maxCount: 20, windowMs: HOUR_MS },
  importTranscript: { maxCount: 30, windowMs: HOUR_MS },
  translateCaption: { maxCount: 12, windowMs: MINUTE_MS },
  correctSegment: { maxCount: 200, windowMs: 10 * MINUTE_MS },
  classifyDocument: { maxCount: 300, windowMs: 10 * MINUTE_MS },
  reorderStudyUnits: { maxCount: 300, windowMs: 10 * MINUTE_MS },
  search: { maxCount: 120, windowMs: MINUTE_MS },
  ask: { maxCount: 60, windowMs: HOUR_MS },
} as const satisfies Record<string, RateLimit>;
