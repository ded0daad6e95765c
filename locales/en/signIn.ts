import type { signIn as korean } from '../ko/signIn';

export const signIn: typeof korean = {
  tagline: 'Just talk.\nThe minutes write themselves.',
  signIn: 'Sign in',
  privacy: 'Only your group can open its recordings.',
  email: {
    title: "What's your e-mail?",
    description: "No password needed. We'll send you a six-digit code.",
    label: 'E-mail address',
    submit: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    description: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    submit: 'Continue',
    resend: 'Send a new code',
    resent: 'We sent a new code',
  },
  name: {
    header: 'Welcome',
    title: 'What should we call you?',
    description: 'Use the name people say in meetings, so that your tasks find you.',
    label: 'Name',
    submit: 'Get started',
  },
  deleted: {
    title: 'This account was deleted',
    description: 'Signing out also erases what is left on this phone.',
    action: 'Sign out',
  },
};
