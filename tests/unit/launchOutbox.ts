import { randomUUID } from 'node:crypto';

import { openStorage } from '~/database/migrations';
import { Outbox } from '~/database/Outbox';

/** Returns an outbox with the entries that `services` holds, as a launch of the app does. */
export async function launchOutbox(services, options) {
  const outbox = new Outbox({
    storage: await openStorage('account.a', services),
    generateId: randomUUID,
    isOnline: () => true,
    reportError: services.reportError,
    ...options,
  });
  await outbox.loadEntries();
  return outbox;
}
