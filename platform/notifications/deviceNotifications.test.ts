import { addHours, addMinutes, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';

import {
  dismissAllNotificationsAsync,
  emitForegroundNotification,
  emitTap,
  PERMISSION_RESPONSES,
  requestPermissionsAsync,
  resetSystemState,
  setNotificationChannelAsync,
  systemState,
} from '~/tests/unit/fakeExpoNotifications';

import { deviceLocalNotifications } from './deviceLocalNotifications';
import { getPermission } from './devicePermission';
import { devicePushGateway } from './devicePushGateway';
import { reconcileReminders } from './reconcileReminders';

jest.mock('expo-notifications', () => jest.requireActual('~/tests/unit/fakeExpoNotifications'));

const TARGET = { subjectType: 'task', groupId: 'team', subjectId: 'task-1' };
const NOTIFICATION = {
  id: 'recording-status',
  title: 'Title',
  body: 'Body',
  triggerAt: addHours(new Date(), 3),
  target: TARGET,
};

beforeEach(resetSystemState);
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each(['granted', 'denied', 'undetermined'])(
    "maps the platform's %s response",
    async (name) => {
      systemState.permission = PERMISSION_RESPONSES[name];

      expect(await getPermission()).toBe(name);
    }
  );

  it.each([
    ['undetermined', 1],
    ['granted', 0],
    ['denied', 0],
  ])('when %s, is requested %i times', async (name, expectedCount) => {
    requestPermissionsAsync.mockClear();
    systemState.permission = PERMISSION_RESPONSES[name];

    await deviceLocalNotifications.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('is denied when notifications are turned off despite a granted runtime permission', async () => {
    systemState.permission = { status: 'denied', granted: true, canAskAgain: true };

    expect(await getPermission()).toBe('denied');
  });
});

describe('local notifications', () => {
  it('creates a high-importance channel on Android only', async () => {
    await deviceLocalNotifications.configureNotifications('알림');

    expect(setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['default', { name: '알림', importance: 6 }]], ios: [] })
    );
  });

  it('schedules a date trigger with the target as its data', async () => {
    await deviceLocalNotifications.scheduleNotification(NOTIFICATION);

    expect(systemState.scheduledRequests).toEqual([
      {
        identifier: 'recording-status',
        content: { title: 'Title', body: 'Body', sound: true, data: TARGET },
        trigger: { type: 'date', date: NOTIFICATION.triggerAt, channelId: 'default' },
      },
    ]);
  });

  it('accepts a date that has passed', async () => {
    await deviceLocalNotifications.scheduleNotification({
      ...NOTIFICATION,
      triggerAt: new Date(0),
    });

    expect(await deviceLocalNotifications.listScheduledIds()).toEqual(['recording-status']);
  });

  it('schedules nothing without permission', async () => {
    systemState.permission = PERMISSION_RESPONSES.undetermined;

    await deviceLocalNotifications.scheduleNotification(NOTIFICATION);

    expect(systemState.scheduledRequests).toEqual([]);
  });

  it('clears scheduled and delivered notifications', async () => {
    await deviceLocalNotifications.scheduleNotification(NOTIFICATION);

    await deviceLocalNotifications.clearNotifications();

    expect(systemState.scheduledRequests).toEqual([]);
    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    const handler = jest.fn();
    emitTap(TARGET);

    deviceLocalNotifications.onTap(handler);
    deviceLocalNotifications.onTap(handler);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  it('ignores a tap whose data is not a target', () => {
    const handler = jest.fn();
    deviceLocalNotifications.onTap(handler);

    emitTap({ ...TARGET, subjectId: '../other' });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('in the foreground, with a handler that hides every push', () => {
  const handler = jest.fn(() => ({ shouldShowBanner: false }));
  let unsubscribe;

  beforeEach(async () => {
    await deviceLocalNotifications.configureNotifications('Notifications');
    unsubscribe = devicePushGateway.onReceive(handler);
  });
  afterEach(() => unsubscribe());

  it('reports a push and shows no banner', async () => {
    expect(await emitForegroundNotification(TARGET, 'push')).toBe(false);
    expect(handler).toHaveBeenCalledWith({ title: 'Title', body: 'Body', target: TARGET });
  });

  it('shows a local notification', async () => {
    expect(await emitForegroundNotification(TARGET, 'date')).toBe(true);
  });
});

describe('reconcileReminders', () => {
  const NOW = new Date();

  function createReminder(delayMinutes, groupId = 'team') {
    return {
      groupId,
      taskId: `task-${delayMinutes}`,
      taskTitle: `Task ${delayMinutes}`,
      remindAt: addMinutes(NOW, delayMinutes),
    };
  }

  function applyPlan(
    reminders,
    { unloadedGroupIds = [], controller = new AbortController() } = {}
  ) {
    const plan = { notificationTitle: 'Task reminder', reminders, unloadedGroupIds };
    return reconcileReminders(deviceLocalNotifications, plan, controller.signal);
  }

  function listScheduledBodies() {
    return systemState.scheduledRequests.map(({ content }) => content.body);
  }

  beforeEach(() => jest.useFakeTimers({ now: NOW }));

  it('schedules the nearest 60 of 100 reminders', async () => {
    await applyPlan(range(100, 0, -1).map((delayMinutes) => createReminder(delayMinutes)));

    expect(listScheduledBodies()).toEqual(
      range(1, 61).map((delayMinutes) => `Task ${delayMinutes}`)
    );
  });

  it("keeps the recorder's later notification within the 64 that iOS holds", async () => {
    await deviceLocalNotifications.scheduleNotification(NOTIFICATION);

    await applyPlan(range(50, 150).map((delayMinutes) => createReminder(delayMinutes)));
    await applyPlan(range(1, 150).map((delayMinutes) => createReminder(delayMinutes)));

    expect(await deviceLocalNotifications.listScheduledIds()).toContain('recording-status');
  });

  it("counts an unloaded group's reminders towards the limit", async () => {
    await applyPlan(range(200, 210).map((delayMinutes) => createReminder(delayMinutes, 'club')));

    await applyPlan(
      range(1, 100).map((delayMinutes) => createReminder(delayMinutes)),
      { unloadedGroupIds: ['club'] }
    );

    expect(systemState.scheduledRequests).toHaveLength(60);
  });

  it('cancels only in the groups that have loaded', async () => {
    await applyPlan([createReminder(1, 'club'), createReminder(2, 'club-2')]);

    await applyPlan([], { unloadedGroupIds: ['club'] });

    expect(listScheduledBodies()).toEqual(['Task 1']);
  });

  it('does not schedule a past reminder', async () => {
    await applyPlan([{ ...createReminder(1), remindAt: subMinutes(NOW, 1) }]);

    expect(listScheduledBodies()).toEqual([]);
  });

  it('keeps a past reminder that the system has not delivered yet', async () => {
    await applyPlan([createReminder(1)]);
    jest.setSystemTime(addMinutes(NOW, 2));

    await applyPlan([createReminder(1)]);

    expect(listScheduledBodies()).toEqual(['Task 1']);
  });

  it('schedules nothing after it is aborted', async () => {
    const controller = new AbortController();

    const reconciliation = applyPlan([createReminder(1)], { controller });
    controller.abort();
    await reconciliation;

    expect(listScheduledBodies()).toEqual([]);
  });
});
