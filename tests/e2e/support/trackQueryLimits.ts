import type { Page } from '@playwright/test';

import { parseListenRequests } from './parseListenRequests';

/** Returns an array that receives the limit of each listener that `page` starts on `collectionId`. */
export function trackQueryLimits(page: Page, collectionId: string): number[] {
  const limits: number[] = [];
  page.on('request', (request) => {
    for (const { addTarget } of parseListenRequests(request)) {
      const query = addTarget?.query?.structuredQuery;
      if (query?.from[0]?.collectionId === collectionId) {
        limits.push(query.limit ?? Infinity);
      }
    }
  });
  return limits;
}
