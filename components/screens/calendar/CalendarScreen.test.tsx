import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addMonths, format, set, startOfMonth } from 'date-fns';
import { deleteDoc, setDoc, updateDoc } from 'firebase/firestore';

import { createEventFields, createTaskFields } from '~/tests/support/taskFixtures';
import { pickDateTime } from '~/tests/unit/pickDateTime';
import { pressControl } from '~/tests/unit/pressControl';
import {
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const EVENT_PATH = `groups/${TEST_GROUP_ID}/events/review`;
const TASK_PATH = `groups/${TEST_GROUP_ID}/tasks/report`;
const NEXT_MONTH = startOfMonth(addMonths(new Date(), 1));

function getNextMonthTime(date, hours = 0) {
  return set(NEXT_MONTH, { date, hours });
}

/** From the 10th to the 12th of next month. */
const EVENT_FIELDS = createEventFields({
  startAt: getNextMonthTime(10, 14),
  endAt: getNextMonthTime(12, 15),
});

function findDay(date) {
  return screen.findByLabelText(new RegExp(`^${format(getNextMonthTime(date), 'EEEE, MMM d')}\\b`));
}

async function selectDayInNextMonth(date) {
  await fireEventAsync.press(await screen.findByLabelText('Next month'));
  await fireEventAsync.press(await findDay(date));
}

function renderCalendar(options) {
  return renderApp({
    route: 'GroupHome',
    params: { groupId: TEST_GROUP_ID, screen: 'Calendar' },
    documents: {
      [EVENT_PATH]: EVENT_FIELDS,
      [TASK_PATH]: createTaskFields({ dueAt: getNextMonthTime(12, 18) }),
    },
    ...options,
  });
}

function renderEvent(fields) {
  return renderApp({
    route: 'EventDetail',
    params: { groupId: TEST_GROUP_ID, eventId: 'review' },
    documents: { [EVENT_PATH]: { ...EVENT_FIELDS, ...fields } },
  });
}

afterEach(() => jest.clearAllMocks());

describe('the month view', () => {
  it("names a day's events and deadlines for screen readers", async () => {
    await renderCalendar();

    await selectDayInNextMonth(1);

    expect(await findDay(12)).toHaveAccessibleName(/1 event, 1 deadline$/);
  });

  it('lists a multi-day event on a day between its start and its end', async () => {
    await renderCalendar();

    await selectDayInNextMonth(11);

    expect(await screen.findByText('Design review')).toBeOnTheScreen();
  });

  it('says that a day has no entries', async () => {
    await renderCalendar();

    await selectDayInNextMonth(13);

    expect(await screen.findByText('Nothing planned for this day.')).toBeOnTheScreen();
  });

  it("starts a recording with the event's title", async () => {
    const { navigation } = await renderCalendar();
    await selectDayInNextMonth(10);

    await fireEventAsync.press(await screen.findByLabelText('Record Design review'));

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Recorder'));
    expect(screen.getByText('Design review')).toBeOnTheScreen();
  });

  it('creates an event on the selected day', async () => {
    await renderCalendar();
    await selectDayInNextMonth(20);
    await fireEventAsync.press(screen.getByLabelText('Add event'));

    await typeText('Title', 'Offsite');
    await pressControl('Save');

    const expected = createEventFields({
      title: 'Offsite',
      startAt: getNextMonthTime(20, 10),
      endAt: getNextMonthTime(20, 11),
    });
    await waitFor(() => expect(setDoc).toHaveBeenCalledWith(expect.anything(), expected));
  });
});

describe('the agenda', () => {
  it('lists events and deadlines', async () => {
    await renderCalendar();

    await pressControl('Agenda', 'tab');

    expect(await screen.findByText('Design review')).toBeOnTheScreen();
    expect(screen.getByText('Deadline 18:00 · Jiwoo')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderCalendar({ documents: {} });

    await pressControl('Agenda', 'tab');

    expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  it('moves its end with its start', async () => {
    const { services } = await renderEvent({ endAt: getNextMonthTime(10, 16) });
    await pressControl('Edit event');

    await pickDateTime(services, 'Start', getNextMonthTime(20, 9));
    await pressControl('Save');

    const expected = { startAt: getNextMonthTime(20, 9), endAt: getNextMonthTime(20, 11) };
    await waitFor(() =>
      expect(updateDoc).toHaveBeenCalledWith(expect.anything(), expect.objectContaining(expected))
    );
  });

  it('refuses an end before the start', async () => {
    const { services } = await renderEvent();
    await pressControl('Edit event');

    await pickDateTime(services, 'End', getNextMonthTime(10, 13));
    await pressControl('Save');

    expect(screen.getByText("The end can't be before the start.")).toBeOnTheScreen();
    expect(updateDoc).not.toHaveBeenCalled();
  });

  it('asks before an edit is discarded', async () => {
    await renderEvent();
    await pressControl('Edit event');
    await typeText('Note', 'Room B');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps an edit in the form when the event is deleted on another device', async () => {
    await renderEvent();
    await pressControl('Edit event');
    await typeText('Note', 'Room B');

    await act(async () => setServerDocuments({ [EVENT_PATH]: null }));

    expect(screen.getByDisplayValue('Room B')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await renderEvent();

    await pressControl('Delete event');
    await pressControl('Delete');

    await waitFor(() =>
      expect(deleteDoc).toHaveBeenCalledWith(expect.objectContaining({ path: EVENT_PATH }))
    );
  });

  it('cannot be edited or deleted by another member', async () => {
    await renderEvent({ createdBy: OTHER_USER_ID });

    expect(await screen.findByText('Minsu')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Edit|Delete/ })).toEqual([]);
  });
});
