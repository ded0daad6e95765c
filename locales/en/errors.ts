import type { errors as korean } from '../ko/errors';

export const errors: typeof korean = {
  network: "Couldn't reach the server. Check your connection and try again.",
  'service-unavailable': "The service isn't responding. Try again in a moment.",
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  'permission-denied': "You don't have permission to do this.",
  'not-member': "You're not a member of this group.",
  'admin-required': 'Only a group admin can do this.',
  'not-found': 'This was deleted or is no longer available.',
  'already-exists': 'That name is already in use.',
  'invalid-input': 'Check what you entered and try again.',
  'invalid-state': "Something changed, so this can't be done right now.",
  'limit-exceeded': 'The limit has been reached, so no more can be added.',
  'rate-limited': 'Too many attempts. Try again later.',
  'version-conflict': 'Another member changed this document first.',
  'sign-in-code-incorrect': "That code isn't right. Check the e-mail and try again.",
  'sign-in-code-expired': 'That code no longer works. Ask for a new one.',
  'account-disabled': 'This account is being deleted. You can sign up again in a few minutes.',
  'invite-code-unknown': "No group has this code. Check it with the group's admin.",
  unknown: 'Something went wrong. Try again.',
};
