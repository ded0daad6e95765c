import { z } from 'zod';

import { AppError } from '~/api/model/errors';
import { createStorageServices } from '~/tests/unit/createStorageServices';
import { launchOutbox } from '~/tests/unit/launchOutbox';

const mutation = {
  name: 'saveText',
  payloadSchema: z.object({ path: z.string(), text: z.string() }),
  getOrderingKey: ({ path }) => path,
  sendMutation: jest.fn(),
};

let services;
let isOnline;
let outbox;

async function restartOutbox() {
  outbox = await launchOutbox(services, { mutations: [mutation], isOnline: () => isOnline });
}

function flushOnline() {
  isOnline = true;
  return outbox.flushEntries();
}

function getSentTexts() {
  return mutation.sendMutation.mock.calls.map(([, payload]) => payload.text);
}

function getEntries() {
  return outbox.store.getState().entries;
}

beforeEach(async () => {
  jest.useFakeTimers();
  mutation.sendMutation.mockReset();
  services = createStorageServices();
  isOnline = false;
  await restartOutbox();
  await outbox.enqueueMutation(mutation, { path: 'a', text: 'a1' });
  await outbox.enqueueMutation(mutation, { path: 'a', text: 'a2' });
  await outbox.enqueueMutation(mutation, { path: 'b', text: 'b1' });
  await outbox.flushEntries();
});

afterEach(() => jest.useRealTimers());

it('sends nothing while offline', () => {
  expect(getSentTexts()).toEqual([]);
});

it('sends stored entries in order after a restart', async () => {
  await restartOutbox();

  await flushOnline();

  expect(getSentTexts()).toEqual(['a1', 'a2', 'b1']);
});

it('removes a sent entry from storage', async () => {
  await flushOnline();

  await restartOutbox();

  expect(getEntries()).toEqual([]);
});

it('retries a transient failure after a delay, in order', async () => {
  mutation.sendMutation.mockRejectedValueOnce(new AppError('network', 'Connection reset'));
  await flushOnline();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentTexts()).toEqual(['a1', 'a1', 'a2', 'b1']);
});

it('rejects a write that cannot be stored', async () => {
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await expect(outbox.enqueueMutation(mutation, { path: 'c', text: '' })).rejects.toThrow('full');
});

it('rejects a mutation that is not registered', async () => {
  const unregisteredMutation = { ...mutation, name: 'other' };

  await expect(outbox.enqueueMutation(unregisteredMutation, {})).rejects.toThrow('not registered');
});

it('loads the other entries when one is corrupt', async () => {
  services.items.set(`account.a/outbox/${getEntries()[0].id}`, 'corrupt');

  await restartOutbox();

  expect(getEntries().map(({ payload }) => payload.text)).toEqual(['a2', 'b1']);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    mutation.sendMutation.mockRejectedValueOnce({ code: 'permission-denied' });
    await flushOnline();
  });

  it('keeps the payload and the error across a restart', async () => {
    await restartOutbox();

    expect(getEntries()[0]).toMatchObject({
      payload: { text: 'a1' },
      errorCode: 'permission-denied',
    });
  });

  it('blocks only the entries with the same ordering key', () => {
    expect(getSentTexts()).toEqual(['a1', 'b1']);
  });

  it('sends a retried entry before the entries that it blocked', async () => {
    await outbox.retryEntry(getEntries()[0], { path: 'a', text: 'rebased' });
    await outbox.flushEntries();

    expect(getSentTexts().slice(2)).toEqual(['rebased', 'a2']);
  });

  it('sends the blocked entries when the refused one is discarded', async () => {
    await outbox.discardEntries([getEntries()[0].id]);
    await outbox.flushEntries();

    expect(getSentTexts().slice(2)).toEqual(['a2']);
  });
});
