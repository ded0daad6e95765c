import type { validation as korean } from '../ko/validation';

export const validation: typeof korean = {
  required: "This can't be empty.",
  tooLong: 'Use at most {{maximum}} characters.',
  tooFew: 'Add at least {{minimum}}.',
  tooMany: 'Add at most {{maximum}}.',
  email: 'Enter a valid e-mail address.',
  invalid: 'Check this value.',
};
