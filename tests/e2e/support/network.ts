import type { BrowserContext, Page, Route } from '@playwright/test';

import { DEV_PORTS } from '~/dev/config';

const BACKEND_PORTS = [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions, DEV_PORTS.media];
const BACKEND_URL_PATTERN = new RegExp(`^http://[^/]+:(${BACKEND_PORTS.join('|')})/`);

/** In `sessionStorage`, which outlives a reload and is separate from the app's own storage. */
const OFFLINE_STORAGE_KEY = 'isOffline';

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** Makes `navigator.onLine` follow `setOffline`. */
export async function overrideOnlineStatus(context: BrowserContext): Promise<void> {
  await context.addInitScript(`
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem('${OFFLINE_STORAGE_KEY}') !== 'true',
    });
  `);
}

/**
 * Disconnects or reconnects the emulators and the media server. Unlike `context.setOffline`, it
 * keeps the bundle reachable, as on a phone, so the app can restart with no network.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) {
    await page.route(BACKEND_URL_PATTERN, abortRequest);
    await page.evaluate(async () => {
      await document.fonts.ready;
      // A route affects only new requests; this aborts Firestore's open streams.
      window.stop();
    });
  } else {
    await page.unroute(BACKEND_URL_PATTERN, abortRequest);
  }
  await page.evaluate(
    (status) => {
      sessionStorage.setItem(status.storageKey, String(status.isOffline));
      window.dispatchEvent(new Event(status.isOffline ? 'offline' : 'online'));
    },
    { storageKey: OFFLINE_STORAGE_KEY, isOffline }
  );
}
