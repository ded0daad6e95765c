import type { Tag } from '~/api/model/classification';

/** Spacing is ignored because Korean compound nouns are written both with and without it. */
function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Returns the id of each tag whose label equals one of `keywords`. */
export function matchTags(keywords: string[], tags: Pick<Tag, 'id' | 'label'>[]): string[] {
  const labels = new Set(keywords.map(normalizeLabel));
  return tags.filter((tag) => labels.has(normalizeLabel(tag.label))).map((tag) => tag.id);
}
