import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { RuntimeProvider } from '~/components/shared/RuntimeProvider';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';
import { startRuntime } from '~/stores/startRuntime';
import { createTestServices } from '~/tests/unit/createTestServices';
import { pressControl } from '~/tests/unit/pressControl';

import { AppLockGate } from './AppLockGate';

let screenLock;
let runtime;
let appStateListeners;

function renderGate() {
  return renderAsync(
    <RuntimeProvider runtime={runtime}>
      <AppLockGate>
        <Text>Private minutes</Text>
      </AppLockGate>
    </RuntimeProvider>
  );
}

function setAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(async () => {
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  runtime = await startRuntime(createTestServices({ isOnline: false }));
  screenLock = runtime.services.screenLock;
  await runtime.preferencesStore
    .getState()
    .updatePreferences({ isAppLockEnabled: true, language: 'en' });
  await waitFor(() => expect(runtime.sessionStore.getState().session).not.toBeNull());
});

afterEach(() => runtime.sessionStore.getState().session.closeSession());

it('hides the content at launch', async () => {
  screenLock.authenticateUser.mockResolvedValueOnce(false);

  await renderGate();

  expect(screen.queryByText('Private minutes')).not.toBeOnTheScreen();
});

it('shows the content when the user passes the prompt', async () => {
  screenLock.authenticateUser.mockResolvedValueOnce(false);
  await renderGate();

  await pressControl('Unlock');

  expect(screen.getByText('Private minutes')).toBeVisible();
});

it('locks again in the background', async () => {
  await renderGate();

  await setAppState('background');

  expect(screen.getByText('Doran is locked')).toBeOnTheScreen();
});

it('prompts on return from the background', async () => {
  await renderGate();

  await setAppState('background');
  await setAppState('active');

  expect(screenLock.authenticateUser).toHaveBeenCalledTimes(2);
});

it('does not prompt again after a cancelled passcode screen', async () => {
  let resolvePrompt;
  screenLock.authenticateUser.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  await renderGate();

  await setAppState('background');
  await act(async () => resolvePrompt(false));
  await setAppState('active');

  expect(screenLock.authenticateUser).toHaveBeenCalledTimes(1);
});

it('opens when the lock is disabled from the passcode screen', async () => {
  await renderGate();

  await setAppState('background');
  await act(() =>
    runtime.preferencesStore.getState().updatePreferences({ isAppLockEnabled: false })
  );

  expect(screen.getByText('Private minutes')).toBeVisible();
});

it('opens when the device no longer has a passcode', async () => {
  screenLock.isAvailable.mockResolvedValue(false);
  screenLock.authenticateUser.mockResolvedValue(false);

  await renderGate();

  expect(screen.getByText('Private minutes')).toBeVisible();
});

it('hides the content in the app switcher', async () => {
  await renderGate();

  expect(screenLock.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
});

it('keeps a recording running', async () => {
  const { recorder } = runtime.sessionStore.getState().session.recording;
  await renderGate();
  await recorder.startRecording({
    groupId: 'team',
    title: null,
    options: DEFAULT_RECORDING_OPTIONS,
  });

  await setAppState('background');

  expect(recorder.store.getState().activeRecording).toMatchObject({ status: 'recording' });
});
