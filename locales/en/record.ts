import type { record as korean } from '../ko/record';

export const record: typeof korean = {
  defaultTitle: '{{template}}, {{date}}',
  start: 'Start recording',
  returnToRecorder: 'Return to the recording',
  consentHint: 'Let everyone know you are recording.',
  runningHint: 'A recording is running. These options apply to the next one.',
  importLink: 'Import audio or a transcript',
  options: {
    template: 'Template',
    project: 'Project',
    language: 'Spoken language',
    translateTo: 'Translate to',
    noTranslation: 'Off',
    noProjects: 'A group admin can add projects in Projects and tags.',
    translationHint:
      'Shows live captions while you record, and translates the transcript afterwards.',
  },
  templateDescriptions: {
    minutes: 'Decisions and tasks',
    lecture: 'Concepts and review',
    brainstorm: 'Ideas by theme',
    interview: 'Questions, answers',
    blank: 'Just a summary',
  },
  startFailures: {
    'microphone-unavailable': 'The microphone is busy. Try again after your call.',
    'storage-full': 'There is not enough storage to record. Free up space and try again.',
    'already-recording': 'You are already recording. Stop this recording first.',
  },
  status: {
    recording: 'Recording',
    silent: 'No sound',
    interrupted: 'Paused for a call',
    paused: 'Paused',
    failed: 'Microphone stopped',
  },
  recorder: {
    elapsedTime: 'Recorded time {{time}}',
    saving: 'Saving to this phone',
    saved: 'Saved on this phone so far',
    bookmark: 'Bookmark',
    bookmarks: 'Bookmarks',
    bookmarkAdded: 'Bookmarked at {{time}}',
    bookmarkHint: 'Tap Bookmark at an important moment to jump back to it later.',
    stop: 'Stop',
    pause: 'Pause',
    resume: 'Resume',
    empty: 'Nothing was recorded, so nothing was saved.',
  },
  discard: {
    action: 'Discard recording',
    title: 'Discard this recording?',
    message: "The audio and bookmarks so far will be deleted. This can't be undone.",
  },
  notices: {
    silent: 'No sound. Recording continues when the microphone is free.',
    interrupted:
      'A call or another app is using the microphone. If recording stays paused afterwards, tap Resume.',
    failed: 'The microphone stopped unexpectedly. Tap Resume to continue.',
    limit_one: '{{count}} minute left. At 3 hours the recording stops and is saved.',
    limit_other: '{{count}} minutes left. At 3 hours the recording stops and is saved.',
    storageLow: 'Storage is running low. The recording stops and is saved before it runs out.',
    foregroundOnly:
      'With notifications off, Doran records only while it is open. The screen will stay on.',
  },
  captions: {
    title: 'Live captions',
    direction: '{{source}} → {{target}}',
    autoSource: 'Auto',
    waiting: 'Listening. Captions appear about every 10 seconds.',
    offline: 'Captions return when you are back online. Recording continues.',
    unavailable: 'Captions are unavailable right now. Recording continues.',
  },
  stopped: {
    dismiss: 'Dismiss',
    limit: 'The recording reached 3 hours and was saved.',
    storage: 'Storage ran out. The recording was stopped and saved.',
    crash: 'Doran closed while recording. Your audio was recovered.',
  },
  notifications: {
    limitWarning: {
      title: '5 minutes of recording left',
      body: 'At 3 hours the recording stops and is saved.',
    },
    interrupted: {
      title: 'Recording was paused',
      body: 'Everything so far is saved. Check that it has resumed.',
    },
    limit: {
      title: 'Recording stopped at 3 hours',
      body: 'It is saved. Start a new recording to continue.',
    },
    storage: {
      title: 'Recording stopped: storage is full',
      body: 'Everything up to this point is saved.',
    },
  },
  progress: {
    label: 'Processing progress',
    saved: 'Saved on this phone',
    megabytes: '{{size}} MB',
    percentage: '{{value}}%',
    steps: {
      upload: {
        pending: 'Waiting to upload',
        running: 'Uploading',
        complete: 'Uploaded',
        failed: 'Upload failed',
      },
      transcribe: {
        pending: 'Transcript',
        running: 'Transcribing',
        complete: 'Transcribed',
        failed: 'Transcription failed',
      },
      minutes: {
        pending: 'Summary and tasks',
        running: 'Writing the minutes',
        complete: 'Minutes written',
        failed: 'Summary failed',
      },
      translate: {
        pending: 'Translation',
        running: 'Translating',
        complete: 'Translated',
        failed: 'Translation failed',
      },
    },
    hints: {
      processing: "You can leave. We'll tell you when it's ready.",
      uploading: 'Keep Doran open until the upload finishes to get your minutes sooner.',
      offline: 'It uploads by itself when you are back online.',
      retrying: "The upload did not finish. We'll try again at {{time}}.",
      remote: 'Waiting for the phone that recorded it to upload the audio.',
    },
    errors: {
      'upload-refused':
        'The server refused the upload. The audio is still on the phone that recorded it.',
      'group-unavailable':
        'It could not be uploaded to this group. The audio is still on this phone.',
      'audio-missing':
        'The audio did not reach the server. It uploads again when Doran is opened on the phone that recorded it.',
      'audio-unreadable': 'The audio file is damaged, or its format is not supported.',
      'audio-too-long': 'The audio is longer than 3 hours. Split it and import each part.',
      'transcription-failed': "Couldn't transcribe this recording. The audio is safe.",
      'minutes-failed': "Couldn't write the minutes. You can still read the transcript.",
      'translation-failed': "Couldn't finish the translation. You can still read the original.",
      'processing-stalled': 'Processing took too long and was stopped. The audio is safe.',
    },
  },
  exportAudio: 'Export audio',
  unsent: {
    title: 'Unsent recordings',
    groupUnavailable: 'Its group is no longer available. Move or export it.',
    move: 'Move to another group',
    noGroups: 'Create or join a group first.',
    moveHint: 'Everyone in the group you choose can hear and read this recording.',
    moved: 'Recording moved.',
    deleteTitle: 'Delete this recording?',
    deleteMessage: "“{{title}}” is only on this phone. Deleting it can't be undone.",
  },
  microphoneDenied: {
    title: 'Allow microphone access',
    message:
      'To record a meeting, turn on the microphone for Doran in Settings. It is used only while you record.',
  },
};
