import type { Tag } from '~/api/model/classification';

import { normalizeLabel } from '../classification/normalizeLabel';

/** Returns the id of each tag whose label equals one of `keywords`. */
export function matchTags(keywords: string[], tags: Pick<Tag, 'id' | 'label'>[]): string[] {
  const labels = new Set(keywords.map(normalizeLabel));
  return tags.filter((tag) => labels.has(normalizeLabel(tag.label))).map((tag) => tag.id);
}
