import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { getCollectionPath } from '~/api/model/paths';
import {
  recordingErrorSchema,
  type RecordingState,
  recordingStateSchema,
} from '~/api/model/recording';

import { CollectionFixture } from './support/CollectionFixture';
import { buildRecording } from './support/documentData';
import { GROUP_ID, setUpRulesEnvironment } from './support/environment';
import { updateEntity } from './support/requests';

setUpRulesEnvironment();

const recordings = new CollectionFixture(getCollectionPath(GROUP_ID, 'recordings'), buildRecording);

/** Returns `state` with the `error` that a client sends with it. */
function buildStateFields(state: RecordingState) {
  return { state, error: state === 'failed' ? 'upload-refused' : null };
}

const ALLOWED_TRANSITIONS: Record<RecordingState, RecordingState[]> = {
  recorded: ['uploading', 'failed'],
  uploading: ['uploading', 'uploaded', 'failed'],
  uploaded: [],
  transcribing: [],
  done: [],
  failed: ['uploading'],
};

describe.each(recordingStateSchema.options)('the transition from %s', (storedState) => {
  async function changeState(state: RecordingState) {
    const path = await recordings.seedEntity(buildStateFields(storedState));
    await updateEntity('owner', path, buildStateFields(state));
  }

  for (const state of recordingStateSchema.options) {
    if (ALLOWED_TRANSITIONS[storedState].includes(state)) {
      it(`to ${state} is allowed`, () => assertSucceeds(changeState(state)));
    } else {
      it(`to ${state} is denied`, () => assertFails(changeState(state)));
    }
  }
});

it('rejects an error with state=uploaded', async () => {
  const path = await recordings.seedEntity({ state: 'uploading' });

  await assertFails(updateEntity('owner', path, { state: 'uploaded', error: 'upload-refused' }));
});

describe('an upload retry', () => {
  const uploadErrors = ['upload-refused', 'audio-missing'] as const;

  it.each(uploadErrors)('is allowed after %s', async (error) => {
    const path = await recordings.seedEntity({ state: 'failed', error });

    await assertSucceeds(updateEntity('owner', path, buildStateFields('uploading')));
  });

  it.each(recordingErrorSchema.exclude(uploadErrors).options)(
    'is denied after %s',
    async (error) => {
      const path = await recordings.seedEntity({ state: 'failed', error });

      await assertFails(updateEntity('owner', path, buildStateFields('uploading')));
    }
  );

  it('reaches uploaded while the failed stage is still stored', async () => {
    const path = await recordings.seedEntity({
      state: 'failed',
      error: 'audio-missing',
      stage: 'transcribe',
    });
    await updateEntity('owner', path, buildStateFields('uploading'));

    await assertSucceeds(updateEntity('owner', path, { state: 'uploaded' }));
  });
});
