import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createPollFields, createPostFields } from '~/tests/support/boardFixtures';
import { createTestServices } from '~/tests/unit/createTestServices';
import { pressControl } from '~/tests/unit/pressControl';
import {
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
} from '~/tests/unit/renderApp';

const GROUP_PATH = `groups/${TEST_GROUP_ID}`;
const POSTED_AT = new Date(2025, 0, 7, 20, 0);
const LATER_TIME = new Date(2025, 0, 7, 21, 0);

const POST = { [`${GROUP_PATH}/posts/post`]: createPostFields({ createdAt: POSTED_AT }) };
const LATER_POLL = { [`${GROUP_PATH}/polls/poll`]: createPollFields({ createdAt: LATER_TIME }) };
const MESSAGE = {
  [`${GROUP_PATH}/messages/message`]: { senderId: OTHER_USER_ID, text: 'Hi', sentAt: POSTED_AT },
};

function renderTab(tabName, documents, options) {
  const params = { groupId: TEST_GROUP_ID, screen: tabName };
  return renderApp({ route: 'GroupHome', params, documents, ...options });
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('the board badge', () => {
  it('counts posts and polls before the Board tab is opened', async () => {
    await renderTab('Documents', { ...POST, ...LATER_POLL });

    expect(await screen.findByRole('tab', { name: 'Board, 2 unread' })).toBeOnTheScreen();
  });

  it('is cleared by opening the Board tab', async () => {
    await renderTab('Documents', { ...POST, ...LATER_POLL });

    await pressControl('Board, 2 unread', 'tab');
    await pressControl('Documents', 'tab');

    expect(screen.getByRole('tab', { name: /^Board/ })).toHaveAccessibleName('Board');
  });

  it('counts only what arrives after leaving the Board tab', async () => {
    await renderTab('Board', POST);
    await pressControl('Documents', 'tab');

    await act(async () => setServerDocuments(LATER_POLL));

    expect(await screen.findByRole('tab', { name: 'Board, 1 unread' })).toBeOnTheScreen();
  });
});

describe.each([
  ['Board', 'boardReadAt', POST],
  ['Chat', 'chatReadAt', MESSAGE],
])('the %s tab behind the app lock', (tabName, field, documents) => {
  let listQueuedPayloads;

  beforeEach(async () => {
    const { screenLock } = createTestServices();
    screenLock.authenticateUser.mockResolvedValueOnce(false);
    ({ listQueuedPayloads } = await renderTab(tabName, documents, {
      preferences: { isAppLockEnabled: true },
      services: { screenLock },
    }));
    await screen.findByText('Doran is locked');
  });

  it('is not marked as read', () => {
    expect(listQueuedPayloads()).toEqual([]);
  });

  it('is marked as read after unlocking', async () => {
    await pressControl('Unlock');

    expect(listQueuedPayloads()).toMatchObject([{ field, readAt: POSTED_AT }]);
  });
});
