import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { AppState, Platform } from 'react-native';

import { registerDeviceCallable, unregisterDeviceCallable } from '~/api/model/device';
import { markNotificationsReadCallable } from '~/api/model/notification';
import { Button } from '~/components/ui/Button';
import { getSourceName } from '~/database/query';
import { useSignOut } from '~/hooks/useSignOut';
import { deviceLocalNotifications } from '~/platform/notifications/deviceLocalNotifications';
import { devicePushGateway } from '~/platform/notifications/devicePushGateway';
import {
  emitForegroundNotification,
  emitTap,
  PERMISSION_RESPONSES,
  requestPermissionsAsync,
  resetSystemState,
  scheduleNotificationAsync,
  systemState,
  unregisterForNotificationsAsync,
} from '~/tests/unit/fakeExpoNotifications';
import * as fakeServer from '~/tests/unit/fakeServer';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID as groupId,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';

import { useNotificationHandling } from './useNotificationHandling';

jest.mock('expo-notifications', () => jest.requireActual('~/tests/unit/fakeExpoNotifications'));

const TASK_TARGET = { subjectType: 'task', groupId, subjectId: 'task-1' };
const CHAT_TARGET = { subjectType: 'chat', groupId, subjectId: groupId };
const TASK_PATH = `groups/${groupId}/tasks/task-1`;
const TASK = {
  groupId,
  title: 'Send the report',
  dueAt: null,
  remindAt: addHours(new Date(), 1),
  done: false,
  ownerId: TEST_USER_ID,
  createdBy: TEST_USER_ID,
  createdAt: new Date(0),
};

const appStateListeners = new Set();
let registerDevice;

beforeEach(() => {
  jest.clearAllMocks();
  resetSystemState();
  registerDevice = mockCallable(registerDeviceCallable);
  mockCallable(markNotificationsReadCallable);
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function SessionEffects() {
  useNotificationHandling();
  return <Button label="End session" onPress={useSignOut().signOut} />;
}

function launchApp(options = {}) {
  const services = { localNotifications: deviceLocalNotifications, pushGateway: devicePushGateway };
  return renderApp({ ...options, services, children: <SessionEffects /> });
}

function returnToForeground() {
  return act(async () => appStateListeners.forEach((listener) => listener('active')));
}

describe('a tap', () => {
  it('opens the task after a cold start', async () => {
    emitTap(TASK_TARGET);

    const { navigation } = await launchApp({ documents: { [TASK_PATH]: TASK } });

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'GroupList' },
      { name: 'TaskDetail', params: { groupId, taskId: 'task-1' } },
    ]);
  });

  it('opens the Chat tab from another screen', async () => {
    const { navigation } = await launchApp({ route: 'Settings' });

    await act(async () => emitTap(CHAT_TARGET));

    expect(navigation.getCurrentRoute().name).toBe('Chat');
  });

  it.each([
    ['keeps the open screen of another task below', 'task-2', 3],
    ['adds no screen when its task is open', 'task-1', 2],
  ])('%s', async (_description, taskId, expectedRouteCount) => {
    const { navigation } = await launchApp({ route: 'TaskDetail', params: { groupId, taskId } });

    await act(async () => emitTap(TASK_TARGET));

    expect(navigation.getRootState().routes).toHaveLength(expectedRouteCount);
  });

  it("marks the subject's notifications as read", async () => {
    const markNotificationsRead = mockCallable(markNotificationsReadCallable);
    await launchApp();

    await act(async () => emitTap(TASK_TARGET));

    expect(markNotificationsRead.mock.calls).toMatchObject([[{ subjectId: 'task-1' }]]);
  });
});

describe('a push in the foreground', () => {
  it.each([
    ['hides the banner of the visible chat', 'Chat', CHAT_TARGET, false],
    ['shows a chat banner on another tab', 'Board', CHAT_TARGET, true],
    ["shows another group's chat banner", 'Chat', { ...CHAT_TARGET, groupId: 'club' }, true],
    ['shows a task banner over the chat', 'Chat', TASK_TARGET, true],
  ])('%s', async (_description, tabName, target, expectedVisibility) => {
    await launchApp({ route: 'GroupHome', params: { groupId, screen: tabName } });

    expect(await emitForegroundNotification(target)).toBe(expectedVisibility);
  });
});

