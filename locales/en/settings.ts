import type { settings as korean } from '../ko/settings';

export const settings: typeof korean = {
  title: 'Settings',
  editName: 'Change name',
  nameHint: 'This is your name in all your groups.',
  appearance: 'Appearance',
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  textSize: {
    title: 'Text size',
    small: 'Small',
    default: 'Default',
    large: 'Large',
    larger: 'Larger',
    largest: 'Largest',
  },
  language: 'Language',
  notifications: {
    title: 'Notifications',
    taskDeadlines: 'Task deadlines',
    taskAssignments: 'Tasks assigned to me',
    events: 'Upcoming events',
    minutes: 'Finished minutes',
    board: 'New notices and polls',
    comments: 'Comments on my posts',
    chat: 'Chat',
  },
  privacy: 'Privacy and account',
  version: 'Doran {{version}}',
  appLock: {
    title: 'App lock',
    prompt: 'Unlock Doran',
    locked: 'Doran is locked',
    description: 'Use your face, fingerprint or passcode to open it.',
    unlock: 'Unlock',
    unavailable: "Set a screen lock in your phone's settings first.",
  },
  dataUse: {
    title: 'Where your data goes',
    phone: {
      title: 'On this phone',
      text: "A recording is saved in the app's private storage first, and removed once its minutes are ready. What you've read and haven't sent yet is encrypted with a key in the phone's keychain.",
    },
    server: {
      title: 'On the server',
      text: "Text goes to Google Firebase and audio to the storage of whoever runs Doran, over encrypted connections. In the app, only the group's members can open them. They are not end-to-end encrypted, so the server's operator has access.",
    },
    models: {
      title: 'Transcripts and summaries',
      text: "Audio, documents, questions and members' names are processed by speech and language servers that the operator runs.",
    },
    notifications: {
      title: 'Notifications and crash reports',
      text: 'Pushes pass through Apple or Google. They can hold names, titles and chat messages, but never a transcript. Crash reports go to Sentry without your text or your account.',
    },
    deletion: {
      title: 'Deleting',
      text: "Deleting a document deletes its audio. Signing out erases this phone's data, and deleting your account removes your recordings and what you wrote.",
    },
  },
};
