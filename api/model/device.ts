import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { LIMITS } from './limits';

/** The Android channel of local notifications and pushes. app.config.ts has the same value. */
export const ANDROID_CHANNEL_ID = 'default';

/** An APNs or FCM token. Neither service documents its format, apart from a limit of 4 KB. */
export const pushTokenSchema = z
  .string()
  .max(LIMITS.pushTokenLength)
  .regex(/^[!-~]+$/);

export const deviceRegistrationSchema = z.object({
  token: pushTokenSchema,
  platform: z.enum(['ios', 'android']),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const registerDeviceCallable = defineCallable(
  'registerDevice',
  deviceRegistrationSchema,
  emptyResponseSchema
);

export const unregisterDeviceCallable = defineCallable(
  'unregisterDevice',
  z.object({ token: pushTokenSchema }),
  emptyResponseSchema
);
