import { addDays, addHours } from 'date-fns';

import { notificationRecordSchema } from '~/api/model/notification';
import { getUserCollectionPath } from '~/api/model/paths';
import { writeUser } from '~/dev/seed/writeUser';
import { listEntities } from '~/functions/src/common/entities';
import { registerDevice } from '~/functions/src/notifications/devices';

import { adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { generateTestId } from '../../support/generateTestId';

async function createUserWithDevice(displayName, language) {
  const userId = generateTestId('user');
  const user = { userId, email: `${userId}@example.com`, displayName, language };
  const token = generateTestId('token');
  await writeUser(user);
  await registerDevice({ token, platform: 'ios' }, userId);
  return { ...user, token };
}

/** A group named "Launch team", whose three members have one device each. */
export async function createTeam() {
  const [emma, daniel, minsu] = await Promise.all([
    createUserWithDevice('Emma', 'en'),
    createUserWithDevice('Daniel', 'en'),
    createUserWithDevice('김민수', 'ko'),
  ]);
  const { groupId } = await createTestGroup({ admin: emma, members: [daniel, minsu] });
  const pushes = [];
  const sendPushes = jest.fn(async (messages) => {
    pushes.push(...messages);
    return { invalidTokens: [] };
  });
  return {
    groupId,
    emma,
    daniel,
    minsu,
    pushSender: { sendPushes },
    getPushes: (user) => pushes.filter(({ token }) => token === user.token),
    /** Returns the number of pushes to Emma, Daniel and Minsu. */
    countPushes: () =>
      [emma, daniel, minsu].map(
        (user) => pushes.filter(({ token }) => token === user.token).length
      ),
  };
}

export function listRecords({ userId }) {
  const records = adminFirestore.collection(getUserCollectionPath(userId, 'notifications'));
  return listEntities(records, notificationRecordSchema);
}

/** Merges `fields` into the document, and returns the change that its trigger would receive. */
export async function writeChange(path, fields) {
  const reference = adminFirestore.doc(path);
  const before = await reference.get();
  await reference.set(fields, { merge: true });
  return { before, after: await reference.get() };
}

/** A task that Emma has assigned to Daniel. */
export function createTaskFields({ groupId, emma, daniel }) {
  return {
    groupId,
    title: 'Send the report',
    dueAt: null,
    remindAt: null,
    done: false,
    ownerId: daniel.userId,
    assigneeId: daniel.userId,
    assignedBy: emma.userId,
    createdBy: emma.userId,
    createdAt: new Date(),
  };
}

export function createEventFields({ groupId, emma }, startAt) {
  return {
    groupId,
    title: 'Weekly sync',
    startAt,
    endAt: addHours(startAt, 1),
    note: null,
    createdBy: emma.userId,
  };
}

export function createNoticeFields({ groupId, emma }) {
  return {
    groupId,
    authorId: emma.userId,
    kind: 'notice',
    title: 'Office move',
    body: '',
    pinned: false,
    createdAt: new Date(),
  };
}

export function createPollFields({ groupId, emma }) {
  return {
    groupId,
    question: 'Which day?',
    options: ['Monday', 'Friday'],
    multi: false,
    closesAt: addDays(new Date(), 1),
    closed: false,
    createdBy: emma.userId,
    createdAt: new Date(),
  };
}
