import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';

import { deviceRegistrationSchema } from '~/api/model/device';

import { addPushHandler } from './foregroundHandler';
import type { PushGateway } from './types';

export const devicePushGateway: PushGateway = {
  async registerDevice() {
    const nativeToken = await getDevicePushTokenAsync();
    return deviceRegistrationSchema.parse({
      token: nativeToken.data as unknown,
      platform: nativeToken.type,
    });
  },
  invalidateToken: () => unregisterForNotificationsAsync(),
  onReceive: addPushHandler,
};
