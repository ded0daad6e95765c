import type { ui as korean } from '../ko/ui';

export const ui: typeof korean = {
  loading: 'Loading',
  send: 'Send',
  clearSearch: 'Clear search',
  playFrom: 'Play from {{time}}',
  labelWithCount: '{{label}}, {{itemCount}}',
  discardTitle: 'Discard your changes?',
  discardMessage: "What you typed hasn't been saved.",
  keepEditing: 'Keep editing',
};
