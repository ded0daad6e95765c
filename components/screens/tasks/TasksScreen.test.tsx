import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { addYears, endOfToday, startOfYear, subDays } from 'date-fns';
import { deleteDoc, setDoc } from 'firebase/firestore';

import { assignTaskCallable } from '~/api/model/task';
import { createMeetingData, MEETING_TITLE } from '~/tests/support/meetingData';
import { createDoneTasks, createEventFields, createTaskFields } from '~/tests/support/taskFixtures';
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
import { MEETING_KEY, renderMeeting } from '~/tests/unit/renderMeeting';
import { typeText } from '~/tests/unit/typeText';

const TASK_PATH = `groups/${TEST_GROUP_ID}/tasks/report`;
const TITLE = 'Send the report';
const SOURCE_FIELDS = { ...MEETING_KEY, segmentIndex: 3, sourceStartMs: 30_400 };

function renderTasks(taskFields, options) {
  return renderApp({
    route: 'Tasks',
    params: { groupId: TEST_GROUP_ID },
    documents: {
      ...createMeetingData({ ...MEETING_KEY, ownerId: TEST_USER_ID }),
      [TASK_PATH]: createTaskFields(taskFields),
    },
    ...options,
  });
}

async function deleteFirstTask() {
  await fireEventAsync(await screen.findByRole('checkbox'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
}

afterEach(() => jest.clearAllMocks());

describe('Tasks', () => {
  it("leaves another member's task out of Mine", async () => {
    await renderTasks({ ownerId: OTHER_USER_ID });

    expect(await screen.findByText('Nothing on your list')).toBeOnTheScreen();
  });

  it('names the assignee under Group', async () => {
    await renderTasks({ ownerId: OTHER_USER_ID });

    await pressControl('Group', 'tab');

    expect(await screen.findByText('Minsu')).toBeOnTheScreen();
  });

  it("disables the checkbox of another member's task", async () => {
    await renderTasks({ ownerId: OTHER_USER_ID });

    await pressControl('Group', 'tab');

    expect(await screen.findByRole('checkbox', { name: TITLE })).toBeDisabled();
  });

  it('moves a task that is completed offline to Done', async () => {
    await renderTasks({}, { isOnline: false });

    await pressControl(TITLE, 'checkbox');

    expect(await screen.findByRole('heading', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('loads older done tasks at the end of the list', async () => {
    await renderTasks({}, { documents: createDoneTasks(21) });

    await fireEventAsync(await screen.findByText('Task 1'), 'endReached');

    expect(await screen.findByText('Task 0')).toBeOnTheScreen();
  });

  it('takes an unassigned task when it is completed', async () => {
    const assignTask = mockCallable(assignTaskCallable);
    await renderTasks({ ownerId: OTHER_USER_ID, assigneeId: null });
    await pressControl('Group', 'tab');

    await pressControl(TITLE, 'checkbox');

    expect(assignTask).toHaveBeenCalledWith(
      expect.objectContaining({ assigneeId: TEST_USER_ID, shouldComplete: true })
    );
  });

  it('explains offline that taking a task needs the network', async () => {
    await renderTasks({ assigneeId: null }, { isOnline: false });
    await pressControl('Group', 'tab');

    await pressControl(TITLE, 'checkbox');

    expect(await screen.findByText(/needs an internet connection/)).toBeOnTheScreen();
  });

  it('opens the source document at the segment', async () => {
    const { navigation } = await renderTasks(SOURCE_FIELDS);

    await pressControl(`Open document: ${MEETING_TITLE}`);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'DocumentDetail',
      params: { ...MEETING_KEY, segmentIndex: 3 },
    });
  });

  it('hides a deleted task before the delete is sent', async () => {
    await renderTasks();

    await deleteFirstTask();

    expect(await screen.findByText('Nothing on your list')).toBeOnTheScreen();
    expect(deleteDoc).not.toHaveBeenCalled();
  });

  it('restores a deleted task with its source on Undo', async () => {
    await renderTasks(SOURCE_FIELDS);
    await deleteFirstTask();

    await pressControl('Undo');

    expect(await screen.findByText(MEETING_TITLE)).toBeOnTheScreen();
  });
});

describe('New task', () => {
  async function openForm(options) {
    const app = await renderTasks({}, { documents: {}, ...options });
    await pressControl('Add task');
    await typeText('Task', 'Book the venue');
    return app;
  }

  it('adds a task to Mine while offline', async () => {
    await openForm({ isOnline: false });

    await pressControl('Save');

    expect(await screen.findByRole('checkbox', { name: 'Book the venue' })).toBeOnTheScreen();
  });

  it('assigns the task to the chosen member after creating it', async () => {
    const assignTask = mockCallable(assignTaskCallable);
    setDoc.mockResolvedValueOnce();
    await openForm();
    await pressControl(/^Assignee/);
    await pressControl('Minsu', 'radio');
    await screen.findByRole('button', { name: 'Assignee, Minsu' });

    await pressControl('Save');

    await waitFor(() =>
      expect(assignTask).toHaveBeenCalledWith(
        expect.objectContaining({ assigneeId: OTHER_USER_ID })
      )
    );
  });

  it('refuses a reminder in the past', async () => {
    const { services } = await openForm();
    await pressControl('Add a reminder');
    await pickDateTime(services, 'Reminder', subDays(new Date(), 1));

    await pressControl('Save');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(setDoc).not.toHaveBeenCalled();
  });
});

describe('the summary card', () => {
  it('shows the counts and the next event', async () => {
    const startAt = startOfYear(addYears(new Date(), 1));
    await renderApp({
      documents: {
        [TASK_PATH]: createTaskFields({ dueAt: endOfToday() }),
        [`groups/${TEST_GROUP_ID}/events/review`]: createEventFields({ startAt, endAt: startAt }),
      },
    });

    expect(await screen.findByRole('button', { name: /due this week/ })).toHaveTextContent(
      /1due this week0overdueJan 1, \d+next event/
    );
  });

  it("opens the user's tasks with their group", async () => {
    await renderTasks({}, { route: 'GroupList' });

    await pressControl(/due this week/);

    expect(
      within(await screen.findByTestId('task-row')).getByText('Launch team')
    ).toBeOnTheScreen();
  });
});

describe("a document's action items", () => {
  it('open Task detail', async () => {
    const { navigation } = await renderMeeting();
    await act(async () => setServerDocuments({ [TASK_PATH]: createTaskFields(SOURCE_FIELDS) }));

    await pressControl(TITLE);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskDetail',
      params: { taskId: 'report' },
    });
  });
});
