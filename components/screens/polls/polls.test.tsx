import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, addMilliseconds } from 'date-fns';
import { deleteDoc, setDoc } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { closePollCallable, MIN_POLL_OPTION_COUNT } from '~/api/model/poll';
import { createPollFields } from '~/tests/support/boardFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';

const POLL_KEY = { groupId: TEST_GROUP_ID, pollId: 'poll' };
const POLL_PATH = `groups/${TEST_GROUP_ID}/polls/poll`;

function renderPoll({ poll, votes = {}, ...options } = {}) {
  const voteEntries = Object.entries(votes).map(([userId, optionIndexes]) => [
    `${POLL_PATH}/votes/${userId}`,
    { pollId: POLL_KEY.pollId, userId, optionIndexes },
  ]);
  return renderApp({
    route: 'PollDetail',
    params: POLL_KEY,
    role: 'member',
    documents: { [POLL_PATH]: createPollFields(poll), ...Object.fromEntries(voteEntries) },
    ...options,
  });
}

function findOption(name) {
  return screen.findByRole('radio', { name });
}

afterEach(() => jest.clearAllMocks());

describe('voting', () => {
  it('counts a changed vote before the server confirms it', async () => {
    await renderPoll({ votes: { [TEST_USER_ID]: [0], [OTHER_USER_ID]: [2] } });

    await pressControl(/^Park/, 'radio');

    expect(await findOption('Park, 2 votes, 100%')).toBeChecked();
  });

  it('adds a choice to a vote that is still being sent', async () => {
    await renderPoll({ poll: { multi: true } });

    await pressControl(/^Rooftop/, 'checkbox');
    await pressControl(/^Park/, 'checkbox');

    expect(setDoc.mock.lastCall[1].optionIndexes).toEqual([0, 2]);
  });

  it('explains that the last choice cannot be removed', async () => {
    await renderPoll({ poll: { multi: true }, votes: { [TEST_USER_ID]: [2] } });

    await pressControl(/^Park/, 'checkbox');

    expect(await screen.findByText(/Keep at least one option/)).toBeOnTheScreen();
  });

  it('reverts a refused vote and gives the reason', async () => {
    await renderPoll();
    setDoc.mockRejectedValueOnce({ code: 'permission-denied' });

    await pressControl(/^Park/, 'radio');

    expect(await screen.findByText(/your choice wasn't counted/)).toBeOnTheScreen();
    expect(await findOption('Park, 0 votes, 0%')).not.toBeChecked();
  });

  it('is disabled offline, with the reason', async () => {
    await renderPoll({ isOnline: false });

    expect(await findOption(/^Park/)).toBeDisabled();
    expect(screen.getByText(/voting needs an internet connection/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  async function advanceWithClosingTime(closesAt, elapsedMs) {
    await act(async () => setServerDocuments({ [POLL_PATH]: createPollFields({ closesAt }) }));
    await act(async () => jest.advanceTimersByTime(elapsedMs));
  }

  it('locks at closesAt', async () => {
    await renderPoll();

    await advanceWithClosingTime(addMilliseconds(new Date(), 5_000), 5_000);

    expect(screen.getByRole('radio', { name: /^Park/ })).toBeDisabled();
  });

  it('stays open when closesAt is beyond the maximum timeout', async () => {
    await renderPoll();

    await advanceWithClosingTime(addDays(new Date(), 30), 5_000);

    expect(screen.getByRole('radio', { name: /^Park/ })).toBeEnabled();
  });

  it.each([
    ['Winner: Park', { [TEST_USER_ID]: [2] }],
    ['Tie: Rooftop, Park', { [TEST_USER_ID]: [2], [OTHER_USER_ID]: [0] }],
    ['Nobody voted', {}],
  ])('shows the outcome "%s"', async (expectedText, votes) => {
    await renderPoll({ poll: { closed: true }, votes });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lets an admin close the poll early', async () => {
    const closePoll = mockCallable(closePollCallable);
    await renderPoll({ role: 'admin' });

    await pressControl('Close poll now');
    await pressControl('Close poll');

    await waitFor(() => expect(closePoll).toHaveBeenCalledWith(POLL_KEY));
  });
});

it("offers a member neither to close nor to delete another member's poll", async () => {
  await renderPoll();
  await findOption(/^Park/);

  expect(screen.queryAllByRole('button', { name: /Close poll|Delete poll/ })).toEqual([]);
});

it('lists the voters of each option', async () => {
  await renderPoll({ votes: { [OTHER_USER_ID]: [2] } });

  expect(await screen.findByTestId('option-voters')).toHaveTextContent(/Park.*Minsu/);
});

it('lets the creator delete the poll', async () => {
  await renderPoll({ poll: { createdBy: TEST_USER_ID } });

  await pressControl('Delete poll');
  await pressControl('Delete');

  await waitFor(() =>
    expect(deleteDoc).toHaveBeenCalledWith(expect.objectContaining({ path: POLL_PATH }))
  );
});

it('stops adding options to a new poll at the limit', async () => {
  await renderApp({ route: 'NewPoll', params: { groupId: TEST_GROUP_ID } });

  for (let count = MIN_POLL_OPTION_COUNT; count < LIMITS.pollOptionCount; count += 1) {
    await pressControl('Add option');
  }

  expect(screen.getByLabelText('Option 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
});
