import { doc, setDoc } from 'firebase/firestore';

import { deleteAccountCallable } from '~/api/model/account';
import { requestSignInCodeCallable } from '~/api/model/signIn';
import { leaveGroup } from '~/functions/src/groups/endMembership';
import { invokeCallable } from '~/platform/backend';

import { adminAuth } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { scanFirestore, scanMediaDirectory } from '../../support/scanStoredData';
import { waitUntil } from '../../support/waitUntil';
import { writeNote } from '../../support/writeNote';
import { writeTask } from '../../support/writeTask';
import { listGroupFields, readGroupFields, waitForDeletionJobs } from './support';
import { getAudioContent, writeMemberContent } from './writeMemberContent';

describe('deleteAccount', () => {
  const groupIds = {};
  let user, otherId;

  beforeAll(async () => {
    user = await createTestUser();
    const otherUser = await createTestUser();
    const { userId, email, backend } = user;
    otherId = otherUser.userId;
    groupIds.current = (await createTestGroup({ admin: user, members: [otherUser] })).groupId;
    groupIds.former = (await createTestGroup({ admin: otherUser, members: [user] })).groupId;
    groupIds.solo = (await createTestGroup({ admin: user })).groupId;
    await writeMemberContent({ groupId: groupIds.current, userId, otherId });
    await writeMemberContent({ groupId: groupIds.former, userId, otherId });
    await writeNote(groupIds.solo, userId);
    await writeTask({ groupId: groupIds.solo, ownerId: userId });
    await invokeCallable(backend, requestSignInCodeCallable, { email, language: 'en' });
    await leaveGroup({ groupId: groupIds.former }, userId);
    await waitForDeletionJobs('userId', userId);

    await invokeCallable(backend, deleteAccountCallable, {});
    await waitForDeletionJobs('userId', userId);
  });

  it("leaves neither the user's id nor their e-mail address in Firestore", async () => {
    expect(await scanFirestore([user.userId, user.email])).toEqual([]);
  });

  it("leaves none of the user's id, e-mail address and audio in the media directory", async () => {
    const texts = [user.userId, user.email, getAudioContent(user.userId)];

    expect(await scanMediaDirectory(texts)).toEqual([]);
  });

  it("keeps the other member's uploaded and processed audio in both groups", async () => {
    expect(await scanMediaDirectory([getAudioContent(otherId)])).toHaveLength(4);
  });

  it('deletes the Auth user', async () => {
    await expect(adminAuth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('rejects a read state from a phone whose ID token is still valid', async () => {
    const readState = doc(
      user.backend.firestore,
      `users/${user.userId}/readStates/${groupIds.current}`
    );

    await expect(setDoc(readState, { chatReadAt: new Date() })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('promotes a successor where the user was the only admin', async () => {
    expect(await readGroupFields(groupIds.current, 'members', otherId)).toMatchObject({
      role: 'admin',
    });
  });

  it('deletes a group that has no other member', async () => {
    await waitForDeletionJobs('groupId', groupIds.solo);

    expect(await readGroupFields(groupIds.solo)).toBeUndefined();
  });

  describe.each(['current', 'former'])('in a %s group', (groupName) => {
    function readFields(path) {
      return readGroupFields(groupIds[groupName], path);
    }

    function listVotes(pollId) {
      return listGroupFields(groupIds[groupName], `polls/${pollId}/votes`);
    }

    it.each([
      'recordings/own-meeting',
      'documents/own-meeting',
      'documents/own-meeting/transcriptPages/0',
      'documents/own-note',
      'documents/own-note/versions/1',
      'events/own',
      'posts/own',
      'posts/own/comments/other',
      'posts/other/comments/own',
      'polls/own',
    ])('deletes %s', async (path) => {
      expect(await readFields(path)).toBeUndefined();
    });

    it.each([
      ['recordings/other-meeting', 'ownerId'],
      ['documents/other-note', 'ownerId'],
      ['documents/other-note/versions/1', 'authorId'],
      ['tasks/other', 'assigneeId'],
      ['events/other', 'createdBy'],
      ['posts/other', 'authorId'],
      ['posts/other/comments/other', 'authorId'],
      ['polls/other-open', 'createdBy'],
      ['messages/other', 'senderId'],
    ])('keeps %s and its %s', async (path, fieldName) => {
      expect(await readFields(path)).toMatchObject({ [fieldName]: otherId });
    });

    it('anonymizes a message', async () => {
      expect(await readFields('messages/own')).toMatchObject({ senderId: null, text: 'Hello' });
    });

    it("anonymizes a version of another member's document", async () => {
      expect(await readFields('documents/other-note/versions/2')).toMatchObject({ authorId: null });
    });

    it("anonymizes only the user's speaker in another member's recording", async () => {
      expect((await readFields('documents/other-meeting')).speakers).toMatchObject([
        { name: 'Jiwoo', userId: otherId },
        { name: null, userId: null, talkTimeMs: 2000 },
      ]);
    });

    it.each(['other-closed', 'other-expired'])('anonymizes the vote in poll %s', async (pollId) => {
      expect(await listVotes(pollId)).toContainEqual({ pollId, userId: null, optionIndexes: [1] });
    });

    it('deletes the vote in an open poll', async () => {
      expect(await listVotes('other-open')).toMatchObject([{ userId: otherId }]);
    });

    it.each(['own-open', 'own-done'])('gives task %s to the admin, unassigned', async (taskId) => {
      expect(await readFields(`tasks/${taskId}`)).toMatchObject({
        assigneeId: null,
        ownerId: otherId,
      });
    });

    it('gives a study unit to the admin', async () => {
      expect(await readFields('studyUnits/own')).toMatchObject({ createdBy: otherId });
    });

    it("updates commentCount of another member's post", async () => {
      await waitUntil(async () => (await readFields('posts/other')).commentCount < 2);

      expect(await readFields('posts/other')).toMatchObject({ commentCount: 1 });
    });
  });
});

describeCallableGuards(deleteAccountCallable, {
  getRequest: () => ({}),
  requiresMembership: false,
});
