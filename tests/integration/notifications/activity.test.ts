import { subMinutes } from 'date-fns';

import { getEntityPath } from '~/api/model/paths';
import { writeRecording } from '~/dev/seed/writeRecording';
import {
  notifyChatMessage,
  notifyNewComment,
  notifyNewPost,
} from '~/functions/src/notifications/activityNotifications';
import {
  handleRecordingChange,
  handleTaskChange,
} from '~/functions/src/notifications/changeHandlers';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';

import { adminFirestore } from '../../support/admin';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import {
  createNoticeFields,
  createTaskFields,
  createTeam,
  listRecords,
  writeChange,
} from './support';

selectDatabaseWithoutTriggers();

let team;

beforeEach(async () => {
  team = await createTeam();
});

describe("Emma's recording", () => {
  function updateDocument(fields) {
    return adminFirestore
      .doc(getEntityPath(team.groupId, 'documents', 'recording-1'))
      .update(fields);
  }

  async function updateRecording(fields) {
    const change = await writeChange(
      getEntityPath(team.groupId, 'recordings', 'recording-1'),
      fields
    );
    await handleRecordingChange(change, team.pushSender);
  }

  beforeEach(async () => {
    await writeRecording({
      groupId: team.groupId,
      recordingId: 'recording-1',
      ownerId: team.emma.userId,
    });
    await updateDocument({
      title: 'Layoff plan',
      speakers: [{ label: 'SPK0', name: null, userId: null, talkTimeMs: 1_000 }],
    });
  });

  it('notifies nobody while it is processed', async () => {
    await updateRecording({ state: 'transcribing' });

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('notifies every member when it is done', async () => {
    await updateRecording({ state: 'done' });

    expect(team.countPushes()).toEqual([1, 1, 1]);
  });

  it('has its generated title in the record', async () => {
    await updateRecording({ state: 'done' });

    expect(await listRecords(team.emma)).toMatchObject([{ subjectTitle: 'Layoff plan' }]);
  });

  it('has no generated title in the push', async () => {
    await updateRecording({ state: 'done' });

    expect(team.getPushes(team.emma)).toMatchObject([
      { title: 'Launch team', body: 'The minutes are ready' },
    ]);
  });

  it('does not notify again when another field changes', async () => {
    await updateRecording({ state: 'done' });

    await updateRecording({ remoteKey: null });

    expect(team.countPushes()).toEqual([1, 1, 1]);
  });

  it('notifies only its owner when it has no speech', async () => {
    await updateDocument({ speakers: [] });

    await updateRecording({ state: 'done' });

    expect(team.countPushes()).toEqual([1, 0, 0]);
  });

  it('notifies only its owner of each failure', async () => {
    await updateRecording({ state: 'failed', error: 'minutes-failed' });
    await updateRecording({ state: 'transcribing', error: null });
    await updateRecording({ state: 'failed', error: 'minutes-failed' });

    expect(team.countPushes()).toEqual([2, 0, 0]);
  });
});

describe('a task', () => {
  function getTaskPath(taskId = 'task-1') {
    return getEntityPath(team.groupId, 'tasks', taskId);
  }

  async function writeTask(fields) {
    await handleTaskChange(await writeChange(getTaskPath(), fields), team.pushSender);
  }

  it('notifies its assignee', async () => {
    await writeTask(createTaskFields(team));

    expect(team.pushSender.sendPushes.mock.calls).toMatchObject([
      [[{ token: team.daniel.token, body: 'Emma assigned you a task\nSend the report' }]],
    ]);
  });

  it('does not notify a member who takes it', async () => {
    await writeTask({ ...createTaskFields(team), assignedBy: team.daniel.userId });

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('does not notify again when it is renamed', async () => {
    await writeTask(createTaskFields(team));

    await writeTask({ title: 'Send the final report' });

    expect(team.countPushes()).toEqual([0, 1, 0]);
  });

  it('notifies an earlier assignee who gets it back', async () => {
    await writeTask(createTaskFields(team));
    await writeTask({ assigneeId: team.minsu.userId });

    await writeTask({ assigneeId: team.daniel.userId });

    expect(team.countPushes()).toEqual([0, 2, 1]);
  });

  it('ignores a late event for an earlier assignee', async () => {
    const lateChange = await writeChange(getTaskPath(), createTaskFields(team));
    await writeTask({ assigneeId: team.minsu.userId });

    await handleTaskChange(lateChange, team.pushSender);

    expect(team.countPushes()).toEqual([0, 0, 1]);
  });

  it('keeps an extracted title out of the push', async () => {
    await writeTask({ ...createTaskFields(team), assignedBy: null, documentId: 'document-1' });

    expect(team.getPushes(team.daniel)).toMatchObject([{ body: 'You have a new task' }]);
  });

  it('keeps an extracted title out of the push after its document is deleted', async () => {
    await writeTask({ ...createTaskFields(team), assigneeId: null, documentId: 'document-1' });
    await deleteDocumentData(team.groupId, 'document-1', { deleteObject: async () => {} });

    await writeTask({ assigneeId: team.daniel.userId });

    expect(team.getPushes(team.daniel)).toMatchObject([{ body: 'Emma assigned you a task' }]);
  });

  it('shares one push with the tasks that were extracted in the same commit', async () => {
    const fields = { ...createTaskFields(team), assignedBy: null, documentId: 'document-1' };
    const references = ['task-1', 'task-2'].map((taskId) =>
      adminFirestore.doc(getTaskPath(taskId))
    );
    const before = await references[0].get();
    await adminFirestore.batch().set(references[0], fields).set(references[1], fields).commit();

    for (const after of await adminFirestore.getAll(...references)) {
      await handleTaskChange({ before, after }, team.pushSender);
    }

    expect(team.countPushes()).toEqual([0, 1, 0]);
    expect(await listRecords(team.daniel)).toHaveLength(2);
  });
});

describe("Emma's post", () => {
  async function addComment(id, author) {
    await adminFirestore
      .doc(getEntityPath(team.groupId, 'posts', 'post-1'))
      .set(createNoticeFields(team));
    const comment = { id, postId: 'post-1', authorId: author.userId, createdAt: new Date() };
    await notifyNewComment(team.groupId, comment, team.pushSender);
  }

  it('notifies nobody when it is an idea', async () => {
    await adminFirestore
      .doc(getEntityPath(team.groupId, 'posts', 'post-1'))
      .set({ ...createNoticeFields(team), kind: 'idea' });

    await notifyNewPost({ groupId: team.groupId, postId: 'post-1' }, team.pushSender);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('notifies nobody when the trigger arrives after its deletion', async () => {
    await notifyNewPost({ groupId: team.groupId, postId: 'deleted-post' }, team.pushSender);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });

  it('notifies only its author of each comment', async () => {
    await addComment('comment-1', team.daniel);
    await addComment('comment-2', team.daniel);

    expect(team.countPushes()).toEqual([2, 0, 0]);
  });

  it("does not notify for its author's own comment", async () => {
    await addComment('comment-1', team.emma);

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });
});

describe("Emma's chat message", () => {
  function sendMessage(id, sentAt = new Date()) {
    const message = { id, senderId: team.emma.userId, text: 'Lunch?', sentAt };
    return notifyChatMessage(team.groupId, message, team.pushSender);
  }

  it('is pushed once to each other member', async () => {
    await sendMessage('message-1');
    await sendMessage('message-1');
    await sendMessage('message-2');

    expect(team.countPushes()).toEqual([0, 2, 2]);
  });

  it('adds no record to the Notifications screen', async () => {
    await sendMessage('message-1');

    expect(await listRecords(team.daniel)).toEqual([]);
  });

  it('is not pushed more than five minutes late', async () => {
    await sendMessage('message-1', subMinutes(new Date(), 6));

    expect(team.countPushes()).toEqual([0, 0, 0]);
  });
});
