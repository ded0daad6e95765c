import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from '~/api/model/callable';
import { AppError } from '~/api/model/errors';

import { createPublicCallable } from './createCallable';

jest.mock('firebase-functions/logger');

const contract = defineCallable('example', z.null(), emptyResponseSchema);

function callFailingHandler(error) {
  return createPublicCallable(contract, () => Promise.reject(error)).run({ data: null });
}

afterEach(() => {
  jest.clearAllMocks();
});

it('logs the outage of an external service', async () => {
  const error = new AppError('service-unavailable', 'sendMail failed');

  await expect(callFailingHandler(error)).rejects.toMatchObject({ code: 'unavailable' });

  expect(logger.error).toHaveBeenCalledWith(error);
});

it("does not log a caller's error", async () => {
  await expect(callFailingHandler(new AppError('not-found', 'No task'))).rejects.toThrow('No task');

  expect(logger.error).not.toHaveBeenCalled();
});
