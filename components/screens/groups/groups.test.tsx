import { act, screen } from '@testing-library/react-native';

import { createGroupCallable, joinGroupCallable } from '~/api/model/group';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const OWN_MEMBER_PATH = `groups/${TEST_GROUP_ID}/members/${TEST_USER_ID}`;

describe('Group list', () => {
  it("shows a group's type and size", async () => {
    await renderApp();

    expect(await screen.findByText('Study · 2 members')).toBeOnTheScreen();
  });

  it('invites a user without groups to create or join one', async () => {
    await renderApp({ documents: { [OWN_MEMBER_PATH]: null } });

    expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('Create group', () => {
  it('rejects a name of 61 characters without a request', async () => {
    const createGroup = mockCallable(createGroupCallable);
    await renderApp({ route: 'CreateGroup' });

    await typeText('Group name', '가'.repeat(61));
    await pressControl('Create');

    expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(createGroup).not.toHaveBeenCalled();
  });

  it('keeps the name after a network failure', async () => {
    mockCallable(createGroupCallable).mockRejectedValue({ code: 'functions/internal' });
    await renderApp({ route: 'CreateGroup' });

    await typeText('Group name', 'Riders');
    await pressControl('Create');

    expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Riders');
  });

  it('asks before discarding a typed name', async () => {
    await renderApp({ route: 'CreateGroup' });

    await typeText('Group name', 'Riders');
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderApp({ route: 'CreateGroup', isOnline: false });

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });
});

describe('Join group', () => {
  it("sends an invite link's code in upper case", async () => {
    const joinGroup = mockCallable(joinGroupCallable, () => ({ groupId: TEST_GROUP_ID }));
    await renderApp({ route: 'JoinGroup', params: { inviteCode: 'abcd-2345' } });

    await pressControl('Join');

    expect(joinGroup).toHaveBeenCalledWith({ inviteCode: 'ABCD2345' });
  });
});

describe('Group home', () => {
  it('closes for a member who is removed', async () => {
    await renderApp({ route: 'GroupHome', params: { groupId: TEST_GROUP_ID } });

    await act(async () => setServerDocuments({ [OWN_MEMBER_PATH]: null }));

    expect(await screen.findByText('This group is no longer available')).toBeOnTheScreen();
  });
});
