import { LIMITS } from '~/api/model/limits';
import { moderateStudyUnitCallable, reorderStudyUnitsCallable } from '~/api/model/study';
import {
  createStudyUnitsMutation,
  deleteStudyUnitMutation,
  renameStudyUnitMutation,
  setUnitCompletionMutation,
} from '~/api/service/study';
import { reorderStudyUnits } from '~/functions/src/study/reorderStudyUnits';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createStudyUnits, createUnitIds } from '../support/createStudyUnits';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { describeCallableGuards } from '../support/describeCallableGuards';
import { exhaustRateLimit } from '../support/exhaustRateLimit';

let admin;
let creator;
let member;
let groupId;
let units;

beforeAll(async () => {
  [admin, creator, member] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
});

beforeEach(async () => {
  ({ groupId } = await createTestGroup({ admin, members: [creator, member], type: 'study' }));
  units = createStudyUnits(['a', 'b', 'c'], { groupId, createdBy: creator.userId });
  await createStudyUnitsMutation.sendMutation(creator.backend, { groupId, units });
});

async function listTitles() {
  const unitQuery = adminFirestore.collection(`groups/${groupId}/studyUnits`).orderBy('order');
  return (await unitQuery.get()).docs.map((unit) => unit.get('title'));
}

function reorderUnits(unitIds) {
  return invokeCallable(member.backend, reorderStudyUnitsCallable, { groupId, unitIds });
}

describe('unit mutations', () => {
  it('keeps a later order when a create is repeated', async () => {
    await reorderUnits(['c', 'b', 'a']);

    await createStudyUnitsMutation.sendMutation(creator.backend, { groupId, units });

    expect(await listTitles()).toEqual(['c', 'b', 'a']);
  });

  it("renames the creator's unit", async () => {
    await renameStudyUnitMutation.sendMutation(creator.backend, { ...units[0], title: 'Sorting' });

    expect(await listTitles()).toEqual(['Sorting', 'b', 'c']);
  });

  it("deletes the creator's unit", async () => {
    await deleteStudyUnitMutation.sendMutation(creator.backend, units[1]);

    expect(await listTitles()).toEqual(['a', 'c']);
  });
});

describe('setUnitCompletionMutation', () => {
  function getRecordReference() {
    return adminFirestore.doc(`groups/${groupId}/studyProgress/${member.userId}`);
  }

  async function getCompletedUnitIds() {
    return (await getRecordReference().get()).get('completedUnitIds');
  }

  function setCompletion(unitId, isCompleted) {
    const completion = { groupId, userId: member.userId, unitId, unitTitle: unitId, isCompleted };
    return setUnitCompletionMutation.sendMutation(member.backend, completion);
  }

  it('creates the record on the first completion', async () => {
    await setCompletion('a', true);

    expect(await getCompletedUnitIds()).toEqual(['a']);
  });

  it('keeps a completion from another device', async () => {
    await getRecordReference().set({ userId: member.userId, completedUnitIds: ['b'] });

    await setCompletion('a', true);

    expect(await getCompletedUnitIds()).toEqual(['b', 'a']);
  });

  it('removes a completion', async () => {
    await getRecordReference().set({ userId: member.userId, completedUnitIds: ['a', 'b'] });

    await setCompletion('a', false);

    expect(await getCompletedUnitIds()).toEqual(['b']);
  });

  it('removes the ids of deleted units from a record at the length limit', async () => {
    const completedUnitIds = ['a', ...createUnitIds(LIMITS.studyUnitCount - 1)];
    await getRecordReference().set({ userId: member.userId, completedUnitIds });

    await setCompletion('b', true);

    expect(await getCompletedUnitIds()).toEqual(['a', 'b']);
  });
});

describe('reorderStudyUnits', () => {
  describeCallableGuards(reorderStudyUnitsCallable, {
    getRequest: () => ({ groupId, unitIds: ['b', 'a'] }),
  });

  it('enforces the rate limit', async () => {
    const { userId } = await createTestUser();
    await exhaustRateLimit('reorderStudyUnits', userId);

    const response = reorderStudyUnits({ groupId, unitIds: ['b', 'a'] }, userId);

    await expect(response).rejects.toMatchObject({ code: 'rate-limited' });
  });

  it("lets a member reorder another member's units", async () => {
    await reorderUnits(['b', 'c', 'a']);

    expect(await listTitles()).toEqual(['b', 'c', 'a']);
  });

  it('ignores a unit that was deleted meanwhile', async () => {
    await deleteStudyUnitMutation.sendMutation(creator.backend, units[1]);

    await reorderUnits(['c', 'b', 'a']);

    expect(await listTitles()).toEqual(['c', 'a']);
  });

  it('keeps an unlisted unit last', async () => {
    await reorderUnits(['b', 'a']);

    expect(await listTitles()).toEqual(['b', 'a', 'c']);
  });
});

describe('moderateStudyUnit', () => {
  function moderateUnit(unitId, change) {
    return invokeCallable(admin.backend, moderateStudyUnitCallable, { groupId, unitId, change });
  }

  describeCallableGuards(moderateStudyUnitCallable, {
    getRequest: () => ({ groupId, unitId: 'a', change: { action: 'delete' } }),
    getUnauthorizedMember: () => member,
  });

  it("renames another member's unit", async () => {
    await moderateUnit('a', { action: 'rename', title: 'Sorting' });

    expect(await listTitles()).toEqual(['Sorting', 'b', 'c']);
  });

  it("deletes another member's unit", async () => {
    await moderateUnit('a', { action: 'delete' });

    expect(await listTitles()).toEqual(['b', 'c']);
  });

  it('rejects the rename of a deleted unit', async () => {
    const response = moderateUnit('deleted', { action: 'rename', title: 'Sorting' });

    await expect(response).rejects.toMatchObject({ code: 'not-found' });
  });
});
