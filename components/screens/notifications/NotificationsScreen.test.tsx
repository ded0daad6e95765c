import { act, screen } from '@testing-library/react-native';
import { addHours, subDays } from 'date-fns';

import { markNotificationsReadCallable } from '~/api/model/notification';
import { createNotificationFields } from '~/tests/support/createNotificationFields';
import { createTestServices } from '~/tests/unit/createTestServices';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';

import { ReminderNotice } from './ReminderNotice';

function renderRecords(records, options = {}) {
  const documents = Object.fromEntries(
    records.map((fields, index) => [
      `users/${TEST_USER_ID}/notifications/record-${index}`,
      createNotificationFields({ groupId: TEST_GROUP_ID, actorId: OTHER_USER_ID, ...fields }),
    ])
  );
  return renderApp({ route: 'Notifications', documents, ...options });
}

function overrideLocalNotifications(overrides) {
  return { localNotifications: { ...createTestServices().localNotifications, ...overrides } };
}

function countUnreadRows() {
  return screen.queryAllByRole('button', { name: /^Unread/ }).length;
}

it('shows the empty state', async () => {
  await renderRecords([]);

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

it('counts unread records on the bell', async () => {
  await renderRecords([{}, {}, { isRead: true }], {
    route: 'GroupHome',
    params: { groupId: TEST_GROUP_ID },
  });

  expect(await screen.findByRole('button', { name: 'Notifications, 2' })).toBeVisible();
});

it('labels a row with its state, actor, subject and group', async () => {
  await renderRecords([{}]);

  expect(
    await screen.findByRole('button', {
      name: /^Unread, Minsu posted a notice, Office move, Launch team/,
    })
  ).toBeVisible();
});

it('has a heading for each day, newest first', async () => {
  await renderRecords([{ createdAt: subDays(new Date(), 1) }, {}, {}]);

  const headings = await screen.findAllByRole('heading', { name: /Today|Yesterday/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
});

it.each([
  ['task', 'TaskDetail', 'taskId'],
  ['event', 'EventDetail', 'eventId'],
  ['document', 'DocumentDetail', 'documentId'],
  ['post', 'PostDetail', 'postId'],
  ['poll', 'PollDetail', 'pollId'],
])('opens the %s of a row', async (subjectType, name, parameterName) => {
  const { navigation } = await renderRecords([
    { subjectType, subjectId: 'subject-1', isRead: true },
  ]);

  await pressControl(/Office move/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name,
    params: { groupId: TEST_GROUP_ID, [parameterName]: 'subject-1' },
  });
});

it('marks the rows of an opened subject as read, while offline', async () => {
  const { navigation } = await renderRecords(
    [{}, {}, { subjectId: 'post-2', subjectTitle: 'Holiday' }],
    { isOnline: false }
  );

  await pressControl(/Office move/);
  await act(async () => navigation.goBack());

  expect(countUnreadRows()).toBe(1);
});

it("marks all rows as read, including one that is ahead of the device's clock", async () => {
  await renderRecords([{}, { createdAt: addHours(new Date(), 1) }], { isOnline: false });
  expect(countUnreadRows()).toBe(2);

  await pressControl('Mark all as read');

  expect(countUnreadRows()).toBe(0);
});

it('sends the queued read state on reconnect', async () => {
  const markNotificationsRead = mockCallable(markNotificationsReadCallable);
  const { services } = await renderRecords([{}], { isOnline: false });
  await pressControl('Mark all as read');

  await act(async () => services.setIsOnline(true));

  expect(markNotificationsRead.mock.calls).toMatchObject([[{ subjectId: null }]]);
});

describe('a denied permission', () => {
  function renderDenial() {
    function subscribeToPermission(onChange) {
      onChange('denied');
      return () => {};
    }
    return renderRecords([{}], { services: overrideLocalNotifications({ subscribeToPermission }) });
  }

  it('is explained', async () => {
    await renderDenial();

    expect(await screen.findByText(/Notifications for Doran are off/)).toBeVisible();
  });

  it('links to the system settings', async () => {
    const { services } = await renderDenial();

    await pressControl('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

it('links a reminder to the exact alarm setting on a system that has one', async () => {
  const openExactAlarmSettings = jest.fn(async () => {});
  await renderApp({
    services: overrideLocalNotifications({ openExactAlarmSettings }),
    children: <ReminderNotice />,
  });

  await pressControl('Open Settings');

  expect(openExactAlarmSettings).toHaveBeenCalled();
});