describe('device registration', () => {
  it('neither prompts nor registers at launch without permission', async () => {
    systemState.permission = PERMISSION_RESPONSES.undetermined;

    await launchApp();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    expect(registerDevice).not.toHaveBeenCalled();
  });

  it('registers when the user turns notifications on', async () => {
    systemState.permission = PERMISSION_RESPONSES.undetermined;
    await launchApp({ route: 'Notifications' });

    await pressControl('Turn on notifications');

    await waitFor(() =>
      expect(registerDevice).toHaveBeenCalledWith({ token: 'token-1', platform: Platform.OS })
    );
  });

  it('registers again only for a new token', async () => {
    await launchApp();

    await returnToForeground();
    systemState.token = 'token-2';
    await returnToForeground();

    expect(registerDevice.mock.calls).toMatchObject([
      [{ token: 'token-1' }],
      [{ token: 'token-2' }],
    ]);
  });

  it('registers on reconnect after an offline launch', async () => {
    const { services } = await launchApp({ isOnline: false });

    await act(async () => services.setIsOnline(true));

    expect(registerDevice).toHaveBeenCalledTimes(1);
  });
});

describe('sign-out', () => {
  /** `fireEvent` returns the handler's promise, so this resolves when sign-out has completed. */
  function signOut() {
    return act(async () => fireEvent.press(screen.getByRole('button', { name: 'End session' })));
  }

  it('unregisters the token on the server', async () => {
    const unregisterDevice = mockCallable(unregisterDeviceCallable);
    await launchApp();

    await signOut();

    expect(unregisterDevice).toHaveBeenCalledWith({ token: 'token-1' });
  });

  it('completes when the server does not answer', async () => {
    mockCallable(unregisterDeviceCallable, () => new Promise(() => {}));
    const { runtime } = await launchApp();

    void fireEvent.press(screen.getByRole('button', { name: 'End session' }));
    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(runtime.sessionStore.getState().session).toBeNull();
  });

  it('invalidates the native token offline, and again on reconnect', async () => {
    const { services } = await launchApp();
    await act(async () => services.setIsOnline(false));
    unregisterForNotificationsAsync
      .mockClear()
      .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    await signOut();
    await act(async () => services.setIsOnline(true));

    expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(2);
  });
});

describe('a reminder', () => {
  function listScheduledDates() {
    return systemState.scheduledRequests.map(({ trigger }) => trigger.date);
  }

  function writeTask(fields) {
    return act(async () => setServerDocuments({ [TASK_PATH]: fields }));
  }

  it('is restored after a reinstall, once the user turns notifications on', async () => {
    systemState.permission = PERMISSION_RESPONSES.undetermined;
    await launchApp({ documents: { [TASK_PATH]: TASK } });

    await pressControl('Turn on notifications');

    expect(systemState.scheduledRequests).toMatchObject([
      {
        content: { title: 'Task reminder', body: 'Send the report', data: TASK_TARGET },
        trigger: { date: TASK.remindAt },
      },
    ]);
  });

  it('is scheduled after the user allows notifications in the system settings', async () => {
    systemState.permission = PERMISSION_RESPONSES.denied;
    await launchApp({ documents: { [TASK_PATH]: TASK } });

    systemState.permission = PERMISSION_RESPONSES.granted;
    await returnToForeground();

    expect(listScheduledDates()).toEqual([TASK.remindAt]);
  });

  it('follows a changed time', async () => {
    const remindAt = addHours(TASK.remindAt, 1);
    await launchApp({ documents: { [TASK_PATH]: TASK } });

    await writeTask({ ...TASK, remindAt });

    expect(listScheduledDates()).toEqual([remindAt]);
  });

  it.each([
    ['done', { ...TASK, done: true }],
    ['reassigned', { ...TASK, ownerId: OTHER_USER_ID }],
    ['deleted', null],
  ])('is cancelled when its task is %s', async (_description, fields) => {
    await launchApp({ documents: { [TASK_PATH]: TASK } });
    expect(listScheduledDates()).toHaveLength(1);

    await writeTask(fields);

    expect(listScheduledDates()).toEqual([]);
  });

  it('is not scheduled again for an unrelated change', async () => {
    await launchApp({ documents: { [TASK_PATH]: TASK } });
    scheduleNotificationAsync.mockClear();

    await writeTask({ ...TASK, dueAt: addHours(new Date(), 5) });

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it.each(['members', 'tasks'])('is kept while %s have not loaded', async (collectionName) => {
    const { listenToFakeServer } = fakeServer;
    const listenerSpy = jest
      .spyOn(fakeServer, 'listenToFakeServer')
      .mockImplementation((query, onRows) =>
        getSourceName(query).endsWith(collectionName) ? () => {} : listenToFakeServer(query, onRows)
      );
    systemState.scheduledRequests = [
      { identifier: `reminder.${groupId}.task-1.1`, trigger: { date: TASK.remindAt } },
    ];

    await launchApp();
    listenerSpy.mockRestore();

    expect(listScheduledDates()).toEqual([TASK.remindAt]);
  });
});
