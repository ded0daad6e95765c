import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestServices, TEST_USER_ID } from '~/tests/unit/createTestServices';

import { startRuntime } from './startRuntime';

const ACCOUNT_SCOPE = `account.${TEST_USER_ID}`;
const AUDIO_PATH = `${TEST_USER_ID}/team/r1.m4a`;

let services;
let runtime;

/** Starts another process on the same storage. `isSignedIn` is what Firebase Auth reports. */
async function launchApp({ isSignedIn }) {
  const { connectBackend } = createTestServices({ isSignedIn });
  runtime = await startRuntime({ ...services, connectBackend });
  await flushPromises();
}

/** Starts a sign-out that never gets past `target[methodName]`. */
async function interruptSignOut(target, methodName) {
  jest.spyOn(target, methodName).mockReturnValueOnce(new Promise(() => {}));
  void runtime.sessionStore.getState().endSession();
  await flushPromises();
}

function listAccountData() {
  const names = [...services.items.keys(), ...services.secrets.keys()];
  return [
    ...names.filter((name) => name.startsWith(ACCOUNT_SCOPE)),
    ...services.fileStore.files.keys(),
  ];
}

beforeEach(async () => {
  services = createTestServices({ isOnline: false });
  services.fileStore.files.set(AUDIO_PATH, Buffer.from('imported audio'));
  await launchApp({ isSignedIn: true });
});

it("deletes the account's data at sign-out", async () => {
  await runtime.sessionStore.getState().endSession();

  expect(listAccountData()).toEqual([]);
});

it('completes a terminated sign-out at the next launch', async () => {
  await interruptSignOut(services.keyValueStore, 'multiRemove');

  await launchApp({ isSignedIn: false });

  expect(listAccountData()).toEqual([]);
});

it('repeats a deletion that failed', async () => {
  jest.spyOn(services.fileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
  await expect(runtime.sessionStore.getState().endSession()).rejects.toThrow('I/O error');

  await flushPromises();

  expect(listAccountData()).toEqual([]);
});

it('keeps unsent audio when the sign-in has expired', async () => {
  await launchApp({ isSignedIn: false });

  expect(listAccountData()).toContain(AUDIO_PATH);
});

it('cancels the reminders when the sign-in has expired', async () => {
  await launchApp({ isSignedIn: false });

  expect(services.localNotifications.clearNotifications).toHaveBeenCalled();
});

it('cancels a sign-out that never reached Firebase Auth', async () => {
  await interruptSignOut(runtime.backend.auth, 'signOut');
  await launchApp({ isSignedIn: true });

  await launchApp({ isSignedIn: false });

  expect(listAccountData()).toContain(AUDIO_PATH);
});

it('signs out on a full disk', async () => {
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await runtime.sessionStore.getState().endSession();

  expect(listAccountData()).toEqual([]);
});

it('ignores a signed-in state that a slow Firebase Auth reports during the sign-out', async () => {
  const auth = {
    onAuthStateChanged: jest.fn(),
    async signOut() {
      const [reportUser] = auth.onAuthStateChanged.mock.calls[0];
      reportUser({ uid: TEST_USER_ID, email: null });
      reportUser(null);
    },
  };
  runtime = await startRuntime({ ...services, connectBackend: () => ({ auth }) });

  await runtime.sessionStore.getState().endSession();
  await flushPromises();

  expect(listAccountData()).toEqual([]);
});
