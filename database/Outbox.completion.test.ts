import { z } from 'zod';

import { waitUntil } from '~/tests/support/waitUntil';
import { createStorageServices } from '~/tests/unit/createStorageServices';
import { launchOutbox } from '~/tests/unit/launchOutbox';

const unsubscribe = jest.fn();
const mutation = {
  name: 'saveText',
  payloadSchema: z.string(),
  getOrderingKey: () => 'document',
  sendMutation: jest.fn(),
  watchCompletion: jest.fn(() => unsubscribe),
};

let services;
let outbox;

async function flushAndListSentTexts() {
  await outbox.flushEntries();
  return mutation.sendMutation.mock.calls.map(([, text]) => text);
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = createStorageServices();
  outbox = await launchOutbox(services, { mutations: [mutation] });
  await outbox.enqueueMutation(mutation, 'first');
  await outbox.flushEntries();
});

it('keeps a sent entry until it is complete', () => {
  expect(outbox.store.getState().entries).toMatchObject([{ payload: 'first', errorCode: null }]);
});

it('sends the next entry without repeating the incomplete one', async () => {
  await outbox.enqueueMutation(mutation, 'second');

  expect(await flushAndListSentTexts()).toEqual(['first', 'second']);
});

it('removes a complete entry and unsubscribes', async () => {
  const [, , onComplete] = mutation.watchCompletion.mock.lastCall;

  onComplete();

  await waitUntil(() => outbox.store.getState().entries.length === 0);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('unsubscribes when sending stops', () => {
  outbox.stopSending();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('sends an incomplete entry again after a restart', async () => {
  outbox.stopSending();
  outbox = await launchOutbox(services, { mutations: [mutation] });

  expect(await flushAndListSentTexts()).toEqual(['first', 'first']);
});
