/** Replaces expo-notifications, with the behaviour that its native sources have. */
import { sortBy } from 'es-toolkit';
import { Platform } from 'react-native';

const IOS_SCHEDULED_LIMIT = 64;

export const AndroidImportance = { HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const PERMISSION_RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  undetermined: {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  },
};

/** The operating system's state, which a test reads and sets. */
export const systemState = {};

export function resetSystemState() {
  Object.assign(systemState, {
    permission: PERMISSION_RESPONSES.granted,
    token: 'token-1',
    scheduledRequests: [],
    lastResponse: null,
    responseListeners: new Set(),
    foregroundHandler: null,
  });
}

export function emitTap(data) {
  const response = { notification: { request: { content: { data } } } };
  systemState.lastResponse = response;
  systemState.responseListeners.forEach((listener) => listener(response));
}

/** Returns whether a notification that arrives in the foreground shows a banner. */
export async function emitForegroundNotification(data, triggerType = 'push') {
  const request = {
    content: { title: 'Title', body: 'Body', data },
    trigger: { type: triggerType },
  };
  const behavior = await systemState.foregroundHandler?.handleNotification({ request });
  return behavior?.shouldShowBanner ?? false;
}

export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const unregisterForNotificationsAsync = jest.fn(async () => {});

export const requestPermissionsAsync = jest.fn(async () => {
  if (systemState.permission.canAskAgain) {
    systemState.permission = PERMISSION_RESPONSES.granted;
  }
  return systemState.permission;
});

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger.date <= new Date()) {
    throw new Error('time interval must be greater than 0');
  }
  await cancelScheduledNotificationAsync(request.identifier);
  const requests = sortBy(
    [...systemState.scheduledRequests, request],
    [({ trigger }) => trigger.date]
  );
  systemState.scheduledRequests =
    Platform.OS === 'ios' ? requests.slice(0, IOS_SCHEDULED_LIMIT) : requests;
});

export async function cancelScheduledNotificationAsync(id) {
  systemState.scheduledRequests = systemState.scheduledRequests.filter(
    ({ identifier }) => identifier !== id
  );
}

export async function cancelAllScheduledNotificationsAsync() {
  systemState.scheduledRequests = [];
}

export async function getAllScheduledNotificationsAsync() {
  return systemState.scheduledRequests;
}

export async function getPermissionsAsync() {
  return systemState.permission;
}

export async function getDevicePushTokenAsync() {
  return { type: Platform.OS, data: systemState.token };
}

export function setNotificationHandler(handler) {
  systemState.foregroundHandler = handler;
}

export function getLastNotificationResponse() {
  return systemState.lastResponse;
}

export function clearLastNotificationResponse() {
  systemState.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  systemState.responseListeners.add(listener);
  return { remove: () => systemState.responseListeners.delete(listener) };
}
