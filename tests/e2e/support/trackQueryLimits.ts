import type { Page } from '@playwright/test';

/** Returns an array that receives the limit of each listener that `page` starts on `collectionId`. */
export function trackQueryLimits(page: Page, collectionId: string): number[] {
  const limits: number[] = [];
  page.on('request', (request) => {
    // A WebChannel request carries each listen request as JSON in a `req<index>___data__` field.
    for (const [fieldName, json] of new URLSearchParams(request.postData() ?? '')) {
      const query = fieldName.endsWith('___data__') && JSON.parse(json).addTarget?.query;
      if (query && query.structuredQuery.from[0].collectionId === collectionId) {
        limits.push(query.structuredQuery.limit);
      }
    }
  });
  return limits;
}
