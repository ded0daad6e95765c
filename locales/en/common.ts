import type { common as korean } from '../ko/common';

export const common: typeof korean = {
  appName: 'Doran',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'OK',
  copy: 'Copy',
  copied: 'Copied',
  delete: 'Delete',
  discard: 'Discard',
  edit: 'Edit',
  more: 'More',
  none: 'None',
  openSettings: 'Open Settings',
  pending: 'Pending',
  retry: 'Retry',
  save: 'Save',
  you: 'You',
  formerMember: 'Former member',
  needsNetwork: 'This needs an internet connection.',
};
