/** Spacing is ignored because Korean compound nouns are written both with and without it. */
export function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
