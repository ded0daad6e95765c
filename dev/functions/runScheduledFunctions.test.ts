import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { runScheduledFunctions } from './runScheduledFunctions';

afterEach(() => jest.restoreAllMocks());

it('runs a scheduled function', async () => {
  const handleSchedule = jest.fn();

  await runScheduledFunctions({ scheduled: onSchedule('every 1 hours', handleSchedule) });

  expect(handleSchedule).toHaveBeenCalledTimes(1);
});

it('does not run a callable', async () => {
  const handleCall = jest.fn();

  await runScheduledFunctions({ callable: onCall({}, handleCall) });

  expect(handleCall).not.toHaveBeenCalled();
});

it('runs the remaining functions after one fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const handleSchedule = jest.fn();

  await runScheduledFunctions({
    failing: onSchedule('every 1 hours', () => Promise.reject(new Error('Simulated failure'))),
    remaining: onSchedule('every 1 hours', handleSchedule),
  });

  expect(handleSchedule).toHaveBeenCalledTimes(1);
});
