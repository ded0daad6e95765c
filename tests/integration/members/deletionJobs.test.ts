import { addHours } from 'date-fns';

import { startAccountDeletion } from '~/functions/src/account/startAccountDeletion';
import { resumeDeletionJobs } from '~/functions/src/deletion/runDeletionJob';
import { createGroup } from '~/functions/src/groups/createGroup';
import { deleteGroup } from '~/functions/src/groups/deleteGroup';
import { leaveGroup } from '~/functions/src/groups/endMembership';
import { joinGroup } from '~/functions/src/groups/joinGroup';
import { issueSignInCode } from '~/functions/src/signIn/signInCodes';
import { verifySignInCode } from '~/functions/src/signIn/verifySignInCode';

import { adminAuth, adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { getInviteCode } from '../../support/getInviteCode';
import { scanFirestore, scanMediaDirectory } from '../../support/scanStoredData';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { writeNotificationRecord } from '../../support/writeNotificationRecord';
import { writeTask } from '../../support/writeTask';
import { createTeam, listGroupFields, readGroupFields } from './support';
import { getAudioContent, storage, writeMemberContent } from './writeMemberContent';

// No trigger starts a job here, so each test decides when its jobs run.
selectDatabaseWithoutTriggers();

const FAILING_STORAGE = { deleteObject: () => Promise.reject(new Error('Storage is unavailable')) };

let groupId, admin, member, newestMember, userId;

beforeEach(async () => {
  ({ groupId, admin, member, newestMember } = await createTeam());
  ({ userId } = member);
  await writeMemberContent({ groupId, userId, otherId: admin.userId });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await adminFirestore.recursiveDelete(adminFirestore.collection('deletionJobs'));
});

function runAllJobs(objectStorage = storage) {
  return resumeDeletionJobs(objectStorage, addHours(new Date(), 1));
}

describe('scanFirestore', () => {
  it('finds an id in a nested value, in a path and in a document without a parent', async () => {
    expect(await scanFirestore([userId])).toEqual(
      expect.arrayContaining([
        `groups/${groupId}/documents/other-meeting`,
        `groups/${groupId}/typing/${userId}`,
        `groups/${groupId}/polls/missing/votes/${userId}`,
      ])
    );
  });
});

describe('a membership job', () => {
  async function completeDeparture() {
    await leaveGroup({ groupId }, userId);
    await runAllJobs();
  }

  it('returns an open task to its creator, without the reminder', async () => {
    const createdBy = newestMember.userId;
    const task = await writeTask({ groupId, ownerId: userId, createdBy, remindAt: new Date() });

    await completeDeparture();

    expect((await task.get()).data()).toMatchObject({
      assigneeId: null,
      ownerId: createdBy,
      remindAt: null,
    });
  });

  it("gives the member's unassigned task to an admin", async () => {
    await completeDeparture();

    expect(await readGroupFields(groupId, 'tasks/own-unassigned')).toMatchObject({
      ownerId: admin.userId,
    });
  });

  it('keeps the assignee of a done task', async () => {
    await completeDeparture();

    expect(await readGroupFields(groupId, 'tasks/own-done')).toMatchObject({ assigneeId: userId });
  });

  it("gives the member's study unit to an admin", async () => {
    await completeDeparture();

    expect(await readGroupFields(groupId, 'studyUnits/own')).toMatchObject({
      createdBy: admin.userId,
    });
  });

  it("deletes the member's notifications and read state for the group", async () => {
    await completeDeparture();

    expect(await scanFirestore([`users/${userId}/`])).toEqual([]);
  });

  it("keeps the member's notifications from another group", async () => {
    await writeNotificationRecord(userId, { groupId: 'other-group' });

    await completeDeparture();

    expect(await scanFirestore([`users/${userId}/notifications`])).toHaveLength(1);
  });

  it('keeps the tasks of a member who has joined again', async () => {
    await leaveGroup({ groupId }, userId);
    await joinGroup({ inviteCode: await getInviteCode(groupId) }, userId);

    await runAllJobs();

    expect(await readGroupFields(groupId, 'tasks/own-open')).toMatchObject({ assigneeId: userId });
  });
});

describe('a group job', () => {
  beforeEach(() => deleteGroup({ groupId }, admin.userId));

  it('leaves only the cleanup jobs that remove late uploads', async () => {
    await runAllJobs();

    const paths = await scanFirestore([groupId]);
    expect(paths.filter((path) => !path.startsWith('cleanupJobs/'))).toEqual([]);
  });

  it('deletes the audio when it resumes after a storage failure', async () => {
    await runAllJobs(FAILING_STORAGE);

    await runAllJobs();

    expect(await scanMediaDirectory([groupId])).toEqual([]);
  });

  it('reserves the group id while data remains', async () => {
    await runAllJobs(FAILING_STORAGE);

    await expect(
      createGroup({ groupId, name: 'Copy', type: 'club' }, userId)
    ).rejects.toMatchObject({ code: 'already-exists' });
  });

  it('is not resumed while its first attempt can be running', async () => {
    await resumeDeletionJobs(storage);

    expect(await readGroupFields(groupId)).toBeDefined();
  });

  it('does not block a later job when it fails', async () => {
    const emptyGroup = await createTestGroup({ admin });
    await deleteGroup({ groupId: emptyGroup.groupId }, admin.userId);

    await runAllJobs(FAILING_STORAGE);

    expect(await readGroupFields(emptyGroup.groupId)).toBeUndefined();
  });
});

describe('an account job', () => {
  beforeEach(() => startAccountDeletion(userId));

  it('blocks joining a group before it runs', async () => {
    const otherGroup = await createTestGroup({ admin });
    const inviteCode = await getInviteCode(otherGroup.groupId);

    await expect(joinGroup({ inviteCode }, userId)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('blocks creating a group before it runs', async () => {
    const response = createGroup({ groupId: 'new-group', name: 'Riders', type: 'club' }, userId);

    await expect(response).rejects.toMatchObject({ code: 'not-found' });
  });

  it('blocks sign-in before it runs', async () => {
    const { email } = member;

    const response = verifySignInCode({
      email,
      code: await issueSignInCode(email),
      language: 'en',
    });

    await expect(response).rejects.toMatchObject({ code: 'account-disabled' });
  });

  it('is recorded once for a repeated request', async () => {
    await startAccountDeletion(userId);

    expect((await adminFirestore.collection('deletionJobs').get()).size).toBe(1);
  });

  it('keeps the disabled Auth user while audio remains', async () => {
    await runAllJobs(FAILING_STORAGE);

    expect(await adminAuth.getUser(userId)).toMatchObject({ disabled: true });
  });

  it('deletes the audio when it resumes after a storage failure', async () => {
    await runAllJobs(FAILING_STORAGE);

    await runAllJobs();

    expect(await scanMediaDirectory([getAudioContent(userId)])).toEqual([]);
  });

  it('completes when the Auth user is already deleted', async () => {
    await adminAuth.deleteUser(userId);

    await runAllJobs();

    expect(await scanFirestore([userId])).toEqual([]);
  });

  describe('that is interrupted after every transaction', () => {
    const MAX_ATTEMPT_COUNT = 30;

    beforeEach(async () => {
      const runTransaction = adminFirestore.runTransaction.bind(adminFirestore);
      jest.spyOn(adminFirestore, 'runTransaction').mockImplementation(async (applyUpdate) => {
        await runTransaction(applyUpdate);
        throw new Error('Interrupted after the commit');
      });
      for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
        await runAllJobs();
      }
    });

    it("removes the user's id", async () => {
      expect(await scanFirestore([userId])).toEqual([]);
    });

    it("deletes the user's transcript and versions", async () => {
      expect(await scanFirestore([`${groupId}/documents/own-`])).toEqual([]);
    });

    it('counts a vote in a closed poll once', async () => {
      expect(await listGroupFields(groupId, 'polls/other-closed/votes')).toHaveLength(2);
    });
  });
});
