import { createTasks } from './createTasks';

const RECORDING = {
  id: 'recording',
  groupId: 'group',
  ownerId: 'jiwoo',
  startedAt: new Date('2027-01-13T08:00:00+09:00'),
  timeZone: 'Asia/Seoul',
};
const ADMIN = { userId: 'emma', displayName: 'Emma', aliases: [], role: 'admin' };
const RECORDER = { userId: 'jiwoo', displayName: '박지우', aliases: [], role: 'member' };
const MINSU = { userId: 'minsu', displayName: '김민수', aliases: [], role: 'member' };
const ACTION_ITEM = {
  title: '보고서 보내기',
  assigneeName: null,
  isSelfAssigned: false,
  deadlinePhrase: null,
  segment: { index: 7, speakerLabel: 'SPK1', startMs: 42_000 },
};

function createContext({ members = [ADMIN, RECORDER, MINSU], speakerUserId = null } = {}) {
  const speakers = [{ label: 'SPK1', userId: speakerUserId }];
  return { recording: RECORDING, document: { speakers, hasTimestamps: true }, members };
}

function createTask(fields, contextOptions) {
  return createTasks([{ ...ACTION_ITEM, ...fields }], createContext(contextOptions))[0];
}

describe('createTasks', () => {
  it('links a task to its source segment', () => {
    expect(createTask({})).toMatchObject({
      documentId: 'recording',
      segmentIndex: 7,
      sourceStartMs: 42_000,
    });
  });

  it('makes the matched member the owner', () => {
    expect(createTask({ assigneeName: '민수 씨' })).toMatchObject({
      assigneeId: 'minsu',
      ownerId: 'minsu',
    });
  });

  it('makes the recorder the owner of an unassigned task', () => {
    expect(createTask({ assigneeName: '하준' })).toMatchObject({
      assigneeId: null,
      ownerId: 'jiwoo',
    });
  });

  it('makes an admin the owner of an unassigned task when the recorder has left', () => {
    expect(createTask({}, { members: [MINSU, ADMIN] }).ownerId).toBe('emma');
  });

  it('assigns a self-assigned task to the member linked to the speaker', () => {
    expect(createTask({ isSelfAssigned: true }, { speakerUserId: 'minsu' }).assigneeId).toBe(
      'minsu'
    );
  });

  it('stores the speaker of a self-assigned task when no member is linked', () => {
    expect(createTask({ isSelfAssigned: true })).toMatchObject({
      assigneeId: null,
      assigneeSpeakerLabel: 'SPK1',
    });
  });

  it('does not assign a task to a linked speaker who has left', () => {
    expect(createTask({ isSelfAssigned: true }, { speakerUserId: 'former' }).assigneeId).toBeNull();
  });

  it('returns the same id for the same action item', () => {
    expect(createTask({}).id).toBe(createTask({}).id);
  });

  it('returns a distinct id for each action item', () => {
    const [firstTask, secondTask] = createTasks([ACTION_ITEM, ACTION_ITEM], createContext());

    expect(firstTask.id).not.toBe(secondTask.id);
  });
});
