import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';
import { storeImportedTranscript } from '~/functions/src/transcripts/storeImportedTranscript';
import { type SegmentChanges, updateSegment } from '~/functions/src/transcripts/updateSegment';

import { adminFirestore } from '../../support/admin';
import { createMinutesWithTask, createSpeech } from '../../support/modelOutput';
import { createHarness, createTeam, type Harness, storage, type Team } from './support';

const SEGMENTS = [
  { speakerLabel: 'Olivia', startMs: 0, endMs: 4000, text: '보고서는 누가 보내나요?' },
  { speakerLabel: '민수', startMs: 5000, endMs: 7000, text: '제가 보낼게요.' },
  { speakerLabel: '참석자 3', startMs: 8000, endMs: 9000, text: '좋아요.' },
];

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

function importTranscript({ mediaKey, queue }: Harness, fields = {}) {
  const transcript = {
    groupId: mediaKey.groupId,
    documentId: mediaKey.recordingId,
    ownerId: team.owner.userId,
    title: null,
    interfaceLanguage: 'ko',
    startedAt: new Date('2025-01-13T08:00:00+09:00'),
    timeZone: 'Asia/Seoul',
    options: { template: 'minutes', projectId: null, language: 'ko', translateTo: null },
    segments: SEGMENTS,
    hasTimestamps: true,
  };
  return storeImportedTranscript({ ...transcript, ...fields }, queue);
}

async function processImport(fields = {}) {
  const harness = createHarness(team.groupId);
  harness.generateMinutes.mockResolvedValue(createMinutesWithTask({ isSelfAssigned: true }));
  await importTranscript(harness, fields);
  await harness.queue.deliverAllJobs();
  return harness;
}

describe('storeImportedTranscript', () => {
  let harness: Harness;

  beforeAll(async () => {
    harness = await processImport();
  });

  it('completes a recording without audio', async () => {
    expect(await harness.getRecording()).toMatchObject({
      state: 'done',
      audioFormat: null,
      remoteKey: null,
    });
  });

  it('creates a document with minutes on the meeting date', async () => {
    expect(await harness.getDocument()).toMatchObject({
      currentVersion: 1,
      createdAt: new Date('2025-01-13T08:00:00+09:00'),
      segmentCount: 3,
      durationSec: 9,
    });
  });

  it('names speakers by their labels, and links those who are members', async () => {
    expect((await harness.getDocument()).speakers).toMatchObject([
      { name: 'Olivia', userId: null },
      { name: '민수', userId: team.member.userId },
      { name: null, userId: null },
    ]);
  });

  it("keeps the speakers' names out of the segments", async () => {
    const segments = await harness.listSegments();

    expect(segments.map(({ speakerLabel }) => speakerLabel)).toEqual(['0', '1', '2']);
  });

  it('assigns a self-assigned task to the linked member', async () => {
    expect(await harness.listTasks()).toMatchObject([{ assigneeId: team.member.userId }]);
  });

  it('changes nothing when the request is repeated', async () => {
    const expectedDocument = await harness.getDocument();

    await importTranscript(harness);

    expect(await harness.getDocument()).toEqual(expectedDocument);
  });

  it("rejects the id of another member's document", async () => {
    await expect(importTranscript(harness, { ownerId: team.member.userId })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  it('does not recreate a deleted document', async () => {
    const deletedHarness = await processImport();
    await deleteDocumentData(team.groupId, deletedHarness.mediaKey.recordingId, storage);

    await expect(importTranscript(deletedHarness)).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  it('shows no times for a transcript without timestamps', async () => {
    const { getDocument, listTasks } = await processImport({ hasTimestamps: false });

    expect(await getDocument()).toMatchObject({
      body: expect.stringMatching(/- 예산 확정$/),
      durationSec: null,
      referencedSources: [{ segmentIndex: 1, startMs: null }],
    });
    expect(await listTasks()).toMatchObject([{ segmentIndex: 1, sourceStartMs: null }]);
  });

  it.each([
    ['a non-member', { ownerId: 'non-member' }, 'not-member'],
    ['a blank transcript', { segments: createSpeech([' ']) }, 'invalid-input'],
    [
      'too many segments',
      { segments: createSpeech(range(LIMITS.importedSegmentCount + 1).map(String)) },
      'limit-exceeded',
    ],
  ])('rejects %s', async (_, fields, code) => {
    await expect(processImport(fields)).rejects.toMatchObject({ code });
  });
});

describe('updateSegment', () => {
  async function applyChanges(harness: Harness, segmentIndex: number, changes: SegmentChanges) {
    const document = await harness.getDocument();
    return adminFirestore.runTransaction((transaction) =>
      updateSegment(document, segmentIndex, changes, transaction)
    );
  }

  it('changes only the given segment, on a later page', async () => {
    const texts = range(203).map((index) => `발언 ${index}`);
    const harness = await processImport({ segments: createSpeech(texts) });

    await applyChanges(harness, 201, { text: '고친 발언' });

    expect((await harness.listSegments()).map(({ text }) => text)).toEqual(
      texts.with(201, '고친 발언')
    );
  });

  it('increments transcriptRevision', async () => {
    const harness = await processImport();

    await applyChanges(harness, 0, { text: '고친 발언' });

    expect((await harness.getDocument()).transcriptRevision).toBe(2);
  });

  it('clears the translation of text that it replaces', async () => {
    const harness = await processImport();
    await applyChanges(harness, 2, { translation: 'Good.' });

    expect((await applyChanges(harness, 2, { text: '싫어요.' })).translation).toBeNull();
  });

  it('moves the talk time to the new speaker', async () => {
    const harness = await processImport();

    await applyChanges(harness, 0, { speakerLabel: '1' });

    const { speakers } = await harness.getDocument();
    expect(speakers.map(({ talkTimeMs }) => talkTimeMs)).toEqual([0, 6000, 1000]);
  });

  it.each([
    ['a segment that does not exist', 3, { text: '고친 발언' }, 'not-found'],
    ['a speaker that does not exist', 0, { speakerLabel: 'SPK9' }, 'invalid-input'],
  ])('rejects %s', async (_, segmentIndex, changes, code) => {
    await expect(applyChanges(await processImport(), segmentIndex, changes)).rejects.toMatchObject({
      code,
    });
  });
});
