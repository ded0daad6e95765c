import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { updateDoc } from 'firebase/firestore';

import { AppError } from '~/api/model/errors';
import { assignTaskCallable } from '~/api/model/task';
import { createMeetingData } from '~/tests/support/meetingData';
import { createTaskFields } from '~/tests/support/taskFixtures';
import { pickDateTime } from '~/tests/unit/pickDateTime';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';
import { MEETING_KEY } from '~/tests/unit/renderMeeting';
import { typeText } from '~/tests/unit/typeText';

const TASK_KEY = { groupId: TEST_GROUP_ID, taskId: 'report' };
const TASK_PATH = `groups/${TEST_GROUP_ID}/tasks/report`;
const FUTURE_DATE = new Date('2099-01-08T18:00');

function renderTask(taskFields, options) {
  return renderApp({
    route: 'TaskDetail',
    params: TASK_KEY,
    role: 'member',
    documents: {
      ...createMeetingData({ ...MEETING_KEY, ownerId: TEST_USER_ID }),
      [TASK_PATH]: createTaskFields(taskFields),
    },
    ...options,
  });
}

function expectUpdate(changes) {
  return waitFor(() =>
    expect(updateDoc).toHaveBeenCalledWith(expect.objectContaining({ path: TASK_PATH }), changes)
  );
}

afterEach(() => jest.clearAllMocks());

it('quotes the source sentence from the transcript', async () => {
  await renderTask({ ...MEETING_KEY, segmentIndex: 3 });

  expect(await screen.findByText('“Line 3.”')).toBeOnTheScreen();
});

it('shows that the task was deleted elsewhere', async () => {
  await renderTask();

  await act(async () => setServerDocuments({ [TASK_PATH]: null }));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

describe('the owner', () => {
  it('renames the task', async () => {
    await renderTask();
    await pressControl('Rename task');

    await typeText('Task', ' Send the budget ');
    await pressControl('Save');

    await expectUpdate({ title: 'Send the budget' });
  });

  it('cannot save an empty title', async () => {
    await renderTask();
    await pressControl('Rename task');

    await typeText('Task', ' ');
    await pressControl('Save');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  });

  it('clears the deadline', async () => {
    await renderTask({ dueAt: FUTURE_DATE });

    await pressControl('Clear Deadline');

    await expectUpdate({ dueAt: null });
  });

  it('can undo a delete after the screen has closed', async () => {
    const { session } = await renderTask();
    await pressControl('Delete task');

    await pressControl('Undo');

    await waitFor(() => expect(session.outbox.store.getState().entries).toEqual([]));
  });

  it('reassigns the task', async () => {
    const assignTask = mockCallable(assignTaskCallable);
    await renderTask();

    await pressControl(/^Assignee/);
    await pressControl('Minsu', 'radio');

    await waitFor(() =>
      expect(assignTask).toHaveBeenCalledWith({
        ...TASK_KEY,
        assigneeId: OTHER_USER_ID,
        expectedAssigneeId: TEST_USER_ID,
      })
    );
  });
});

describe('a reminder', () => {
  it('is saved when it is added', async () => {
    await renderTask({ dueAt: FUTURE_DATE });

    await pressControl('Add a reminder');

    await expectUpdate({ remindAt: new Date('2099-01-08T09:00') });
  });

  it('asks for the notification permission', async () => {
    const { services } = await renderTask();

    await pressControl('Add a reminder');

    expect(services.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offers Settings when the permission is denied', async () => {
    const { services } = await renderTask();
    services.localNotifications.subscribeToPermission.mockImplementation((onChange) => {
      onChange('denied');
      return () => {};
    });
    await pressControl('Add a reminder');

    await pressControl('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('is refused inline when it is in the past', async () => {
    const { services } = await renderTask({ remindAt: FUTURE_DATE });

    await pickDateTime(services, 'Reminder', subDays(new Date(), 1));

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(updateDoc).not.toHaveBeenCalled();
  });
});

describe('another member', () => {
  it('sees whose task it is, without controls that change it', async () => {
    await renderTask({ ownerId: OTHER_USER_ID });

    expect(await screen.findByText(/belongs to Minsu/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Rename|Delete|Assignee|Add a/ })).toEqual([]);
  });

  it('can reassign the task as an admin', async () => {
    await renderTask({ ownerId: OTHER_USER_ID }, { role: 'admin' });

    expect(await screen.findByRole('button', { name: 'Assignee, Minsu' })).toBeEnabled();
  });

  it('cannot take an unassigned task while offline', async () => {
    await renderTask({ ownerId: OTHER_USER_ID, assigneeId: null }, { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Take this task' })).toBeDisabled();
  });

  it('sees an error when someone else took the task first', async () => {
    mockCallable(assignTaskCallable, () =>
      Promise.reject(new AppError('invalid-state', 'assigneeId has changed'))
    );
    await renderTask({ ownerId: OTHER_USER_ID, assigneeId: null });

    await pressControl('Take this task');

    expect(await screen.findByText(/Something changed/)).toBeOnTheScreen();
  });
});
