import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';
import { z } from 'zod';

import { AppError } from '~/api/model/errors';
import { createStorageServices } from '~/tests/unit/createStorageServices';
import { launchOutbox } from '~/tests/unit/launchOutbox';

/** A phone and a server. A request stays in flight until a step delivers or drops it. */
class Simulation {
  services = createStorageServices();
  isOnline = true;
  request = null;
  enqueuedValues = [];
  serverValuesByMutationId = new Map();

  mutation = {
    name: 'appendValue',
    payloadSchema: z.number(),
    getOrderingKey: (value) => String(value % 3),
    sendMutation: (_backend, value, mutationId) =>
      new Promise((resolve, reject) => {
        this.request = { value, mutationId, resolve, reject };
      }),
  };

  async restartApp() {
    this.outbox?.stopSending();
    this.request = null;
    this.outbox = await launchOutbox(this.services, {
      mutations: [this.mutation],
      isOnline: () => this.isOnline,
    });
    this.startFlush();
  }

  async enqueueValue() {
    const value = this.enqueuedValues.length;
    await this.outbox.enqueueMutation(this.mutation, value);
    this.enqueuedValues.push(value);
  }

  toggleNetwork() {
    this.isOnline = !this.isOnline;
    this.startFlush();
  }

  startFlush() {
    void this.outbox.flushEntries();
  }

  /** The server applies the request, and the reply stays in flight. */
  deliverRequest() {
    if (this.request) {
      this.serverValuesByMutationId.set(this.request.mutationId, this.request.value);
    }
  }

  deliverReply() {
    this.deliverRequest();
    this.request?.resolve();
    this.request = null;
  }

  dropConnection() {
    this.request?.reject(new AppError('network', 'Connection reset'));
    this.request = null;
  }
}

const stepArbitrary = fc.constantFrom(
  'restartApp',
  'enqueueValue',
  'toggleNetwork',
  'startFlush',
  'deliverRequest',
  'deliverReply',
  'dropConnection'
);

it('applies every write once and in order, under any schedule of faults', async () => {
  const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (steps) => {
      const simulation = new Simulation();
      for (const step of ['restartApp', ...steps]) {
        await simulation[step]();
        await flushPromises();
      }

      simulation.isOnline = true;
      simulation.startFlush();
      do {
        simulation.deliverReply();
        await flushPromises();
      } while (simulation.request);

      expect([...simulation.serverValuesByMutationId.values()]).toEqual(simulation.enqueuedValues);
      expect(simulation.outbox.store.getState().entries).toEqual([]);
    }),
    { numRuns: 1000, seed: 1 }
  );
});
