import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import {
  correctSegmentSpeakerCallable,
  correctSegmentTextCallable,
  linkSpeakerCallable,
  renameSpeakerCallable,
} from '~/api/model/transcriptEditing';
import { requireDocument } from '~/functions/src/common/recordingEntities';
import { correctSegmentText } from '~/functions/src/documents/correctSegment';
import { listSegments } from '~/functions/src/transcripts/transcriptPages';
import { invokeCallable } from '~/platform/backend';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { describeCallableGuards } from '../support/describeCallableGuards';
import { exhaustRateLimit } from '../support/exhaustRateLimit';
import { createNumberedSegments } from '../support/meetingData';
import { writeMeeting, writeSpeakerTask } from '../support/writeMeeting';

let admin;
let member;
let groupId;
/** For the tests that change nothing. */
let sharedKey;

function createMeeting(options = {}) {
  return writeMeeting({
    groupId,
    ownerId: admin.userId,
    segments: createNumberedSegments(4),
    ...options,
  });
}

function callAsMember(contract, request) {
  return invokeCallable(member.backend, contract, request);
}

async function readSpeakers({ documentId }) {
  return (await requireDocument(groupId, documentId)).speakers;
}

beforeAll(async () => {
  admin = await createTestUser();
  member = await createTestUser({ displayName: '김민수' });
  ({ groupId } = await createTestGroup({ admin, members: [member] }));
  sharedKey = await createMeeting();
});

describe('renameSpeaker', () => {
  describeCallableGuards(renameSpeakerCallable, {
    getRequest: () => ({ ...sharedKey, speakerLabel: 'SPK0', name: 'Guest' }),
  });

  it('renames only that speaker', async () => {
    const key = await createMeeting();

    await callAsMember(renameSpeakerCallable, { ...key, speakerLabel: 'SPK1', name: ' Guest ' });

    expect(await readSpeakers(key)).toMatchObject([{ name: null }, { name: 'Guest' }]);
  });

  it.each([
    ['a blank name', { name: ' ' }, 'invalid-input'],
    ['an overlong name', { name: '가'.repeat(LIMITS.speakerNameLength + 1) }, 'invalid-input'],
    ['an unknown speaker', { speakerLabel: 'SPK9' }, 'not-found'],
    ['an unknown document', { documentId: 'missing' }, 'not-found'],
  ])('rejects %s', async (_description, fields, code) => {
    const request = { ...sharedKey, speakerLabel: 'SPK0', name: 'Guest', ...fields };

    await expect(callAsMember(renameSpeakerCallable, request)).rejects.toMatchObject({ code });
  });
});

