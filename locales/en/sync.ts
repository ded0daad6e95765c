import type { sync as korean } from '../ko/sync';

export const sync: typeof korean = {
  offline: "You're offline. Recording still works.",
  loadFailed: "Couldn't load this",
  notCached: {
    title: 'Not on this phone yet',
    description: "It will load as soon as you're back online.",
  },
  unavailable: {
    title: 'No longer available',
    description: 'It looks like it was deleted.',
    goBack: 'Go back',
  },
  rootError: {
    title: 'Something went wrong',
    description: 'Your recordings and saved changes are still on this phone.',
  },
  refused: {
    title: 'Unsaved changes',
    banner_one: "{{count}} change couldn't be saved",
    banner_other: "{{count}} changes couldn't be saved",
    empty: 'Nothing left to review',
    review: 'Review',
    discardTitle: 'Discard this change?',
    discardMessage: "It exists only on this phone, so it can't be brought back.",
  },
};
