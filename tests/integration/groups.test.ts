import { createGroupCallable, joinGroupCallable } from '~/api/model/group';
import { LIMITS, RATE_LIMITS } from '~/api/model/limits';
import { updateProfileMutation } from '~/api/service/profile';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { describeCallableGuards } from '../support/describeCallableGuards';
import { generateTestId } from '../support/generateTestId';
import { waitUntil } from '../support/waitUntil';

let admin;
let otherUser;
let request;
let inviteCode;

async function getGroupField(relativePath, field) {
  return (await adminFirestore.doc(`groups/${request.groupId}${relativePath}`).get()).get(field);
}

function joinGroup(user, code = inviteCode) {
  return invokeCallable(user.backend, joinGroupCallable, { inviteCode: code });
}

beforeEach(async () => {
  [admin, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
  request = { groupId: generateTestId('group'), name: '한강 라이더스', type: 'club' };
  await invokeCallable(admin.backend, createGroupCallable, request);
  inviteCode = await getGroupField('/private/invite', 'inviteCode');
});

describe('createGroup', () => {
  it('makes the creator an admin', async () => {
    expect(await getGroupField(`/members/${admin.userId}`, 'role')).toBe('admin');
  });

  it('ignores a repeated request', async () => {
    await invokeCallable(admin.backend, createGroupCallable, request);

    expect(await getGroupField('', 'memberCount')).toBe(1);
  });

  it("rejects the id of another user's group", async () => {
    const response = invokeCallable(otherUser.backend, createGroupCallable, request);

    await expect(response).rejects.toMatchObject({ code: 'already-exists' });
  });
});

describe('joinGroup', () => {
  it('accepts a code in lower case with spaces', async () => {
    await joinGroup(otherUser, ` ${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase());

    expect(await getGroupField(`/members/${otherUser.userId}`, 'role')).toBe('member');
  });

  it('keeps the role of a user who is already a member', async () => {
    await joinGroup(admin);

    expect(await getGroupField(`/members/${admin.userId}`, 'role')).toBe('admin');
  });

  it('rejects a full group', async () => {
    await adminFirestore
      .doc(`groups/${request.groupId}`)
      .update({ memberCount: LIMITS.groupMemberCount });

    await expect(joinGroup(otherUser)).rejects.toMatchObject({ code: 'limit-exceeded' });
  });

  it('limits attempts', async () => {
    for (let attempt = 0; attempt < RATE_LIMITS.joinGroup.maxCount; attempt += 1) {
      await expect(joinGroup(otherUser, '00000000')).rejects.toMatchObject({
        code: 'invite-code-unknown',
      });
    }

    await expect(joinGroup(otherUser)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

it('copies a new display name to the membership', async () => {
  const changes = { displayName: '김민수' };

  await updateProfileMutation.sendMutation(admin.backend, { userId: admin.userId, changes });

  const memberPath = `/members/${admin.userId}`;
  await waitUntil(
    async () => (await getGroupField(memberPath, 'displayName')) !== admin.displayName
  );
  expect(await getGroupField(memberPath, 'displayName')).toBe('김민수');
});

describeCallableGuards(createGroupCallable, {
  getRequest: () => request,
  requiresMembership: false,
});
describeCallableGuards(joinGroupCallable, {
  getRequest: () => ({ inviteCode }),
  requiresMembership: false,
});
