import { useStore } from 'zustand';

import type { OutboxEntry } from '~/database/Outbox';

import { useSession } from './useSession';

/** Returns every pending and refused write, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useSession().outbox.store, ({ entries }) => entries);
}

export function useRefusedEntries(): OutboxEntry[] {
  return useOutboxEntries().filter(({ errorCode }) => errorCode !== null);
}
