import { compact } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type ErrorCode, errorCodeSchema, isTransientErrorCode } from '~/api/model/errors';
import { createSerialQueue } from '~/lib/async/createSerialQueue';
import type { Backend } from '~/platform/backend';
import { toAppError } from '~/platform/toAppError';

import type { EncryptedStorage } from './EncryptedStorage';
import type { MutationDefinition } from './mutation';

const KEY_PREFIX = 'outbox/';
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

const storedEntrySchema = z.object({
  id: z.string(),
  sequenceNumber: z.int(),
  mutationName: z.string(),
  payload: z.unknown(),
  errorCode: errorCodeSchema.nullable(),
});

export interface OutboxEntry<Payload = unknown> {
  id: string;
  sequenceNumber: number;
  mutation: MutationDefinition<Payload>;
  payload: Payload;
  /** The server's reason for refusing the write; `null` while the write is pending. */
  errorCode: ErrorCode | null;
}

interface OutboxOptions {
  storage: EncryptedStorage;
  backend: Backend;
  mutations: MutationDefinition[];
  generateId: () => string;
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

export function isEntryOf<Payload>(
  entry: OutboxEntry,
  mutation: MutationDefinition<Payload>
): entry is OutboxEntry<Payload> {
  return entry.mutation.name === mutation.name;
}

/** Persists writes, then sends them in order. A refused write stays until the user resolves it. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly runSerially = createSerialQueue();
  private readonly runFlushSerially = createSerialQueue();
  private readonly deferralTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** The unsubscribe function of each sent entry that is not complete, by entry id. */
  private readonly completionSubscriptions = new Map<string, () => void>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(private readonly options: OutboxOptions) {}

  /** Loads the stored entries. An unreadable one is reported and stays in storage. */
  async loadEntries(): Promise<void> {
    const keys = this.options.storage.listKeys(KEY_PREFIX);
    this.setEntries(compact(await Promise.all(keys.map((key) => this.readEntry(key)))));
  }

  /** Resolves when the write is stored on the device, without waiting for the server. */
  async enqueueMutation<Payload>(
    mutation: MutationDefinition<Payload>,
    payload: Payload
  ): Promise<void> {
    await this.addEntry(this.options.generateId(), mutation, payload);
    void this.flushEntries();
  }

  /**
   * Stores the write at once, and sends it after `delayMs` or a restart. Resolves to the entry's
   * id, with which `discardEntries` cancels the write until then.
   */
  async enqueueDeferredMutation<Payload>(
    mutation: MutationDefinition<Payload>,
    payload: Payload,
    delayMs: number
  ): Promise<string> {
    const entryId = this.options.generateId();
    this.deferralTimers.set(
      entryId,
      setTimeout(() => {
        this.deferralTimers.delete(entryId);
        void this.flushEntries();
      }, delayMs)
    );
    await this.addEntry(entryId, mutation, payload);
    return entryId;
  }

  /** Sends a refused entry again at its position in the queue, optionally with a new payload. */
  async retryEntry<Payload>(
    entry: OutboxEntry<Payload>,
    payload: Payload = entry.payload
  ): Promise<void> {
    await this.updateEntry({ ...entry, payload, errorCode: null });
    void this.flushEntries();
  }

  async discardEntries(entryIds: string[]): Promise<void> {
    await this.removeEntries(entryIds);
    void this.flushEntries();
  }

  /** Sends entries until none is left or one fails transiently. Never rejects. */
  flushEntries(): Promise<void> {
    return this.runFlushSerially(async () => {
      clearTimeout(this.retryTimer);
      try {
        for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
          await this.sendEntry(entry);
          this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
        }
      } catch {
        this.scheduleRetry();
      }
    });
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.deferralTimers.forEach((timer) => clearTimeout(timer));
    this.completionSubscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async addEntry<Payload>(
    entryId: string,
    mutation: MutationDefinition<Payload>,
    payload: Payload
  ): Promise<void> {
    if (!this.findMutation(mutation.name)) {
      throw new Error(`mutation=${mutation.name} is not registered, so it could not be restored`);
    }
    await this.runSerially(() =>
      this.saveEntry({
        id: entryId,
        sequenceNumber: (this.getEntries().at(-1)?.sequenceNumber ?? 0) + 1,
        mutation,
        payload: mutation.payloadSchema.parse(payload),
        errorCode: null,
      })
    );
  }

  private findNextEntry(): OutboxEntry | undefined {
    if (this.isStopped || !this.options.isOnline()) {
      return undefined;
    }
    const blockedKeys = new Set<string>();
    for (const entry of this.getEntries()) {
      const orderingKey = entry.mutation.getOrderingKey(entry.payload);
      if (entry.errorCode || this.deferralTimers.has(entry.id)) {
        blockedKeys.add(orderingKey);
      } else if (!blockedKeys.has(orderingKey) && !this.completionSubscriptions.has(entry.id)) {
        return entry;
      }
    }
    return undefined;
  }

  /** Rejects when the entry should be sent again later. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      await entry.mutation.sendMutation(this.options.backend, entry.payload, entry.id);
    } catch (error) {
      const { code } = toAppError(error);
      if (isTransientErrorCode(code)) {
        throw error;
      }
      await this.updateEntry({ ...entry, errorCode: code });
      return;
    }
    await this.removeWhenComplete(entry);
  }

  private async removeWhenComplete({ id, mutation, payload }: OutboxEntry): Promise<void> {
    if (!mutation.watchCompletion) {
      await this.removeEntries([id]);
    } else if (!this.isStopped) {
      const unsubscribe = mutation.watchCompletion(this.options.backend, payload, () => {
        unsubscribe();
        this.removeEntries([id])
          .finally(() => this.completionSubscriptions.delete(id))
          .catch(this.options.reportError);
      });
      this.completionSubscriptions.set(id, unsubscribe);
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => void this.flushEntries(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  private async readEntry(key: string): Promise<OutboxEntry | undefined> {
    const storedEntry = await this.options.storage.readValue(key, storedEntrySchema);
    if (!storedEntry) {
      return undefined;
    }
    const { mutationName, ...fields } = storedEntry;
    const mutation = this.findMutation(mutationName);
    const result = mutation?.payloadSchema.safeParse(fields.payload);
    if (!mutation || !result?.success) {
      this.options.reportError(new Error(`key=${key} is not a valid mutation=${mutationName}`));
      return undefined;
    }
    return { ...fields, mutation, payload: result.data };
  }

  private async saveEntry(entry: OutboxEntry): Promise<void> {
    const { mutation, ...fields } = entry;
    const storedEntry = { ...fields, mutationName: mutation.name };
    await this.options.storage.writeValue(KEY_PREFIX + entry.id, storedEntry);
    this.setEntries([...this.getEntries().filter(({ id }) => id !== entry.id), entry]);
  }

  /** Does nothing when the entry has been discarded meanwhile. */
  private updateEntry(entry: OutboxEntry): Promise<void> {
    return this.runSerially(async () => {
      if (this.getEntries().some(({ id }) => id === entry.id)) {
        await this.saveEntry(entry);
      }
    });
  }

  private removeEntries(entryIds: string[]): Promise<void> {
    return this.runSerially(async () => {
      await this.options.storage.removeValues(entryIds.map((id) => KEY_PREFIX + id));
      this.setEntries(this.getEntries().filter(({ id }) => !entryIds.includes(id)));
    });
  }

  private findMutation(mutationName: string): MutationDefinition | undefined {
    return this.options.mutations.find(({ name }) => name === mutationName);
  }

  private getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  private setEntries(entries: OutboxEntry[]): void {
    entries.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    this.store.setState({ entries });
  }
}
