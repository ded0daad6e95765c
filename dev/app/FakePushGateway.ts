import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

import type { DeviceRegistration } from '~/api/model/device';
import { createSerialQueue } from '~/lib/async/createSerialQueue';
import type {
  LocalNotifications,
  NotificationContent,
  PushGateway,
  PushHandler,
} from '~/platform/notifications/types';

import { getDevOrigin } from '../config';
import { fetchPushes } from '../mediaServer/deliveries';
import { DEV_HOST, devSettingsStore } from './devSettings';

const POLL_INTERVAL_MS = 1_000;
const TOKEN_KEY = 'push/token';

/**
 * Polls the dev media server for what `FakePushSender` recorded, and presents each push as a local
 * notification. Unlike a real push, it arrives only while the app's JavaScript runs.
 */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<PushHandler>();
  private readonly runSerially = createSerialQueue();

  constructor(private readonly localNotifications: LocalNotifications) {
    void this.pollPushes();
  }

  registerDevice(): Promise<DeviceRegistration> {
    return this.runSerially(async () => {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return { token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
    });
  }

  invalidateToken(): Promise<void> {
    return this.runSerially(() => AsyncStorage.removeItem(TOKEN_KEY));
  }

  onReceive(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  private async pollPushes(): Promise<void> {
    // The request fails while the device is offline; a later one receives the same pushes.
    await this.receivePushes().catch(noop);
    setTimeout(() => void this.pollPushes(), POLL_INTERVAL_MS);
  }

  private async receivePushes(): Promise<void> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (!token || devSettingsStore.getState().isOffline) {
      return;
    }
    const pushes = await fetchPushes(getDevOrigin('media', DEV_HOST), token);
    const countKey = `push/receivedCount/${token}`;
    for (const push of pushes.slice(Number(await AsyncStorage.getItem(countKey)))) {
      await this.presentPush(push);
    }
    await AsyncStorage.setItem(countKey, String(pushes.length));
  }

  private async presentPush(push: NotificationContent): Promise<void> {
    const handlers = AppState.currentState === 'active' ? [...this.handlers] : [];
    if (handlers.every((handler) => handler(push).shouldShowBanner)) {
      await this.localNotifications.scheduleNotification({
        ...push,
        id: `push-${randomUUID()}`,
        triggerAt: new Date(),
      });
    }
  }
}
