import { LIMITS } from '~/api/model/limits';
import { getUploadKey } from '~/functions/src/recordings/audioObjects';

import { adminFirestore } from '../../support/admin';
import { createSpeech } from '../../support/modelOutput';
import { createSilentAdts, createSilentMp3, createSilentWav } from '../../support/silentAudio';
import {
  AUDIO_DURATION_SEC,
  createTeam,
  enqueueRecording,
  type Harness,
  storage,
  type Team,
} from './support';

let team: Team;

beforeAll(async () => {
  team = await createTeam();
  const group = adminFirestore.doc(`groups/${team.groupId}`);
  await group.update({ customVocabulary: ['오늘반찬'] });
  await group.collection('projects').add({ groupId: team.groupId, name: '앱 출시' });
});

describe('an ADTS upload', () => {
  let harness: Harness;

  beforeAll(async () => {
    harness = await enqueueRecording(team, { durationSec: 1 });
    harness.transcribeAudio.mockResolvedValue(createSpeech(['하나', '둘', '셋']).reverse());
    await harness.queue.deliverNextJob();
  });

  it('reaches the transcriber as M4A', () => {
    const [{ audio, audioFormat }] = harness.transcribeAudio.mock.lastCall;

    expect([audioFormat, Buffer.from(audio).toString('latin1', 4, 8)]).toEqual(['m4a', 'ftyp']);
  });

  it('is transcribed with member names, project names and the custom vocabulary', () => {
    const [{ vocabulary }] = harness.transcribeAudio.mock.lastCall;

    expect(vocabulary.toSorted()).toEqual(['김민수', '박지우', '앱 출시', '오늘반찬', '이서연']);
  });

  it('gets the duration of its audio in place of the declared one', async () => {
    expect((await harness.getRecording()).durationSec).toBe(AUDIO_DURATION_SEC);
    expect((await harness.getDocument()).durationSec).toBe(AUDIO_DURATION_SEC);
  });

  it('has its segments stored in time order', async () => {
    expect(await harness.listSegments()).toMatchObject([
      { index: 0, text: '하나' },
      { index: 1, text: '둘' },
      { index: 2, text: '셋' },
    ]);
  });

  it('has its transcript described on the document', async () => {
    expect(await harness.getDocument()).toMatchObject({
      segmentCount: 3,
      transcriptRevision: 1,
      speakers: [
        { label: 'SPK0', name: null, userId: null, talkTimeMs: 2000 },
        { label: 'SPK1', name: null, userId: null, talkTimeMs: 1000 },
      ],
    });
  });

  it('advances to the minutes stage', async () => {
    expect(await harness.getRecording()).toMatchObject({ state: 'transcribing', stage: 'minutes' });
  });

  it('is deleted from storage once it is transcribed', async () => {
    expect(await storage.getObject(getUploadKey(harness.mediaKey))).toBeNull();
  });
});

it.each([
  ['mp3', createSilentMp3],
  ['wav', createSilentWav],
])('keeps the container of %s that was declared as aac', async (extension, createAudio) => {
  const audio = createAudio(1200);
  const harness = await enqueueRecording(team, { audio, audioFormat: 'aac' });

  await harness.queue.deliverNextJob();

  const { remoteKey } = await harness.getRecording();
  expect(remoteKey.split('.').at(-1)).toBe(extension);
  expect(audio.equals(await storage.getObject(remoteKey))).toBe(true);
});

it.each([
  ['audio-unreadable', Buffer.from('not audio')],
  ['audio-too-long', createSilentAdts((LIMITS.recordingDurationSec + 61) * 1000)],
])('fails with %s before any transcription', async (error, audio) => {
  const harness = await enqueueRecording(team, { audio });

  await harness.queue.deliverAllJobs();

  expect(await harness.getRecording()).toMatchObject({ state: 'failed', error });
  expect(harness.transcribeAudio).not.toHaveBeenCalled();
});

describe('silence that comes back as the member list', () => {
  let harness: Harness;

  beforeAll(async () => {
    harness = await enqueueRecording(team, { translateTo: 'en' });
    harness.transcribeAudio.mockResolvedValue(createSpeech(['김민수, 박지우, 이서연']));
    await harness.queue.deliverAllJobs();
  });

  it('is done with no speech found', async () => {
    expect((await harness.getRecording()).state).toBe('done');
    expect(await harness.getDocument()).toMatchObject({
      segmentCount: 0,
      speakers: [],
      keywords: [],
    });
  });

  it('creates no tasks', async () => {
    expect(await harness.listTasks()).toEqual([]);
  });

  it('calls no language model', () => {
    expect(harness.generateMinutes).not.toHaveBeenCalled();
    expect(harness.translateTexts).not.toHaveBeenCalled();
  });

  it('keeps the audio', async () => {
    expect(await storage.getObject((await harness.getRecording()).remoteKey)).not.toBeNull();
  });

  it('has a titled version 1 that members can edit', async () => {
    expect(await harness.getDocument()).toMatchObject({
      currentVersion: 1,
      title: '제목 없는 녹음',
    });
  });
});
