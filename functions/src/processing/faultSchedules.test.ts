import fc, { type Scheduler } from 'fast-check';
import { getFirestore } from 'firebase-admin/firestore';

import {
  FAULT_EVENTS,
  ProcessingSimulation,
} from '~/tests/support/simulation/ProcessingSimulation';

jest.mock('firebase-functions/logger');
jest.mock('firebase-admin/firestore', () => ({
  getFirestore: jest.fn(),
  FieldValue: jest.requireActual('~/tests/support/simulation/FakeFirestore').FakeFieldValue,
}));

jest.setTimeout(180_000);

/** A run without faults makes about 35 requests, and each fault adds some. */
const faultsArbitrary = fc.array(
  fc.tuple(fc.noBias(fc.nat(50)), fc.constantFrom(...FAULT_EVENTS)),
  {
    minLength: 1,
    maxLength: 8,
  }
);

async function simulateProcessing(scheduler: Scheduler, events, segmentCount = 2) {
  const simulation = new ProcessingSimulation(scheduler, new Map(events), segmentCount);
  jest.mocked(getFirestore).mockReset().mockReturnValue(simulation.firestore);
  await simulation.runToCompletion();
  return simulation.getStoredState();
}

function simulateWithoutFaults(segmentCount?: number) {
  const [scheduler] = fc.sample(fc.scheduler(), { seed: 1, numRuns: 1 });
  return simulateProcessing(scheduler, [], segmentCount);
}

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
});

describe('processing', () => {
  it('completes without faults', async () => {
    const { documents } = await simulateWithoutFaults();

    expect(documents['groups/group/recordings/recording'].state).toBe('done');
  });

  it.each([
    { segmentCount: 2, scheduleCount: 1000 },
    { segmentCount: 201, scheduleCount: 100 },
  ])(
    'stores the same result for $segmentCount segments under any schedule of faults',
    async ({ segmentCount, scheduleCount }) => {
      const expectedState = await simulateWithoutFaults(segmentCount);
      const property = fc.asyncProperty(
        fc.scheduler(),
        faultsArbitrary,
        async (scheduler, faults) => {
          expect(await simulateProcessing(scheduler, faults, segmentCount)).toEqual(expectedState);
        }
      );

      await fc.assert(property, { seed: 1, numRuns: scheduleCount });
    }
  );

  it('keeps only the tombstone of a document that is deleted under any schedule of faults', async () => {
    const property = fc.asyncProperty(
      fc.scheduler(),
      faultsArbitrary,
      fc.noBias(fc.nat(30)),
      async (scheduler, faults, deletionIndex) => {
        const { documents, objectKeys } = await simulateProcessing(scheduler, [
          ...faults,
          [deletionIndex, 'deletion'],
        ]);

        const pathsWithReference = Object.entries(documents)
          .filter((entry) => JSON.stringify(entry).includes('recording'))
          .map(([path]) => path);
        expect([...pathsWithReference, ...objectKeys]).toEqual([
          'groups/group/tombstones/recording',
        ]);
      }
    );

    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
