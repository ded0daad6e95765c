import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';

/** Returns once the deletion is recorded. The server then completes it without the app. */
export const deleteAccountCallable = defineCallable(
  'deleteAccount',
  z.object({}),
  emptyResponseSchema
);
