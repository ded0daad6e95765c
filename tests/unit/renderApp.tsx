import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync, waitFor } from '@testing-library/react-native';

import { AppLockGate } from '~/components/screens/appLock/AppLockGate';
import { RecordingBarLayout } from '~/components/screens/record/RecordingBarLayout';
import { RuntimeProvider } from '~/components/shared/RuntimeProvider';
import { SessionContext } from '~/hooks/useSession';
import { AppStack } from '~/navigation/AppStack';
import { startRuntime } from '~/stores/startRuntime';

import { createTestServices, TEST_USER_ID } from './createTestServices';
import { setServerDocuments } from './fakeServer';

export { TEST_USER_ID } from './createTestServices';
export { mockCallable, setServerDocuments } from './fakeServer';

export const TEST_GROUP_ID = 'team';
export const OTHER_USER_ID = 'minsu';

const openSessions = [];

// A real timer can fire between two awaits of a test, outside `act`. React's scheduler needs the
// excluded functions: it stalls in later tests if one of its callbacks stays in a fake queue.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => Promise.all(openSessions.splice(0).map((session) => session.closeSession())));

export function createMemberFields(userId, displayName, role = 'member') {
  return { groupId: TEST_GROUP_ID, userId, displayName, role, aliases: [], joinedAt: new Date(0) };
}

/** The user's profile, and a study group that they share with one other member. */
export function createBaseDocuments(role = 'admin') {
  return {
    [`users/${TEST_USER_ID}`]: { displayName: 'Jiwoo', language: 'en', createdAt: new Date(0) },
    [`groups/${TEST_GROUP_ID}`]: {
      name: 'Launch team',
      type: 'study',
      createdBy: TEST_USER_ID,
      createdAt: new Date(0),
      memberCount: 2,
      customVocabulary: [],
    },
    [`groups/${TEST_GROUP_ID}/members/${TEST_USER_ID}`]: createMemberFields(
      TEST_USER_ID,
      'Jiwoo',
      role
    ),
    [`groups/${TEST_GROUP_ID}/members/${OTHER_USER_ID}`]: createMemberFields(
      OTHER_USER_ID,
      'Minsu'
    ),
  };
}

/**
 * Renders `route` above Group list, in English, with the real stores, cache and outbox. `documents`
 * holds the server's fields by Firestore path. Open a tab as `GroupHome` with `params.screen`.
 */
export async function renderApp({
  route = 'GroupList',
  params,
  documents = {},
  role,
  isOnline,
  preferences,
  services: serviceOverrides,
  children,
} = {}) {
  setServerDocuments({ ...createBaseDocuments(role), ...documents });
  const services = { ...createTestServices({ isOnline }), ...serviceOverrides };
  const runtime = await startRuntime(services);
  await runtime.preferencesStore.getState().updatePreferences({ language: 'en', ...preferences });
  await waitFor(() => expect(runtime.sessionStore.getState().session).not.toBeNull(), {
    interval: 1,
  });
  const { session } = runtime.sessionStore.getState();
  openSessions.push(session);

  const navigation = createNavigationContainerRef();
  const routes = [
    { name: 'GroupList' },
    ...(route === 'GroupList' ? [] : [{ name: route, params }]),
  ];
  await renderAsync(
    <RuntimeProvider runtime={runtime}>
      <SessionContext value={session}>
        <AppLockGate>
          <NavigationContainer ref={navigation} initialState={{ routes }}>
            <RecordingBarLayout>
              <AppStack />
            </RecordingBarLayout>
            {children}
          </NavigationContainer>
        </AppLockGate>
      </SessionContext>
    </RuntimeProvider>
  );
  return {
    navigation,
    runtime,
    services,
    session,
    listQueuedPayloads: () => session.outbox.store.getState().entries.map(({ payload }) => payload),
  };
}
