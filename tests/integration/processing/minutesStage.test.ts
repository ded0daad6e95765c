import { range } from 'es-toolkit';

import { SECTION_HEADINGS, TEMPLATE_SECTIONS, templateSchema } from '~/api/model/template';
import { documentVersionSchema } from '~/api/model/version';
import { requireEntity } from '~/functions/src/common/entities';
import { getDocumentReference } from '~/functions/src/common/recordingEntities';
import { splitSections } from '~/lib/markdown/sections';

import { adminFirestore } from '../../support/admin';
import { createTestGroup } from '../../support/createTestGroup';
import { createTestUser } from '../../support/createTestUser';
import { createMinutesWithTask, createSpeech } from '../../support/modelOutput';
import { createTeam, enqueueRecording, type Harness, processRecording, type Team } from './support';

let team: Team;

beforeAll(async () => {
  team = await createTeam();
  const { groupId } = team;
  await adminFirestore.doc(`groups/${groupId}/tags/budget`).set({ groupId, label: '예산' });
  await adminFirestore.doc(`groups/${groupId}/tags/hiring`).set({ groupId, label: '채용' });
});

it.each(templateSchema.options)('fills every section of the %s template', async (template) => {
  const harness = await processRecording(team, { template });

  expect(splitSections((await harness.getDocument()).body)).toEqual(
    TEMPLATE_SECTIONS[template].map((sectionKey) => ({
      heading: SECTION_HEADINGS[sectionKey].ko,
      content: expect.stringMatching(/\S/),
    }))
  );
});

describe('generated minutes', () => {
  let harness: Harness;

  beforeAll(async () => {
    // Long past, so a deadline resolved against the time of processing would differ.
    harness = await enqueueRecording(team, { startedAt: new Date('2025-01-13T08:00:00+09:00') });
    harness.transcribeAudio.mockResolvedValue(createSpeech(['시작하죠.', '내일 오후 2시까지요.']));
    harness.generateMinutes.mockResolvedValue(
      createMinutesWithTask({ assigneeName: '민수 씨', deadlinePhrase: '내일 오후 2시' })
    );
    await harness.queue.deliverAllJobs();
  });

  it('take one model request, with speakers named as the app shows them', () => {
    expect(harness.generateMinutes.mock.calls).toMatchObject([
      [{ segments: [{ speakerLabel: '화자 1' }, { speakerLabel: '화자 2' }] }],
    ]);
  });

  it('complete the recording', async () => {
    expect(await harness.getRecording()).toMatchObject({ state: 'done', stage: null, error: null });
  });

  it('are stored on the document', async () => {
    expect(await harness.getDocument()).toMatchObject({
      currentVersion: 1,
      title: '주간 회의',
      summary: '예산을 논의했어요.',
      body: expect.stringContaining('- 예산 확정 [00:01]'),
      keywords: ['예산', '보고서', '출시'],
      referencedSources: [{ title: '분기 보고서', segmentIndex: 1, startMs: 1000 }],
    });
  });

  it('are version 1 by the recorder', async () => {
    const { id, groupId, title, body } = await harness.getDocument();

    const version = await requireEntity(
      `groups/${groupId}/documents/${id}/versions/1`,
      documentVersionSchema
    );

    expect(version).toMatchObject({ version: 1, title, body, authorId: team.owner.userId });
  });

  it('tag the document with the tags that match a keyword', async () => {
    expect((await harness.getDocument()).tagIds).toEqual(['budget']);
  });

  it('resolve a deadline against the meeting date in its time zone', async () => {
    expect(await harness.listTasks()).toMatchObject([
      { dueAt: new Date('2025-01-14T14:00:00+09:00') },
    ]);
  });

  it('assign the task of "민수 씨" to 김민수', async () => {
    expect(await harness.listTasks()).toMatchObject([{ assigneeId: team.member.userId }]);
  });
});

it('leaves the task of "민수 씨" unassigned when 박민수 is also a member', async () => {
  const members = [team.member, await createTestUser({ displayName: '박민수' })];
  const { groupId } = await createTestGroup({ admin: team.owner, members });
  const harness = await enqueueRecording({ groupId, owner: team.owner });
  harness.generateMinutes.mockResolvedValue(createMinutesWithTask({ assigneeName: '민수 씨' }));

  await harness.queue.deliverAllJobs();

  expect(await harness.listTasks()).toMatchObject([{ assigneeId: null }]);
});

it('sends the model a decision that only segment 2,000 holds', async () => {
  const texts = range(2100).map((index) => (index === 2000 ? '출시를 확정하죠.' : `발언 ${index}`));
  const harness = await enqueueRecording(team);
  harness.transcribeAudio.mockResolvedValue(createSpeech(texts));

  await harness.queue.deliverAllJobs();

  const [{ segments }] = harness.generateMinutes.mock.lastCall;
  expect(segments.map(({ text }) => text)).toEqual(texts);
});

it('keeps the title that the user gave', async () => {
  const harness = await processRecording(team, { title: '1월 정기 회의' });

  expect((await harness.getDocument()).title).toBe('1월 정기 회의');
});

it('asks the model for the interface language when the spoken language is detected', async () => {
  const harness = await processRecording(team, { language: 'auto', interfaceLanguage: 'en' });

  expect(harness.generateMinutes).toHaveBeenCalledWith(expect.objectContaining({ language: 'en' }));
});

it('writes the headings in the interface language when the spoken language is detected', async () => {
  const harness = await processRecording(team, { language: 'auto', interfaceLanguage: 'en' });

  expect((await harness.getDocument()).body).toMatch(/^## Summary/);
});

it('keeps a tag that a member adds while the model runs', async () => {
  const harness = await enqueueRecording(team);
  harness.generateMinutes.mockImplementation(async () => {
    await getDocumentReference(team.groupId, harness.mediaKey.recordingId).update({
      tagIds: ['hiring'],
    });
    return createMinutesWithTask({});
  });

  await harness.queue.deliverAllJobs();

  expect((await harness.getDocument()).tagIds).toEqual(['hiring', 'budget']);
});
