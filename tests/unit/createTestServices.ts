import { createStorageServices } from './createStorageServices';
import { MemoryFileStore } from './MemoryFileStore';
import { TestAudioOutput } from './TestAudioOutput';
import { TestMicrophone } from './TestMicrophone';

export const TEST_USER_ID = 'jiwoo';

function createFakeAuth(initialUser) {
  let reportUser;
  return {
    onAuthStateChanged(listener) {
      reportUser = listener;
      listener(initialUser);
    },
    signOut: jest.fn(async () => reportUser(null)),
  };
}

/** In-memory `AppServices`. `setIsOnline` changes the network state. */
export function createTestServices({ isOnline = true, isSignedIn = true } = {}) {
  const user = isSignedIn ? { uid: TEST_USER_ID, email: 'jiwoo@example.com' } : null;
  const fileStore = new MemoryFileStore();
  const networkListeners = new Set();
  return {
    ...createStorageServices(),
    setIsOnline: (value) => networkListeners.forEach((listener) => listener(value)),
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    fileStore,
    microphone: new TestMicrophone(fileStore),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      clearSharedFiles: jest.fn(async () => {}),
    },
    screenLock: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
      setHiddenInAppSwitcher: jest.fn(async () => {}),
    },
    localNotifications: {
      configureNotifications: jest.fn(async () => {}),
      subscribeToPermission: jest.fn((onChange) => {
        onChange('granted');
        return () => {};
      }),
      requestPermission: jest.fn(async () => 'granted'),
      scheduleNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      listScheduledIds: jest.fn(async () => []),
      onTap: jest.fn(() => () => {}),
    },
    audioOutput: new TestAudioOutput(),
    pushGateway: {
      registerDevice: jest.fn(() => new Promise(() => {})),
      invalidateToken: jest.fn(async () => {}),
      onReceive: jest.fn(() => () => {}),
    },
    filePicker: { pickFile: jest.fn(async () => null), clearPickedFiles: jest.fn(async () => {}) },
    pdfExporter: { sharePdf: jest.fn(async () => {}) },
    DateTimePicker: jest.fn(() => null),
    connectBackend: () => ({ auth: createFakeAuth(user), firestore: {}, functions: {} }),
    openSystemSettings: jest.fn(async () => {}),
    setNativeTheme: jest.fn(),
  };
}
