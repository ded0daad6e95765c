import { range } from 'es-toolkit';

import { retryProcessing } from '~/functions/src/processing/retryProcessing';
import { updateSegment } from '~/functions/src/transcripts/updateSegment';

import { adminFirestore } from '../../support/admin';
import { createSpeech } from '../../support/modelOutput';
import { createTeam, enqueueRecording, type Harness, type Team } from './support';

const TWO_PAGES_OF_TEXT = range(201).map((index) => `발언 ${index}`);

let team: Team;

beforeAll(async () => {
  team = await createTeam();
});

async function enqueueSpeech(texts: string[], translateTo = 'en') {
  const harness = await enqueueRecording(team, { language: 'ko', translateTo });
  harness.transcribeAudio.mockResolvedValue(createSpeech(texts));
  return harness;
}

async function listTranslations(harness: Harness) {
  return (await harness.listSegments()).map(({ translation }) => translation);
}

describe('a transcript of two pages', () => {
  let harness: Harness;

  beforeAll(async () => {
    harness = await enqueueSpeech(TWO_PAGES_OF_TEXT);
    await harness.queue.deliverAllJobs();
  });

  it('gets a translation for every segment', async () => {
    expect(await listTranslations(harness)).toEqual(
      TWO_PAGES_OF_TEXT.map((text) => `translated ${text}`)
    );
  });

  it('gets a new transcriptRevision for each translated page', async () => {
    expect((await harness.getDocument()).transcriptRevision).toBe(3);
  });

  it('is done after the last page', async () => {
    expect((await harness.getRecording()).state).toBe('done');
  });
});

it('does not translate into the spoken language', async () => {
  const harness = await enqueueSpeech(['하나'], 'ko');

  const jobs = await harness.queue.deliverAllJobs();

  expect(jobs.map(({ stage }) => stage)).toEqual(['transcribe', 'minutes']);
});

it.each([
  ['skipped', null],
  ['blank', ' '],
  ['runaway', 'two '.repeat(1000)],
])('leaves only its own segment untranslated after a %s translation', async (_, translation) => {
  const harness = await enqueueSpeech(['하나', '둘', '셋']);
  harness.translateTexts.mockResolvedValue(['one', translation, 'three']);

  await harness.queue.deliverAllJobs();

  expect(await listTranslations(harness)).toEqual(['one', null, 'three']);
});

it.each([
  ['merges two lines', ['one two', 'three']],
  ['translates no line', [null, null, null]],
])('fails and stores nothing when the translator %s', async (_, translations) => {
  const harness = await enqueueSpeech(['하나', '둘', '셋']);
  harness.translateTexts.mockResolvedValue(translations);

  await harness.queue.deliverAllJobs();

  expect((await harness.getRecording()).error).toBe('translation-failed');
  expect(await listTranslations(harness)).toEqual([null, null, null]);
});

it('completes when the only segment of the last page has no translation', async () => {
  const harness = await enqueueSpeech(TWO_PAGES_OF_TEXT);
  harness.translateTexts
    .mockResolvedValueOnce(Array(200).fill('translated'))
    .mockResolvedValueOnce([null]);

  await harness.queue.deliverAllJobs();

  expect((await harness.getRecording()).state).toBe('done');
});

it('fails when no segment of a full later page has a translation', async () => {
  const harness = await enqueueSpeech(range(400).map((index) => `발언 ${index}`));
  harness.translateTexts
    .mockResolvedValueOnce(Array(200).fill('translated'))
    .mockResolvedValueOnce(Array(200).fill(null));

  await harness.queue.deliverAllJobs();

  expect((await harness.getRecording()).error).toBe('translation-failed');
});

it('keeps and translates a correction that is made during the request', async () => {
  const harness = await enqueueSpeech(['하나', '둘']);
  harness.translateTexts.mockImplementationOnce(async () => {
    const document = await harness.getDocument();
    await adminFirestore.runTransaction((transaction) =>
      updateSegment(document, 1, { text: '열둘' }, transaction)
    );
    return ['one', 'two'];
  });

  await harness.queue.deliverAllJobs();

  expect(await harness.listSegments()).toMatchObject([
    { text: '하나', translation: 'one' },
    { text: '열둘', translation: 'translated 열둘' },
  ]);
});

it('translates only the remaining page on a retry', async () => {
  const harness = await enqueueSpeech(TWO_PAGES_OF_TEXT);
  harness.translateTexts
    .mockResolvedValueOnce(Array(200).fill('first attempt'))
    .mockRejectedValueOnce(new Error('status 503'));
  await harness.queue.deliverAllJobs();

  await retryProcessing(harness.mediaKey, team.member.userId, harness.queue);
  await harness.queue.deliverAllJobs();

  expect(await listTranslations(harness)).toEqual([
    ...Array(200).fill('first attempt'),
    'translated 발언 200',
  ]);
});
