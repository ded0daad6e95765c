import { act, screen, waitFor } from '@testing-library/react-native';
import { updateDoc } from 'firebase/firestore';

import { deleteAccountCallable } from '~/api/model/account';
import { DEFAULT_RECORDING_OPTIONS } from '~/recording/localRecording';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable, renderApp, TEST_GROUP_ID, TEST_USER_ID } from '~/tests/unit/renderApp';

const PROFILE_REFERENCE = expect.objectContaining({ path: `users/${TEST_USER_ID}` });

describe('preferences', () => {
  it('applies the theme to system views', async () => {
    const { services } = await renderApp({ route: 'Settings' });

    await pressControl('Dark', 'tab');

    expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  it('scales text at once', async () => {
    await renderApp({ route: 'Settings' });

    await pressControl(/Text size/);
    await pressControl('Largest', 'radio');

    await waitFor(() => expect(screen.getByText('Language')).toHaveStyle({ fontSize: 30 }));
  });

  it('writes the language to the profile', async () => {
    await renderApp({ route: 'Settings' });

    await pressControl(/Language/);
    await pressControl('한국어', 'radio');

    await waitFor(() =>
      expect(updateDoc).toHaveBeenLastCalledWith(PROFILE_REFERENCE, { language: 'ko' })
    );
  });

  it('writes a notification toggle to the profile', async () => {
    await renderApp({ route: 'Settings' });

    await pressControl('Chat', 'switch');

    expect(updateDoc).toHaveBeenLastCalledWith(PROFILE_REFERENCE, {
      notificationPreferences: expect.objectContaining({ chat: false, events: true }),
    });
  });

  it('refuses the app lock on a phone without a screen lock', async () => {
    const { services } = await renderApp({ route: 'Settings' });
    services.screenLock.isAvailable.mockResolvedValue(false);

    await pressControl('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(screen.getByText(/Set a screen lock/)).toBeOnTheScreen();
  });

  it('explains where data goes', async () => {
    await renderApp({ route: 'DataUse' });

    expect(screen.getByText(/not end-to-end encrypted/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns about an unsent change', async () => {
    await renderApp({ route: 'Settings', isOnline: false });
    await pressControl('Chat', 'switch');

    await pressControl('Sign out');

    expect(screen.getByText(/1 change hasn't been sent/)).toBeOnTheScreen();
  });

  it('warns about an unsent recording', async () => {
    const { session } = await renderApp({ route: 'Settings', isOnline: false });
    const request = { groupId: TEST_GROUP_ID, title: null, options: DEFAULT_RECORDING_OPTIONS };
    await act(() => session.recording.recorder.startRecording(request));

    await pressControl('Sign out');

    expect(screen.getByText(/1 recording hasn't been uploaded/)).toBeOnTheScreen();
  });

  describe('once confirmed', () => {
    let services;

    beforeEach(async () => {
      ({ services } = await renderApp({ route: 'Settings', isOnline: false }));
      jest.spyOn(services.fileStore, 'deleteDirectory');
      await pressControl('Sign out');
      await pressControl('Sign out');
      await waitFor(() => expect(services.sharing.clearSharedFiles).toHaveBeenCalled());
    });

    it("deletes the account's values and key", () => {
      const storedNames = [...services.items.keys(), ...services.secrets.keys()];

      expect(storedNames.filter((name) => name.includes('account'))).toEqual([]);
    });

    it('deletes local audio', () => {
      expect(services.fileStore.deleteDirectory).toHaveBeenCalledWith(TEST_USER_ID);
    });

    it('deletes the copies of picked files', () => {
      expect(services.filePicker.clearPickedFiles).toHaveBeenCalled();
    });

    it('cancels reminders', () => {
      expect(services.localNotifications.clearNotifications).toHaveBeenCalled();
    });
  });
});

it('keeps the user signed in when account deletion fails', async () => {
  mockCallable(deleteAccountCallable).mockRejectedValue({ code: 'functions/internal' });
  const { runtime, session } = await renderApp({ route: 'DeleteAccount' });

  await pressControl('Delete account');
  await pressControl('Delete');

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().session).toBe(session);
});
