import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceServices } from './createDeviceServices';

jest.unmock('firebase/auth');
jest.unmock('firebase/firestore');
jest.unmock('firebase/functions');
jest.mock('@sentry/react-native', () => ({ captureException: () => 'event-id' }));
jest.mock('expo-audio', () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock('expo-notifications', () => jest.requireActual('~/tests/unit/fakeExpoNotifications'));
jest.mock('react-native-modal-datetime-picker', () => jest.fn());
jest.mock('./environment', () => ({
  getFirebaseOptions: () => ({ apiKey: 'key', projectId: 'demo-doran' }),
}));

it('connects the backend again when a launch is retried', () => {
  const services = createDeviceServices();
  const { auth } = services.connectBackend(AsyncStorage);

  expect(services.connectBackend(AsyncStorage).auth).toBe(auth);
});

it('gives a reported failure no result', async () => {
  const { reportError } = createDeviceServices();

  expect(await Promise.reject(new Error('I/O error')).catch(reportError)).toBeUndefined();
});
