import { addDays } from 'date-fns';

import { importTranscriptCallable } from '~/api/model/transcriptImport';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { describeCallableGuards } from '../support/describeCallableGuards';
import { exhaustRateLimit } from '../support/exhaustRateLimit';
import { generateTestId } from '../support/generateTestId';
import { waitUntil } from '../support/waitUntil';

const WEB_VTT = 'WEBVTT\n\n00:00:01.000 --> 00:00:09.000\n<v Emma>Shall we start?</v>\n';

let owner;
let groupId;

beforeAll(async () => {
  owner = await createTestUser({ displayName: 'Minsu' });
  ({ groupId } = await createTestGroup({ admin: owner }));
});

function createRequest(fields) {
  return {
    groupId,
    documentId: generateTestId('import'),
    text: 'Emma: We decided to launch in March.\nDaniel: Minsu sends the report by Friday.',
    title: '',
    startedAt: '2020-01-07T01:00:00.000Z',
    timeZone: 'Asia/Seoul',
    interfaceLanguage: 'en',
    options: { template: 'minutes', projectId: null, language: 'en', translateTo: null },
    ...fields,
  };
}

/** Returns the reference of the imported document. */
async function importTranscript(fields, user = owner) {
  const request = createRequest(fields);
  await invokeCallable(user.backend, importTranscriptCallable, request);
  return adminFirestore.doc(`groups/${groupId}/documents/${request.documentId}`);
}

function waitForMinutes(reference) {
  return waitUntil(async () => {
    const document = (await reference.get()).data();
    return document.currentVersion === 1 && document;
  });
}

describeCallableGuards(importTranscriptCallable, { getRequest: createRequest });

it('resolves a deadline against the meeting date', async () => {
  const reference = await importTranscript();
  await waitForMinutes(reference);

  const tasks = await adminFirestore
    .collection(`groups/${groupId}/tasks`)
    .where('documentId', '==', reference.id)
    .get();

  expect(tasks.docs.map((task) => task.get('dueAt').toDate())).toEqual([
    new Date('2020-01-10T18:00:00+09:00'),
  ]);
});

it("keeps the user's title", async () => {
  const document = await waitForMinutes(await importTranscript({ title: 'Kick-off' }));

  expect(document.title).toBe('Kick-off');
});

it('generates a title for a blank one', async () => {
  const document = await waitForMinutes(await importTranscript({ title: ' ' }));

  expect(document.title).toMatch(/\S/);
});

it('stores the times of subtitles', async () => {
  const reference = await importTranscript({ text: WEB_VTT });

  expect((await reference.get()).data()).toMatchObject({ hasTimestamps: true, durationSec: 9 });
});

it('marks a transcript without times', async () => {
  const reference = await importTranscript();

  expect((await reference.get()).data()).toMatchObject({ hasTimestamps: false, durationSec: null });
});

it('changes nothing for a repeated request', async () => {
  const reference = await importTranscript();
  const document = await waitForMinutes(reference);

  await importTranscript({ documentId: reference.id });

  expect((await reference.get()).data()).toEqual(document);
});

it.each([
  ['text without speech', { text: 'WEBVTT\n' }],
  ['text above the byte limit', { text: '가'.repeat(700_000) }],
  ['a future meeting date', { startedAt: addDays(new Date(), 1) }],
  ['a meeting date before 1970', { startedAt: '0000-01-01T00:00:00.000Z' }],
])('rejects %s', async (_description, fields) => {
  await expect(importTranscript(fields)).rejects.toMatchObject({ code: 'invalid-input' });
});

it('enforces the rate limit', async () => {
  const user = await createTestUser();
  await exhaustRateLimit('importTranscript', user.userId);

  await expect(importTranscript({}, user)).rejects.toMatchObject({ code: 'rate-limited' });
});
