import { mapKeys } from 'es-toolkit';

import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { createTypedDocumentData } from '~/dev/seed/typedDocumentData';
import { registerDevice } from '~/functions/src/notifications/devices';
import { getUploadKey, putProcessedAudio } from '~/functions/src/recordings/audioObjects';

import { adminFirestore } from '../../support/admin';
import { createPollFields, createPostFields } from '../../support/boardFixtures';
import { createNotificationFields } from '../../support/createNotificationFields';
import { generateTestId } from '../../support/generateTestId';
import { createMeetingData } from '../../support/meetingData';
import { createNoteVersion } from '../../support/noteFixtures';
import { createEventFields, createTaskFields } from '../../support/taskFixtures';

const PAST_DATE = new Date('2020-01-01T00:00:00Z');

export const storage = new FakeObjectStorage();

/** An id that starts with `own` belongs to `userId`; one that starts with `other`, to `otherId`. */
interface ContentOwners {
  groupId: string;
  userId: string;
  otherId: string;
}

/** Returns the bytes of the user's audio, as text that a scan can search for. */
export function getAudioContent(userId: string): string {
  return `audio ${Buffer.from(userId).toString('hex')}`;
}

function createDocumentData({ groupId, userId, otherId }: ContentOwners) {
  const speakers = [
    { label: 'SPK0', name: 'Jiwoo', userId: otherId, talkTimeMs: 1000 },
    { label: 'SPK1', name: 'Minsu', userId, talkTimeMs: 2000 },
  ];
  const versions = [createNoteVersion(userId), createNoteVersion(otherId)];
  return {
    ...createMeetingData({ groupId, documentId: 'own-meeting', ownerId: userId }),
    ...createMeetingData({
      groupId,
      documentId: 'other-meeting',
      ownerId: otherId,
      document: { speakers },
    }),
    ...createTypedDocumentData({ groupId, documentId: 'own-note' }, versions),
    ...createTypedDocumentData({ groupId, documentId: 'other-note' }, versions.toReversed()),
  };
}

function createScheduleData({ groupId, userId, otherId }: ContentOwners) {
  const event = { groupId, startAt: PAST_DATE, endAt: PAST_DATE };
  return {
    'tasks/own-open': createTaskFields({ groupId, ownerId: userId }),
    'tasks/own-done': createTaskFields({ groupId, ownerId: userId, done: true }),
    'tasks/own-unassigned': createTaskFields({ groupId, ownerId: userId, assigneeId: null }),
    'tasks/other': createTaskFields({
      groupId,
      ownerId: otherId,
      createdBy: userId,
      assignedBy: userId,
      documentId: 'own-meeting',
    }),
    'events/own': createEventFields({ ...event, createdBy: userId }),
    'events/other': createEventFields({ ...event, createdBy: otherId }),
  };
}

function createPostData(
  { groupId, userId, otherId }: ContentOwners,
  postId: string,
  authorId: string
) {
  const comment = { postId, body: 'Agreed', createdAt: PAST_DATE };
  return {
    [`posts/${postId}`]: createPostFields({ groupId, authorId, commentCount: 2 }),
    [`posts/${postId}/comments/own`]: { ...comment, authorId: userId },
    [`posts/${postId}/comments/other`]: { ...comment, authorId: otherId },
  };
}

function createPollData({ groupId, userId, otherId }: ContentOwners, pollId: string, fields = {}) {
  return {
    [`polls/${pollId}`]: createPollFields({ groupId, createdBy: otherId, ...fields }),
    [`polls/${pollId}/votes/${userId}`]: { pollId, userId, optionIndexes: [1] },
    [`polls/${pollId}/votes/${otherId}`]: { pollId, userId: otherId, optionIndexes: [0] },
  };
}

/** Returns fields by path relative to the group. */
function createWorkspaceData(owners: ContentOwners) {
  const { groupId, userId, otherId } = owners;
  return {
    ...createScheduleData(owners),
    ...createPostData(owners, 'own', userId),
    ...createPostData(owners, 'other', otherId),
    ...createPollData(owners, 'own', { createdBy: userId }),
    ...createPollData(owners, 'other-open'),
    ...createPollData(owners, 'other-closed', { closed: true }),
    ...createPollData(owners, 'other-expired', { closesAt: PAST_DATE }),
    [`polls/missing/votes/${userId}`]: { pollId: 'missing', userId, optionIndexes: [0] },
    'messages/own': { senderId: userId, text: 'Hello', sentAt: PAST_DATE },
    'messages/other': { senderId: otherId, text: 'Hi', sentAt: PAST_DATE },
    [`typing/${userId}`]: { updatedAt: PAST_DATE },
    'studyUnits/own': { groupId, title: 'Sorting', order: 0, createdBy: userId },
    [`studyProgress/${userId}`]: { userId, completedUnitIds: ['own'] },
    [`studyProgress/${otherId}`]: { userId: otherId, completedUnitIds: ['own'] },
  };
}

function createPrivateData({ groupId, userId, otherId }: ContentOwners) {
  return {
    [`users/${userId}/readStates/${groupId}`]: { chatReadAt: PAST_DATE },
    [`users/${userId}/notifications/${groupId}`]: createNotificationFields({
      groupId,
      actorId: otherId,
    }),
    [`users/${otherId}/notifications/${groupId}`]: createNotificationFields({
      groupId,
      actorId: userId,
    }),
  };
}

async function writeAudio(groupId: string, recordingId: string, ownerId: string) {
  const audio = Buffer.from(getAudioContent(ownerId));
  await storage.putObject(getUploadKey({ groupId, recordingId }), audio);
  await putProcessedAudio({ groupId, recordingId }, { audio, audioFormat: 'm4a' }, storage);
}

/** Writes every kind of data that can refer to `userId`, beside another member's content. */
export async function writeMemberContent(owners: ContentOwners) {
  const { groupId, userId, otherId } = owners;
  const fieldsByPath = {
    ...createDocumentData(owners),
    ...mapKeys(createWorkspaceData(owners), (_fields, path) => `groups/${groupId}/${path}`),
    ...createPrivateData(owners),
  };
  const batch = adminFirestore.batch();
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    batch.create(adminFirestore.doc(path), fields);
  }
  await batch.commit();
  await registerDevice({ token: generateTestId('token'), platform: 'ios' }, userId);
  await writeAudio(groupId, 'own-meeting', userId);
  await writeAudio(groupId, 'other-meeting', otherId);
}
