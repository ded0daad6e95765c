import type { Tag } from '~/api/model/classification';

export function formatTagLabel({ label }: Tag): string {
  return `#${label}`;
}
