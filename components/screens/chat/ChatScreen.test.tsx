import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { addDoc } from 'firebase/firestore';
import { AppState } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '~/api/model/limits';
import { getChatDraftKey } from '~/api/service/drafts';
import { countEntitiesAfter } from '~/api/service/readStates';
import { pressControl } from '~/tests/unit/pressControl';
import {
  createMemberFields,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('~/api/service/readStates', () => ({
  ...jest.requireActual('~/api/service/readStates'),
  countEntitiesAfter: jest.fn(),
}));

const GROUP_PATH = `groups/${TEST_GROUP_ID}`;
const READ_STATE_PATH = `users/${TEST_USER_ID}/readStates/${TEST_GROUP_ID}`;

function getTime(minute) {
  return new Date(2025, 0, 7, 20, minute);
}

function createMessages(minutes, senderId = OTHER_USER_ID) {
  return Object.fromEntries(
    minutes.map((minute) => [
      `${GROUP_PATH}/messages/message-${minute}`,
      { senderId, text: `Message ${minute}`, sentAt: getTime(minute) },
    ])
  );
}

function renderTab(tabName, documents, options) {
  const params = { groupId: TEST_GROUP_ID, screen: tabName };
  return renderApp({ route: 'GroupHome', params, documents, ...options });
}

async function sendText(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

beforeEach(() => {
  AppState.currentState = 'active';
  addDoc.mockClear();
});

describe('history', () => {
  it('invites the first message', async () => {
    await renderTab('Chat');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  it('shows the day, sender and time of a message', async () => {
    await renderTab('Chat', createMessages([14]));

    for (const text of ['Tuesday, Jan 7, 2025', 'Minsu', 'Message 14', '20:14']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the sender of an anonymised message "Former member"', async () => {
    await renderTab('Chat', createMessages([1], null));

    expect(screen.getByText('Former member')).toBeOnTheScreen();
  });

  it('copies a message on long press', async () => {
    await renderTab('Chat', createMessages([1]));

    await fireEventAsync(screen.getByText('Message 1'), 'longPress');

    expect(setStringAsync).toHaveBeenCalledWith('Message 1');
  });

  it('keeps the unread marker after the messages are marked as read', async () => {
    await renderTab('Chat', createMessages([1, 2]));

    await act(async () => setServerDocuments({ [READ_STATE_PATH]: { chatReadAt: getTime(2) } }));

    expect(screen.getByText('New messages')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows an unsettled message as sending, without Retry', async () => {
    await renderTab('Chat');

    await sendText('안녕하세요');

    expect(screen.getByText('Sending')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('stores the text of an unsettled message as the draft for the next launch', async () => {
    const { session } = await renderTab('Chat');

    await sendText('안녕하세요');

    const draftKey = getChatDraftKey(TEST_GROUP_ID);
    expect(await session.storage.readValue(draftKey, z.string())).toBe('안녕하세요');
  });

  it('sends a rejected message again on Retry', async () => {
    addDoc.mockRejectedValueOnce({ code: 'permission-denied' });
    await renderTab('Chat');
    await sendText('Hello');

    await pressControl('Retry');

    expect(addDoc.mock.calls.map(([, { text }]) => text)).toEqual(['Hello', 'Hello']);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('deletes a rejected message after a confirmation', async () => {
    addDoc.mockRejectedValueOnce({ code: 'permission-denied' });
    await renderTab('Chat');
    await sendText('Hello');

    await pressControl('Delete');
    await screen.findByText('Delete this message?');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
  });

  it('offers no Retry for a stored message whose acknowledgement was lost', async () => {
    addDoc.mockRejectedValueOnce({ code: 'already-exists' });
    await renderTab('Chat');

    await sendText('Message 1');
    await act(async () => setServerDocuments(createMessages([1], TEST_USER_ID)));

    expect(screen.getAllByText('Message 1')).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('keeps a text above the length limit in the composer', async () => {
    const longText = '가'.repeat(LIMITS.messageLength + 1);
    await renderTab('Chat');

    await sendText(longText);

    expect(addDoc).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(longText);
    expect(screen.getByText(/4,?000/)).toBeOnTheScreen();
  });

  it('disables Send with a notice while offline', async () => {
    await renderTab('Chat', {}, { isOnline: false });

    await sendText('Hello');

    expect(addDoc).not.toHaveBeenCalled();
    expect(screen.getByText('You can send messages when you are back online.')).toBeOnTheScreen();
  });
});

describe('unread counts', () => {
  it("counts the other members' messages after chatReadAt", async () => {
    await renderTab('Documents', {
      ...createMessages([1, 2, 3]),
      ...createMessages([4], TEST_USER_ID),
      [READ_STATE_PATH]: { chatReadAt: getTime(1) },
    });

    expect(await screen.findByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
  });

  it('does not count messages from before joinedAt', async () => {
    const member = { ...createMemberFields(TEST_USER_ID, 'Jiwoo'), joinedAt: getTime(2) };
    await renderTab('Documents', {
      ...createMessages([1, 3]),
      [`${GROUP_PATH}/members/${TEST_USER_ID}`]: member,
    });

    expect(await screen.findByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it("uses the server's count when a whole page is unread", async () => {
    countEntitiesAfter.mockResolvedValue(70);

    await renderTab('Documents', createMessages(range(70)));

    expect(await screen.findByRole('tab', { name: 'Chat, 70 unread' })).toBeOnTheScreen();
  });

  it('adds messages, posts and polls on Group list', async () => {
    const fields = { groupId: TEST_GROUP_ID, createdAt: getTime(1) };
    const post = { authorId: OTHER_USER_ID, kind: 'idea', title: 'Idea', body: '', pinned: false };
    const poll = { createdBy: OTHER_USER_ID, question: 'When?', options: ['Now', 'Later'] };
    const pollSettings = { multi: false, closed: false, closesAt: getTime(9) };
    await renderApp({
      documents: {
        ...createMessages([1]),
        [`${GROUP_PATH}/posts/post`]: { ...fields, ...post },
        [`${GROUP_PATH}/polls/poll`]: { ...fields, ...poll, ...pollSettings },
      },
    });

    expect(await screen.findByRole('button', { name: /3 unread/ })).toBeOnTheScreen();
  });

  it('counts only the messages that arrive after leaving the Chat tab', async () => {
    await renderTab('Chat', createMessages([1]));
    await act(async () => setServerDocuments(createMessages([2])));
    await pressControl('Documents', 'tab');

    await act(async () => setServerDocuments(createMessages([3])));

    expect(await screen.findByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it('marks nothing as read in the background', async () => {
    AppState.currentState = 'background';

    const { session } = await renderTab('Chat', createMessages([1]));

    expect(session.outbox.store.getState().entries).toEqual([]);
  });
});
