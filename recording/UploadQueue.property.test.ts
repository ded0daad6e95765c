import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { AppError } from '~/api/model/errors';
import { flushPromises, launchPhone } from '~/tests/unit/TestPhone';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;

/** A phone and a server. A request stays in flight until a step delivers or drops it. */
class Simulation {
  requests = [];
  /** Requests that the phone no longer waits for, which can still reach the server. */
  abandonedRequests = [];
  expectedRecordings = [];

  constructor(phone) {
    this.phone = phone;
    phone.server.sendRequest = (_requestName, applyRequest) =>
      new Promise((resolve, reject) => {
        this.requests.push({ applyRequest: async () => applyRequest(), resolve, reject });
      });
  }

  async recordMeeting() {
    const { microphone } = this.phone;
    const offset = microphone.capturedBytes.length;
    await this.phone.recordMeeting();
    this.expectedRecordings.push({
      id: `r${this.phone.idCount}`,
      audio: microphone.capturedBytes.subarray(offset),
      state: 'done',
      completedUploadCount: 1,
    });
  }

  restartApp() {
    this.abandonedRequests.push(...this.requests.splice(0));
    return this.phone.launchApp();
  }

  toggleNetwork() {
    return this.phone.setIsOnline(!this.phone.isOnline);
  }

  advanceTime() {
    return this.phone.advanceTime(HOUR_MS);
  }

  deliverReply() {
    const request = this.requests.shift();
    request?.applyRequest().then(request.resolve, request.reject);
  }

  dropConnection() {
    const requests = this.requests.splice(0, 1);
    requests.forEach(({ reject }) => reject(new AppError('network', 'Connection reset')));
    this.abandonedRequests.push(...requests);
  }

  /** The first delivery is a lost reply, and each later one is a duplicate. */
  deliverAbandonedRequests() {
    return Promise.allSettled(this.abandonedRequests.map(({ applyRequest }) => applyRequest()));
  }

  processRecordings() {
    this.phone.server.processRecordings();
  }

  async deliverAllReplies() {
    await flushPromises();
    while (this.requests.length > 0) {
      this.deliverReply();
      await flushPromises();
    }
  }
}

const stepArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant('deliverReply') },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      'recordMeeting',
      'restartApp',
      'toggleNetwork',
      'advanceTime',
      'dropConnection',
      'deliverAbandonedRequests',
      'processRecordings'
    ),
  }
);

it('processes every recording once with its own audio, under any schedule of faults', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
      const phone = await launchPhone();
      const simulation = new Simulation(phone);
      for (const step of ['recordMeeting', ...steps]) {
        await simulation[step]();
        await flushPromises();
      }

      await (phone.isOnline ? simulation.advanceTime() : simulation.toggleNetwork());
      await simulation.deliverAllReplies();
      simulation.processRecordings();
      await simulation.deliverAllReplies();

      expect(sortBy(phone.server.listRecordings(), ['id'])).toMatchObject(
        sortBy(simulation.expectedRecordings, ['id'])
      );
      expect([...phone.listFilePaths(), ...phone.listLocalRecordings()]).toEqual([]);
      expect(phone.reportError).not.toHaveBeenCalled();
    }),
    { numRuns: 1000, seed: 1 }
  );
});
