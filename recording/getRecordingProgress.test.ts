import { getRecordingProgress, getStepStatus } from './getRecordingProgress';

const BASE_FIELDS = { language: 'ko', translateTo: null, error: null, stage: null };

function getProgress({ local, server, isOnline = true, activity }) {
  return getRecordingProgress({
    localRecording: local && { ...BASE_FIELDS, ...local },
    serverRecording: server && { ...BASE_FIELDS, ...server },
    activity,
    isOnline,
  });
}

it('waits for the network while offline', () => {
  const progress = getProgress({ local: { state: 'recorded' }, isOnline: false });

  expect(progress.upload).toEqual({ kind: 'offline' });
});

it('includes the sent fraction of the upload', () => {
  const activity = { kind: 'sending', fraction: 0.75 };

  expect(getProgress({ local: { state: 'recorded' }, activity }).fraction).toBe(0.25);
});

it("tells another member that the audio is on the owner's phone", () => {
  expect(getProgress({ server: { state: 'uploading' } }).upload).toEqual({ kind: 'remote' });
});

it('does not return to the upload while the snapshot lags behind the phone', () => {
  const progress = getProgress({ local: { state: 'uploaded' }, server: { state: 'uploading' } });

  expect(progress.step).toBe('transcribe');
});

it('returns to the upload when the server reports audio-missing', () => {
  const server = { state: 'failed', error: 'audio-missing', stage: 'transcribe' };

  expect(getProgress({ local: { state: 'uploaded' }, server }).upload).toEqual({ kind: 'idle' });
});

it('marks the steps around a failed stage', () => {
  const server = { state: 'failed', stage: 'minutes', error: 'minutes-failed', translateTo: 'en' };
  const progress = getProgress({ server });

  expect(progress.steps.map((step) => getStepStatus(progress, step))).toEqual([
    'complete',
    'complete',
    'failed',
    'pending',
  ]);
});

it.each([
  ['transcription-failed', 'processing'],
  ['audio-unreadable', undefined],
  ['upload-refused', undefined],
])('gives another member, for %s, retryTarget=%s', (error, expectedTarget) => {
  const server = { state: 'failed', stage: 'transcribe', error };

  expect(getProgress({ server }).retryTarget).toBe(expectedTarget);
});
