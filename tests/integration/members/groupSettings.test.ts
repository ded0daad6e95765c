import { joinGroupCallable } from '~/api/model/group';
import {
  renameGroupCallable,
  rotateInviteCodeCallable,
  setMemberAliasesCallable,
  setMemberRoleCallable,
} from '~/api/model/membership';
import { listMembers } from '~/functions/src/common/membership';
import { setMemberRole } from '~/functions/src/groups/updateMember';
import { invokeCallable } from '~/platform/backend';

import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { getInviteCode } from '../../support/getInviteCode';
import { createTeam, readGroupFields } from './support';

let groupId, admin, member;

beforeEach(async () => {
  ({ groupId, admin, member } = await createTeam());
});

function readMember({ userId }) {
  return readGroupFields(groupId, 'members', userId);
}

describe('renameGroup', () => {
  it('stores the trimmed name', async () => {
    await invokeCallable(admin.backend, renameGroupCallable, { groupId, name: ' 독서 모임 ' });

    expect(await readGroupFields(groupId)).toMatchObject({ name: '독서 모임' });
  });

  it('rejects a name of 61 characters', async () => {
    const response = invokeCallable(admin.backend, renameGroupCallable, {
      groupId,
      name: '가'.repeat(61),
    });

    await expect(response).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('rotateInviteCode', () => {
  async function joinAsNewUser(inviteCode) {
    return invokeCallable((await createTestUser()).backend, joinGroupCallable, { inviteCode });
  }

  it('invalidates the old code', async () => {
    const oldCode = await getInviteCode(groupId);

    await invokeCallable(admin.backend, rotateInviteCodeCallable, { groupId });

    await expect(joinAsNewUser(oldCode)).rejects.toMatchObject({ code: 'invite-code-unknown' });
  });

  it('issues a code that joins the group', async () => {
    await invokeCallable(admin.backend, rotateInviteCodeCallable, { groupId });

    expect(await joinAsNewUser(await getInviteCode(groupId))).toEqual({ groupId });
  });
});

describe('setMemberRole', () => {
  function requestRole({ userId: memberId }, role) {
    return invokeCallable(admin.backend, setMemberRoleCallable, { groupId, memberId, role });
  }

  it('promotes a member', async () => {
    await requestRole(member, 'admin');

    expect(await readMember(member)).toMatchObject({ role: 'admin' });
  });

  it('demotes an admin when another one exists', async () => {
    await requestRole(member, 'admin');

    await requestRole(admin, 'member');

    expect(await readMember(admin)).toMatchObject({ role: 'member' });
  });

  it('rejects demoting the only admin', async () => {
    await expect(requestRole(admin, 'member')).rejects.toMatchObject({ code: 'invalid-state' });
  });

  it('rejects a memberId that is not in the group', async () => {
    await expect(requestRole({ userId: 'unknown' }, 'admin')).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('keeps one admin when two demote each other concurrently', async () => {
    await requestRole(member, 'admin');

    await Promise.allSettled([
      setMemberRole({ groupId, memberId: member.userId, role: 'member' }, admin.userId),
      setMemberRole({ groupId, memberId: admin.userId, role: 'member' }, member.userId),
    ]);

    expect((await listMembers(groupId)).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});

describe('setMemberAliases', () => {
  function requestAliases({ backend }, aliases) {
    return invokeCallable(backend, setMemberAliasesCallable, {
      groupId,
      memberId: member.userId,
      aliases,
    });
  }

  it('lets a member set their own aliases', async () => {
    await requestAliases(member, ['Minsu', '김 팀장']);

    expect(await readMember(member)).toMatchObject({ aliases: ['Minsu', '김 팀장'] });
  });

  it("lets an admin set a member's aliases", async () => {
    await requestAliases(admin, ['김 팀장']);

    expect(await readMember(member)).toMatchObject({ aliases: ['김 팀장'] });
  });

  it.each([
    ['11 aliases', [...'abcdefghijk']],
    ['an alias of 31 characters', ['가'.repeat(31)]],
    ['a blank alias', [' ']],
    ['an alias with a comma', ['Kim, Minsu']],
  ])('rejects %s', async (_description, aliases) => {
    await expect(requestAliases(member, aliases)).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describeCallableGuards(renameGroupCallable, {
  getRequest: () => ({ groupId, name: 'Book club' }),
  getUnauthorizedMember: () => member,
});
describeCallableGuards(rotateInviteCodeCallable, {
  getRequest: () => ({ groupId }),
  getUnauthorizedMember: () => member,
});
describeCallableGuards(setMemberRoleCallable, {
  getRequest: () => ({ groupId, memberId: member.userId, role: 'admin' }),
  getUnauthorizedMember: () => member,
});
describeCallableGuards(setMemberAliasesCallable, {
  getRequest: () => ({ groupId, memberId: admin.userId, aliases: [] }),
  getUnauthorizedMember: () => member,
  roleErrorCode: 'permission-denied',
});
