import { z } from 'zod';

import { createStorageServices } from '~/tests/unit/createStorageServices';
import { launchOutbox } from '~/tests/unit/launchOutbox';

const DELAY_MS = 8_000;

const mutation = {
  name: 'deletePath',
  payloadSchema: z.string(),
  getOrderingKey: (path) => path,
  sendMutation: jest.fn(),
};

let services;
let outbox;
let entryId;

async function flushAndListSentPaths() {
  await outbox.flushEntries();
  return mutation.sendMutation.mock.calls.map(([, path]) => path);
}

beforeEach(async () => {
  jest.useFakeTimers();
  mutation.sendMutation.mockReset();
  services = createStorageServices();
  outbox = await launchOutbox(services, { mutations: [mutation] });
  entryId = await outbox.enqueueDeferredMutation(mutation, 'deferred', DELAY_MS);
});

afterEach(() => jest.useRealTimers());

it('does not send a deferred entry before delayMs', async () => {
  await jest.advanceTimersByTimeAsync(DELAY_MS - 1);

  expect(await flushAndListSentPaths()).toEqual([]);
});

it('sends a deferred entry after delayMs', async () => {
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(mutation.sendMutation).toHaveBeenCalledTimes(1);
});

it('never sends a deferred entry that was discarded', async () => {
  await outbox.discardEntries([entryId]);
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(await flushAndListSentPaths()).toEqual([]);
});

it('does not delay an entry with another ordering key', async () => {
  await outbox.enqueueMutation(mutation, 'immediate');

  expect(await flushAndListSentPaths()).toEqual(['immediate']);
});

it('sends a deferred entry at once after a restart', async () => {
  outbox.stopSending();
  outbox = await launchOutbox(services, { mutations: [mutation] });

  expect(await flushAndListSentPaths()).toEqual(['deferred']);
});