describe('linkSpeaker', () => {
  function linkSecondSpeaker(key, memberId) {
    return callAsMember(linkSpeakerCallable, { ...key, speakerLabel: 'SPK1', memberId });
  }

  describeCallableGuards(linkSpeakerCallable, {
    getRequest: () => ({ ...sharedKey, speakerLabel: 'SPK0', memberId: member.userId }),
  });

  describe('with a member', () => {
    let key;
    let unassignedTask;
    let assignedTask;
    let otherSpeakerTask;
    let otherMeetingTask;

    beforeAll(async () => {
      key = await createMeeting();
      unassignedTask = await writeSpeakerTask(key, admin.userId, { remindAt: new Date() });
      assignedTask = await writeSpeakerTask(key, admin.userId, { assigneeId: admin.userId });
      otherSpeakerTask = await writeSpeakerTask(key, admin.userId, {
        assigneeSpeakerLabel: 'SPK0',
      });
      otherMeetingTask = await writeSpeakerTask(sharedKey, admin.userId);
      await linkSecondSpeaker(key, member.userId);
    });

    it('names the speaker after the member', async () => {
      expect((await readSpeakers(key))[1]).toMatchObject({ name: '김민수', userId: member.userId });
    });

    it("gives the member the speaker's unassigned task, without the old owner's reminder", async () => {
      expect((await unassignedTask.get()).data()).toMatchObject({
        assigneeId: member.userId,
        ownerId: member.userId,
        remindAt: null,
      });
    });

    it('keeps the assignee of an assigned task', async () => {
      expect((await assignedTask.get()).get('assigneeId')).toBe(admin.userId);
    });

    it("leaves another speaker's task unassigned", async () => {
      expect((await otherSpeakerTask.get()).get('assigneeId')).toBeNull();
    });

    it("leaves another meeting's task unassigned", async () => {
      expect((await otherMeetingTask.get()).get('assigneeId')).toBeNull();
    });
  });

  it('removes the link and the name for a null memberId', async () => {
    const key = await createMeeting();
    await linkSecondSpeaker(key, member.userId);

    await linkSecondSpeaker(key, null);

    expect((await readSpeakers(key))[1]).toMatchObject({ name: null, userId: null });
  });

  it('rejects a user outside the group', async () => {
    const { userId } = await createTestUser();

    await expect(linkSecondSpeaker(sharedKey, userId)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('correctSegmentText', () => {
  async function correctTranslatedSegment(translateTexts) {
    const segments = createNumberedSegments(1).map((segment) => ({
      ...segment,
      translation: '옛 번역',
    }));
    const key = await createMeeting({ segments, recording: { translateTo: 'ko' } });
    await correctSegmentText({ ...key, segmentIndex: 0, text: 'New text' }, member.userId, {
      getTranslator: () => ({ translateTexts }),
    });
    return (await listSegments(groupId, key.documentId))[0];
  }

  describeCallableGuards(correctSegmentTextCallable, {
    getRequest: () => ({ ...sharedKey, segmentIndex: 0, text: 'New text' }),
  });

  it('changes only that segment, also on a later page', async () => {
    const segments = createNumberedSegments(202);
    const key = await createMeeting({ segments });

    await callAsMember(correctSegmentTextCallable, { ...key, segmentIndex: 200, text: '예산' });

    expect(await listSegments(groupId, key.documentId)).toEqual(
      segments.with(200, { ...segments[200], text: '예산' })
    );
  });

  it('keeps two concurrent corrections of one page', async () => {
    const key = await createMeeting({ segments: createNumberedSegments(2) });

    await Promise.all(
      ['First', 'Second'].map((text, segmentIndex) =>
        correctSegmentText({ ...key, segmentIndex, text }, [admin, member][segmentIndex].userId, {})
      )
    );

    expect(await listSegments(groupId, key.documentId)).toMatchObject([
      { text: 'First' },
      { text: 'Second' },
    ]);
  });

  it('translates the corrected text', async () => {
    const segment = await correctTranslatedSegment(async ({ texts, targetLanguage }) =>
      texts.map((text) => `${targetLanguage}: ${text}`)
    );

    expect(segment.translation).toBe('ko: New text');
  });

  it('saves the text without its old translation when the translator fails', async () => {
    const segment = await correctTranslatedSegment(() => Promise.reject(new Error('Unreachable')));

    expect(segment).toMatchObject({ text: 'New text', translation: null });
  });

  it.each([
    ['blank text', { text: ' ' }, 'invalid-input'],
    ['overlong text', { text: 'a'.repeat(LIMITS.segmentTextLength + 1) }, 'invalid-input'],
    ['an index after the last segment', { segmentIndex: 4 }, 'not-found'],
  ])('rejects %s', async (_description, fields, code) => {
    const request = { ...sharedKey, segmentIndex: 0, text: 'New text', ...fields };

    await expect(callAsMember(correctSegmentTextCallable, request)).rejects.toMatchObject({ code });
  });
});

describe('correctSegmentSpeaker', () => {
  function moveFirstSegment(key, speakerLabel) {
    return callAsMember(correctSegmentSpeakerCallable, { ...key, segmentIndex: 0, speakerLabel });
  }

  describeCallableGuards(correctSegmentSpeakerCallable, {
    getRequest: () => ({ ...sharedKey, segmentIndex: 0, speakerLabel: 'SPK1' }),
  });

  it("moves the segment's talk time to the other speaker", async () => {
    const key = await createMeeting();

    await moveFirstSegment(key, 'SPK1');

    expect(await readSpeakers(key)).toMatchObject([{ talkTimeMs: 9_600 }, { talkTimeMs: 28_800 }]);
  });

  it('gives the segment to a new speaker for a null speakerLabel', async () => {
    const key = await createMeeting();

    await moveFirstSegment(key, null);

    const [{ speakerLabel }] = await listSegments(groupId, key.documentId);
    expect((await readSpeakers(key))[2]).toEqual({
      label: speakerLabel,
      name: null,
      userId: null,
      talkTimeMs: 9_600,
    });
  });

  it('rejects a new speaker beyond the limit', async () => {
    const speakers = range(LIMITS.speakerCount).map((index) => ({
      label: `SPK${index}`,
      name: null,
      userId: null,
      talkTimeMs: 0,
    }));
    const key = await createMeeting({ document: { speakers } });

    await expect(moveFirstSegment(key, null)).rejects.toMatchObject({ code: 'limit-exceeded' });
  });

  it('rejects an unknown speaker', async () => {
    await expect(moveFirstSegment(sharedKey, 'SPK9')).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

it.each([correctSegmentTextCallable, correctSegmentSpeakerCallable])(
  '$name enforces the rate limit',
  async (contract) => {
    const user = await createTestUser();
    const group = await createTestGroup({ admin: user });
    const key = await createMeeting({ groupId: group.groupId, ownerId: user.userId });
    await exhaustRateLimit('correctSegment', user.userId);

    const request = { ...key, segmentIndex: 0, text: 'New text', speakerLabel: 'SPK1' };

    await expect(invokeCallable(user.backend, contract, request)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  }
);
