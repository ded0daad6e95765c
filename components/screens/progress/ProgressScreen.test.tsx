import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import { moderateStudyUnitCallable, reorderStudyUnitsCallable } from '~/api/model/study';
import { createStudyUnits, createUnitIds } from '~/tests/support/createStudyUnits';
import { pressControl } from '~/tests/unit/pressControl';
import {
  createBaseDocuments,
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const GROUP_PATH = `groups/${TEST_GROUP_ID}`;
const TITLES = ['Sorting', 'Search', 'Graphs', 'Trees'];

function renderProgress({ titles = TITLES, createdBy = TEST_USER_ID, documents, ...options } = {}) {
  const units = createStudyUnits(titles, { groupId: TEST_GROUP_ID, createdBy });
  const unitEntries = units.map((unit) => [`${GROUP_PATH}/studyUnits/${unit.id}`, unit]);
  return renderApp({
    route: 'Progress',
    params: { groupId: TEST_GROUP_ID },
    documents: { ...Object.fromEntries(unitEntries), ...documents },
    ...options,
  });
}

function createRecord(userId, completedUnitIds) {
  return { [`${GROUP_PATH}/studyProgress/${userId}`]: { userId, completedUnitIds } };
}

async function addUnits(titles) {
  await pressControl('Add units');
  await typeText('Unit names', titles.join('\n'));
  await pressControl('Add');
}

async function deleteFirstUnit() {
  await pressControl(/Sorting/);
  await pressControl('Delete');
  await screen.findByText('Delete this unit?');
  await pressControl('Delete');
}

describe('Progress', () => {
  it('shows an empty state without units', async () => {
    await renderProgress({ titles: [] });

    expect(await screen.findByText('No units yet')).toBeOnTheScreen();
  });

  it('is unavailable outside a study group', async () => {
    const group = { ...createBaseDocuments()[GROUP_PATH], type: 'club' };
    await renderProgress({ documents: { [GROUP_PATH]: group } });

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  it('counts a completion that is queued offline', async () => {
    await renderProgress({ isOnline: false });

    await pressControl('Sorting', 'checkbox');

    await waitFor(() => expect(screen.getByLabelText('Your progress')).toHaveTextContent('25%'));
  });

  it("shows another member's percentage", async () => {
    await renderProgress({ documents: createRecord(OTHER_USER_ID, ['Sorting', 'Trees']) });

    expect(await screen.findByLabelText('Progress of Minsu')).toHaveAccessibilityValue({ now: 50 });
  });

  it('stops counting a completed unit when it is deleted', async () => {
    await renderProgress({ documents: createRecord(TEST_USER_ID, ['Sorting']) });
    await screen.findByText('1 of 4 units');

    await act(async () => setServerDocuments({ [`${GROUP_PATH}/studyUnits/Sorting`]: null }));

    expect(await screen.findByText('0 of 3 units')).toBeOnTheScreen();
  });

  it('opens from the card on Documents', async () => {
    const { navigation } = await renderProgress({
      route: 'GroupHome',
      documents: createRecord(TEST_USER_ID, ['Sorting']),
    });

    await pressControl('Progress, 25%, Next: Search');

    expect(navigation.getCurrentRoute().name).toBe('Progress');
  });
});

describe('editing units', () => {
  it('adds one unit for each line while offline', async () => {
    await renderProgress({ titles: [], isOnline: false });

    await addUnits(['Heaps', 'Tries']);

    expect(await screen.findByText('0 of 2 units')).toBeOnTheScreen();
  });

  it('explains the unit limit', async () => {
    await renderProgress();

    await addUnits(createUnitIds(LIMITS.studyUnitCount));

    expect(
      await screen.findByText(`A group can have up to ${LIMITS.studyUnitCount} units.`)
    ).toBeOnTheScreen();
  });

  it("renames the user's unit while offline", async () => {
    await renderProgress({ role: 'member', isOnline: false });

    await pressControl(/Sorting/);
    await pressControl('Rename');
    await typeText('Unit name', 'Merge sort');
    await pressControl('Save');

    expect(await screen.findByText('Merge sort')).toBeOnTheScreen();
  });

  it("deletes the user's unit while offline", async () => {
    await renderProgress({ role: 'member', isOnline: false });

    await deleteFirstUnit();

    expect(await screen.findByText('0 of 3 units')).toBeOnTheScreen();
  });

  it("sends an admin's deletion of another member's unit to the callable", async () => {
    const handler = mockCallable(moderateStudyUnitCallable);
    await renderProgress({ createdBy: OTHER_USER_ID });

    await deleteFirstUnit();

    const request = { groupId: TEST_GROUP_ID, unitId: 'Sorting', change: { action: 'delete' } };
    await waitFor(() => expect(handler).toHaveBeenCalledWith(request));
  });

  it.each([
    ['a member', { role: 'member' }, /Rename.*Only the member who added it/],
    ['an offline admin', { isOnline: false }, /Rename.*needs an internet connection/],
  ])("tells %s why another member's unit cannot be renamed", async (_user, options, text) => {
    await renderProgress({ createdBy: OTHER_USER_ID, ...options });

    await pressControl(/Sorting/);

    const button = await screen.findByRole('button', { name: 'Rename', disabled: true });
    expect(button).toHaveTextContent(text);
  });
});

describe('reordering units', () => {
  async function moveFirstUnitDown(options) {
    await renderProgress(options);
    await pressControl('Reorder units');
    await pressControl('Move Sorting down');
  }

  it('saves several moves in one call', async () => {
    const handler = mockCallable(reorderStudyUnitsCallable);
    await moveFirstUnitDown();
    await pressControl('Move Trees up');

    await pressControl('Save');

    const unitIds = ['Search', 'Sorting', 'Trees', 'Graphs'];
    expect(handler.mock.calls).toEqual([[{ groupId: TEST_GROUP_ID, unitIds }]]);
  });

  it('keeps the draft when saving fails', async () => {
    mockCallable(reorderStudyUnitsCallable, () =>
      Promise.reject(new AppError('network', 'Timeout'))
    );
    await moveFirstUnitDown();

    await pressControl('Save');
    await screen.findByText(/Couldn't reach the server/);

    expect(screen.getByRole('button', { name: 'Sorting' })).toHaveTextContent(/^02/);
  });

  it('asks before it discards the draft', async () => {
    await moveFirstUnitDown();

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables Save while offline', async () => {
    await moveFirstUnitDown({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
