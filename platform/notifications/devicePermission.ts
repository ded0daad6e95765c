import {
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  PermissionStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { AppState } from 'react-native';

import type { NotificationPermission } from './types';

type PermissionListener = (permission: NotificationPermission) => void;

const listeners = new Set<PermissionListener>();

/**
 * Android 13 reports `status: denied` before its first prompt, so `canAskAgain` decides. With
 * `granted` and `status: denied`, the user has turned notifications off in the system settings.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await getPermissionsAsync());
}

/** On Android even a request without a prompt pauses the activity, which engages the app lock. */
export async function requestPermission(): Promise<NotificationPermission> {
  let permission = await getPermission();
  if (permission === 'undetermined') {
    permission = toPermission(await requestPermissionsAsync());
  }
  listeners.forEach((listener) => listener(permission));
  return permission;
}

export function subscribeToPermission(listener: PermissionListener): () => void {
  async function reportPermission(): Promise<void> {
    const permission = await getPermission();
    if (listeners.has(listener)) {
      listener(permission);
    }
  }

  listeners.add(listener);
  void reportPermission();
  // The system sends no event for a change in its settings.
  const subscription = AppState.addEventListener('change', () => void reportPermission());
  return () => {
    listeners.delete(listener);
    subscription.remove();
  };
}
