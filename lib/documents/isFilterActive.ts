import type { DocumentFilter } from '~/api/model/classification';

export function isFilterActive(filter: DocumentFilter): boolean {
  return Object.values(filter).some((value) => value !== null);
}
