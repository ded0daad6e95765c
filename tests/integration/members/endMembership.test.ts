import { doc, getDocFromServer } from 'firebase/firestore';

import { joinGroupCallable } from '~/api/model/group';
import {
  deleteGroupCallable,
  leaveGroupCallable,
  removeMemberCallable,
} from '~/api/model/membership';
import { getGroupPath } from '~/api/model/paths';
import { invokeCallable } from '~/platform/backend';

import { describeCallableGuards } from '../../support/describeCallableGuards';
import { getInviteCode } from '../../support/getInviteCode';
import { writeTask } from '../../support/writeTask';
import { createTeam, listGroupFields, readGroupFields, waitForDeletionJobs } from './support';

let groupId, admin, member, newestMember;

beforeEach(async () => {
  ({ groupId, admin, member, newestMember } = await createTeam());
});

function readGroupAs({ backend }) {
  return getDocFromServer(doc(backend.firestore, getGroupPath(groupId)));
}

function leaveGroup({ backend }) {
  return invokeCallable(backend, leaveGroupCallable, { groupId });
}

function removeMember({ userId: memberId }) {
  return invokeCallable(admin.backend, removeMemberCallable, { groupId, memberId });
}

async function listAdminIds() {
  const members = await listGroupFields(groupId, 'members');
  return members.filter(({ role }) => role === 'admin').map(({ userId }) => userId);
}

describe.each([
  ['removeMember', removeMember],
  ['leaveGroup', leaveGroup],
])('%s', (_name, endMembership) => {
  it('ends access before it returns', async () => {
    await endMembership(member);

    await expect(readGroupAs(member)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it("unassigns the member's open task", async () => {
    const task = await writeTask({ groupId, ownerId: member.userId });

    await endMembership(member);
    await waitForDeletionJobs('groupId', groupId);

    expect((await task.get()).data()).toMatchObject({ assigneeId: null, ownerId: admin.userId });
  });
});

describe('removeMember', () => {
  it('invalidates the code that the member knows', async () => {
    const inviteCode = await getInviteCode(groupId);

    await removeMember(member);

    await expect(
      invokeCallable(member.backend, joinGroupCallable, { inviteCode })
    ).rejects.toMatchObject({ code: 'invite-code-unknown' });
  });

  it('decrements memberCount once for a repeated request', async () => {
    await removeMember(member);
    await removeMember(member);

    expect(await readGroupFields(groupId)).toMatchObject({ memberCount: 2 });
  });

  it("rejects the caller's own id", async () => {
    await expect(removeMember(admin)).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('leaveGroup', () => {
  it('promotes the longest-standing member when the last admin leaves', async () => {
    await leaveGroup(admin);

    expect(await listAdminIds()).toEqual([member.userId]);
  });

  it('promotes nobody while an admin remains', async () => {
    await leaveGroup(member);

    expect(await listAdminIds()).toEqual([admin.userId]);
  });

  it('deletes the group when its last member leaves', async () => {
    for (const user of [admin, member, newestMember]) {
      await leaveGroup(user);
    }
    await waitForDeletionJobs('groupId', groupId);

    expect(await readGroupFields(groupId)).toBeUndefined();
  });
});

describe('deleteGroup', () => {
  it("ends a member's access before it returns", async () => {
    await invokeCallable(admin.backend, deleteGroupCallable, { groupId });

    await expect(readGroupAs(member)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describeCallableGuards(removeMemberCallable, {
  getRequest: () => ({ groupId, memberId: newestMember.userId }),
  getUnauthorizedMember: () => member,
});
describeCallableGuards(leaveGroupCallable, { getRequest: () => ({ groupId }) });
describeCallableGuards(deleteGroupCallable, {
  getRequest: () => ({ groupId }),
  getUnauthorizedMember: () => member,
});
