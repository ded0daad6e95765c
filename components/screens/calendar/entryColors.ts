import type { ColorToken } from '~/components/ui/theme/tokens';

/** The colour of a day's dot, and of the bar on the matching card. */
export const ENTRY_COLORS = { event: 'category-1', deadline: 'accent' } satisfies Record<
  string,
  ColorToken
>;

export type EntryKind = keyof typeof ENTRY_COLORS;
