import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { requestSignInCodeCallable, verifySignInCodeCallable } from '~/api/model/signIn';
import { createTestServices, TEST_USER_ID } from '~/tests/unit/createTestServices';
import { pressControl } from '~/tests/unit/pressControl';
import { createBaseDocuments, mockCallable, setServerDocuments } from '~/tests/unit/renderApp';

import { App } from './App';

// createURL reads the app's manifest, which exists only in a build.
jest.mock('expo-linking', () => ({
  createURL: (path) => `doran://${path}`,
  getLinkingURL: () => null,
}));

beforeEach(() => setServerDocuments(createBaseDocuments()));

describe('launch', () => {
  it("shows the last account's groups while Firebase Auth has not answered", async () => {
    const services = createTestServices();
    await renderAsync(<App services={services} />);
    await screen.findByText('Launch team');
    await screen.unmountAsync();

    const connectBackend = () => ({ auth: { onAuthStateChanged: jest.fn() } });
    await renderAsync(<App services={{ ...services, connectBackend }} />);

    expect(await screen.findByText('Launch team')).toBeOnTheScreen();
  });

  it('keeps its runtime when Android recreates the activity', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'connectBackend');
    await renderAsync(<App services={services} />);
    await screen.findByText('Launch team');
    await screen.unmountAsync();

    await renderAsync(<App services={services} />);
    await screen.findByText('Launch team');

    expect(services.connectBackend).toHaveBeenCalledTimes(1);
  });

  it('recovers through Retry when the keychain was unreadable', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.keychain, 'getSecret')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await renderAsync(<App services={services} />);

    await pressControl('Retry');

    expect(await screen.findByText('Launch team')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('shows an incorrect code inline', async () => {
    mockCallable(requestSignInCodeCallable);
    mockCallable(verifySignInCodeCallable).mockRejectedValue({
      code: 'functions/permission-denied',
      details: { code: 'sign-in-code-incorrect' },
    });
    await renderAsync(<App services={createTestServices({ isSignedIn: false })} />);

    await pressControl('Sign in');
    await fireEventAsync.changeText(screen.getByLabelText('E-mail address'), 'hana@example.com');
    await pressControl('Send code');
    await fireEventAsync.changeText(await screen.findByLabelText('Sign-in code'), '123456');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it('asks a new user for a name', async () => {
    setServerDocuments({
      [`users/${TEST_USER_ID}`]: { displayName: null, language: 'en', createdAt: new Date() },
    });

    await renderAsync(<App services={createTestServices()} />);

    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });

  it('explains an account that was deleted on another device', async () => {
    setServerDocuments({ [`users/${TEST_USER_ID}`]: null });

    await renderAsync(<App services={createTestServices()} />);

    expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
  });
});
