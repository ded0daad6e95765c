import { addDays } from 'date-fns';

import { getCommentsPath, getEntityPath } from '~/api/model/paths';
import { getDevOrigin } from '~/dev/config';
import { fetchPushes } from '~/dev/mediaServer/deliveries';
import { writeRecording } from '~/dev/seed/writeRecording';
import { getScheduleCollection } from '~/functions/src/notifications/scheduledNotifications';

import { adminFirestore } from '../../support/admin';
import { generateTestId } from '../../support/generateTestId';
import { waitUntil } from '../../support/waitUntil';
import { writeNotificationRecord } from '../../support/writeNotificationRecord';
import {
  createEventFields,
  createNoticeFields,
  createPollFields,
  createTaskFields,
  createTeam,
  listRecords,
} from './support';

let team;

beforeEach(async () => {
  team = await createTeam();
});

function writeEntity(collectionName, entityId, fields) {
  return adminFirestore
    .doc(getEntityPath(team.groupId, collectionName, entityId))
    .set(fields, { merge: true });
}

function waitForPush({ token }) {
  return waitUntil(async () => (await fetchPushes(getDevOrigin('media'), token))[0]);
}

it('pushes a failed recording', async () => {
  await writeRecording({
    groupId: team.groupId,
    recordingId: 'recording-1',
    ownerId: team.minsu.userId,
  });

  await writeEntity('recordings', 'recording-1', { state: 'failed', error: 'minutes-failed' });

  expect(await waitForPush(team.minsu)).toMatchObject({
    body: '녹음을 처리하지 못했어요. 눌러서 확인해 주세요.',
    target: { subjectType: 'document', subjectId: 'recording-1' },
  });
});

it('pushes an assigned task', async () => {
  await writeEntity('tasks', 'task-1', createTaskFields(team));

  expect(await waitForPush(team.daniel)).toMatchObject({
    target: { subjectType: 'task', subjectId: 'task-1' },
  });
});

it('pushes a notice', async () => {
  await writeEntity('posts', 'post-1', createNoticeFields(team));

  expect(await waitForPush(team.daniel)).toMatchObject({
    target: { subjectType: 'post', subjectId: 'post-1' },
  });
});

it('pushes a poll', async () => {
  await writeEntity('polls', 'poll-1', createPollFields(team));

  expect(await waitForPush(team.daniel)).toMatchObject({
    body: 'Emma started a poll\nWhich day?',
    target: { subjectType: 'poll', subjectId: 'poll-1' },
  });
});

it('pushes a comment', async () => {
  await writeEntity('posts', 'post-1', createNoticeFields(team));

  await adminFirestore
    .collection(getCommentsPath(team.groupId, 'post-1'))
    .add({ postId: 'post-1', authorId: team.daniel.userId, body: 'Great', createdAt: new Date() });

  expect(await waitForPush(team.emma)).toMatchObject({
    body: 'Daniel commented on your post\nOffice move',
    target: { subjectType: 'post', subjectId: 'post-1' },
  });
});

it('pushes a chat message', async () => {
  await writeEntity('messages', 'message-1', {
    senderId: team.emma.userId,
    text: 'Lunch?',
    sentAt: new Date(),
  });

  expect(await waitForPush(team.daniel)).toMatchObject({
    body: 'Emma\nLunch?',
    target: { subjectType: 'chat', subjectId: team.groupId },
  });
});

it('schedules an event', async () => {
  const eventId = generateTestId('event');
  const entries = getScheduleCollection().where('subjectId', '==', eventId);

  await writeEntity('events', eventId, createEventFields(team, addDays(new Date(), 2)));

  const entry = await waitUntil(async () => (await entries.get()).docs[0]);
  expect(entry.data()).toMatchObject({ kind: 'eventStarting', groupId: team.groupId });
});

it.each([
  ['task', 'tasks', createTaskFields],
  ['event', 'events', () => createEventFields(team, new Date())],
  ['post', 'posts', createNoticeFields],
  ['poll', 'polls', createPollFields],
])('deletes the records about a deleted %s', async (subjectType, collectionName, createFields) => {
  const { groupId, emma } = team;
  await writeEntity(collectionName, 'subject-1', createFields(team));
  await writeNotificationRecord(emma.userId, { groupId, subjectType, subjectId: 'subject-1' });

  await adminFirestore.doc(getEntityPath(groupId, collectionName, 'subject-1')).delete();

  await expect(waitUntil(async () => (await listRecords(emma)).length === 0)).resolves.toBe(true);
});
