import type { Tag } from '~/api/model/classification';

export function formatTagLabel({ label }: Pick<Tag, 'label'>): string {
  return `#${label}`;
}
