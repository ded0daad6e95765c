import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  deleteGroupCallable,
  leaveGroupCallable,
  removeMemberCallable,
  renameGroupCallable,
  setMemberAliasesCallable,
  setMemberRoleCallable,
} from '~/api/model/membership';
import { pressControl } from '~/tests/unit/pressControl';
import {
  createBaseDocuments,
  mockCallable,
  OTHER_USER_ID,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `doran://${path}` }));

const GROUP_KEY = { groupId: TEST_GROUP_ID };
const MEMBER_KEY = { ...GROUP_KEY, memberId: OTHER_USER_ID };
const GROUP_PATH = `groups/${TEST_GROUP_ID}`;
const OTHER_MEMBER_PATH = `${GROUP_PATH}/members/${OTHER_USER_ID}`;

describe('Members', () => {
  function renderMembers(options = {}) {
    const documents = { [`${GROUP_PATH}/private/invite`]: { inviteCode: 'ABCD2345' } };
    return renderApp({ route: 'Members', params: GROUP_KEY, documents, ...options });
  }

  async function submitAliases(text) {
    await pressControl('Minsu');
    await pressControl(/Edit aliases/);
    await typeText('Aliases', text);
    await pressControl('Save');
  }

  it('shares the code and the link', async () => {
    const { services } = await renderMembers();

    await pressControl('Share invite');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Join “Launch team” on Doran. Enter the code ABCD2345 in the app, or open doran://join/ABCD2345'
    );
  });

  it.each([
    ['Copy code', 'ABCD2345'],
    ['Copy link', 'doran://join/ABCD2345'],
  ])('%s copies %s', async (label, expectedText) => {
    await renderMembers();

    await pressControl(label);

    expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  it('refers a member to an admin for the code', async () => {
    await renderMembers({ role: 'member' });

    expect(await screen.findByText(/ask an admin/)).toBeOnTheScreen();
    expect(screen.queryByText('ABCD2345')).toBeNull();
  });

  it('offers a member no action on another member', async () => {
    await renderMembers({ role: 'member' });

    expect(screen.queryByRole('button', { name: 'Minsu' })).toBeNull();
  });

  it('offers a member only the aliases on their own row', async () => {
    await renderMembers({ role: 'member' });

    await pressControl('Jiwoo (you)');

    expect(await screen.findByText('Edit aliases')).toBeOnTheScreen();
    expect(screen.queryByText('Make admin')).toBeNull();
  });

  it.each([
    [' Min, 김 팀장,min, ', ['Min', '김 팀장']],
    ['', []],
  ])('saves the text "%s" as aliases %j', async (text, aliases) => {
    const setMemberAliases = mockCallable(setMemberAliasesCallable);
    await renderMembers();

    await submitAliases(text);

    expect(setMemberAliases).toHaveBeenCalledWith({ ...MEMBER_KEY, aliases });
  });

  it.each([
    ['Use at most 30 characters for each alias.', '가'.repeat(31)],
    ['Add at most 10 aliases.', 'a,b,c,d,e,f,g,h,i,j,k'],
  ])('shows "%s" for invalid aliases', async (expectedMessage, text) => {
    await renderMembers();

    await submitAliases(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('promotes a member after confirmation', async () => {
    const setMemberRole = mockCallable(setMemberRoleCallable);
    await renderMembers();

    await pressControl('Minsu');
    await pressControl('Make admin');
    await pressControl('Promote');

    await waitFor(() =>
      expect(setMemberRole).toHaveBeenCalledWith({ ...MEMBER_KEY, role: 'admin' })
    );
  });

  it('disables demoting the only admin', async () => {
    await renderMembers();

    await pressControl('Jiwoo (you), Admin');

    expect(await screen.findByRole('button', { name: /Remove admin role/ })).toBeDisabled();
  });

  it('reports a failed removal', async () => {
    mockCallable(removeMemberCallable).mockRejectedValue({ code: 'functions/internal' });
    await renderMembers();

    await pressControl('Minsu');
    await pressControl('Remove from group');
    await pressControl('Remove');

    expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  });

  it('disables removal while offline', async () => {
    await renderMembers({ isOnline: false });

    await pressControl('Minsu');

    expect(await screen.findByRole('button', { name: /Remove from group/ })).toBeDisabled();
  });

  it('closes the menu of a member who leaves', async () => {
    await renderMembers();
    await pressControl('Minsu');
    await screen.findByText('Make admin');

    await act(async () => setServerDocuments({ [OTHER_MEMBER_PATH]: null }));

    await waitFor(() => expect(screen.queryByText('Make admin')).not.toBeOnTheScreen());
  });
});

describe('Group settings', () => {
  function renderSettings(options = {}) {
    return renderApp({ route: 'GroupSettings', params: GROUP_KEY, ...options });
  }

  it('renames the group', async () => {
    const renameGroup = mockCallable(renameGroupCallable);
    await renderSettings();

    await pressControl('Rename group');
    await typeText('Group name', 'Book club');
    await pressControl('Save');

    expect(renameGroup).toHaveBeenCalledWith({ ...GROUP_KEY, name: 'Book club' });
  });

  it('hides renaming and deletion from a member', async () => {
    await renderSettings({ role: 'member' });

    await screen.findByText('Leave group');

    expect(screen.queryByText(/Rename group|Delete group/)).toBeNull();
  });

  it('names the successor before the last admin leaves', async () => {
    await renderSettings();

    await pressControl('Leave group');

    expect(await screen.findByText(/Minsu becomes the admin/)).toBeOnTheScreen();
  });

  it('warns the last member that leaving deletes the group', async () => {
    const group = { ...createBaseDocuments()[GROUP_PATH], memberCount: 1 };
    await renderSettings({ documents: { [GROUP_PATH]: group, [OTHER_MEMBER_PATH]: null } });

    await pressControl('Leave group');

    expect(await screen.findByText(/leaving deletes the group/)).toBeOnTheScreen();
  });

  it.each([
    [/Leave group/, 'Leave', leaveGroupCallable],
    [/Delete group/, 'Delete', deleteGroupCallable],
  ])('returns to Group list after %s', async (rowName, confirmLabel, contract) => {
    mockCallable(contract);
    const { navigation } = await renderSettings();

    await pressControl(rowName);
    await pressControl(confirmLabel);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('GroupList'));
  });
});
