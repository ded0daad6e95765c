import type { account as korean } from '../ko/account';

export const account: typeof korean = {
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'Saved documents, drafts and reminders are erased from this phone. What is in your groups stays there.',
    unsentRecordings_one: "{{count}} recording hasn't been uploaded and will be lost for good.",
    unsentRecordings_other: "{{count}} recordings haven't been uploaded and will be lost for good.",
    unsentChanges_one: "{{count}} change hasn't been sent and will be lost for good.",
    unsentChanges_other: "{{count}} changes haven't been sent and will be lost for good.",
  },
  delete: {
    title: 'Delete account',
    heading: "This can't be undone",
    description: 'It applies to every group, including those you have left.',
    removed: {
      title: 'What is deleted',
      text: "Your recordings and audio; the documents, events, posts, comments and polls you created; your progress, profile and e-mail address; and this phone's data.",
    },
    anonymized: {
      title: 'What stays, without your name',
      text: "Your chat messages, your votes in closed polls, the tasks and study units you added, your versions of other people's documents, and what you said in their recordings.",
    },
    groups: {
      title: 'Your groups',
      text: 'Where you are the only admin, the longest-standing member takes over. A group with nobody else in it is deleted.',
    },
    question: 'Delete your account?',
    message: 'The account {{email}} and all its recordings will be lost for good.',
  },
};
