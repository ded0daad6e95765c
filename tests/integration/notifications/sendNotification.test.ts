import { addDays } from 'date-fns';
import { range } from 'es-toolkit';

import { getEntityPath, getUserCollectionPath, getUserPath } from '~/api/model/paths';
import { listDevices, registerDevice } from '~/functions/src/notifications/devices';
import { sendNotification } from '~/functions/src/notifications/sendNotification';

import { adminFirestore } from '../../support/admin';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { createTeam, listRecords } from './support';

selectDatabaseWithoutTriggers();

const CREATED_AT = new Date();
let team;

beforeEach(async () => {
  team = await createTeam();
});

/** Sends a notice by Emma, unless `overrides` changes it. */
function sendNotice(overrides = {}) {
  return sendNotification(
    {
      kind: 'noticePosted',
      target: { subjectType: 'post', groupId: team.groupId, subjectId: 'post-1' },
      actorId: team.emma.userId,
      subjectTitle: 'Office move',
      createdAt: CREATED_AT,
      ...overrides,
    },
    team.pushSender
  );
}

it('pushes to every member except the actor', async () => {
  await sendNotice();

  expect(team.countPushes()).toEqual([0, 1, 1]);
});

it('stores an unread record that expires after 30 days', async () => {
  await sendNotice();

  expect(await listRecords(team.daniel)).toEqual([
    {
      id: expect.any(String),
      kind: 'noticePosted',
      subjectType: 'post',
      groupId: team.groupId,
      subjectId: 'post-1',
      actorId: team.emma.userId,
      subjectTitle: 'Office move',
      subjectDate: null,
      isRead: false,
      createdAt: CREATED_AT,
      expiresAt: addDays(CREATED_AT, 30),
    },
  ]);
});

it("writes each push in its recipient's language", async () => {
  await sendNotice();

  expect([...team.getPushes(team.daniel), ...team.getPushes(team.minsu)]).toMatchObject([
    { title: 'Launch team', body: 'Emma posted a notice\nOffice move' },
    { title: 'Launch team', body: 'Emma 님이 공지를 올렸어요\nOffice move' },
  ]);
});

it("pushes to each of a recipient's devices", async () => {
  await registerDevice({ token: 'tablet', platform: 'android' }, team.daniel.userId);

  await sendNotice();

  expect([...team.getPushes(team.daniel), ...team.getPushes({ token: 'tablet' })]).toMatchObject([
    { platform: 'ios' },
    { platform: 'android' },
  ]);
});

it('finds the devices of more users than one filter can hold', async () => {
  const userIds = [...range(45).map((index) => `user-${index}`), team.daniel.userId];

  expect(await listDevices(userIds)).toMatchObject([{ token: team.daniel.token }]);
});

it('does not notify a recipient who has left the group', async () => {
  await adminFirestore.doc(getEntityPath(team.groupId, 'members', team.daniel.userId)).delete();

  await sendNotice({ recipientId: team.daniel.userId });

  expect(team.countPushes()).toEqual([0, 0, 0]);
  expect(await listRecords(team.daniel)).toEqual([]);
});

it.each([
  ['minutesReady', 'minutes'],
  ['processingFailed', 'minutes'],
  ['taskAssigned', 'taskAssignments'],
  ['taskDue', 'taskDeadlines'],
  ['eventStarting', 'events'],
  ['noticePosted', 'board'],
  ['pollOpened', 'board'],
  ['commentPosted', 'comments'],
  ['chatMessage', 'chat'],
])('does not send %s to a member who has turned off %s', async (kind, preferenceName) => {
  await adminFirestore
    .doc(getUserPath(team.daniel.userId))
    .update({ [`notificationPreferences.${preferenceName}`]: false });

  await sendNotice({ kind, actorId: null });

  expect(team.countPushes()).toEqual([1, 0, 1]);
  expect(await listRecords(team.daniel)).toEqual([]);
});

it('pushes once for concurrent deliveries of one event', async () => {
  await Promise.all([sendNotice(), sendNotice(), sendNotice()]);

  expect(team.countPushes()).toEqual([0, 1, 1]);
});

it('keeps a record read when its event is delivered again', async () => {
  await sendNotice();
  const [{ id }] = await listRecords(team.daniel);
  await adminFirestore
    .collection(getUserCollectionPath(team.daniel.userId, 'notifications'))
    .doc(id)
    .update({ isRead: true });

  await sendNotice();

  expect(await listRecords(team.daniel)).toMatchObject([{ id, isRead: true }]);
});

it('pushes on the retry after the push server has failed', async () => {
  team.pushSender.sendPushes.mockRejectedValueOnce(new Error('status 503'));
  await expect(sendNotice()).rejects.toThrow('status 503');

  await sendNotice();

  expect(team.countPushes()).toEqual([0, 1, 1]);
});

it('removes a token that the push server reports as invalid', async () => {
  team.pushSender.sendPushes.mockResolvedValueOnce({ invalidTokens: [team.daniel.token] });

  await sendNotice();

  expect(await listDevices([team.daniel.userId, team.minsu.userId])).toMatchObject([
    { token: team.minsu.token },
  ]);
});
