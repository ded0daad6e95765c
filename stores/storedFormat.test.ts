import { waitFor } from '@testing-library/react-native';

import { documentDraftSchema } from '~/api/model/version';
import { getDocumentsQuery } from '~/api/service/documents';
import { getDocumentDraftKey } from '~/api/service/drafts';
import fixture from '~/tests/fixtures/storageVersion1.json';
import { createTestServices } from '~/tests/unit/createTestServices';

import { startRuntime } from './startRuntime';

// The fixture is the raw storage of a format version 1 phone. Never regenerate it: add a migration.
describe('storage of format version 1', () => {
  let runtime;
  let session;

  beforeEach(async () => {
    const services = createTestServices({ isOnline: false });
    await services.keyValueStore.multiSet(Object.entries(fixture.asyncStorage));
    for (const [name, secret] of Object.entries(fixture.keychain)) {
      await services.keychain.setSecret(name, secret);
    }
    for (const [path, bytes] of Object.entries(fixture.files)) {
      services.fileStore.files.set(path, Uint8Array.from(bytes));
    }
    runtime = await startRuntime(services);
    session = runtime.sessionStore.getState().session;
  });

  afterEach(() => session.closeSession());

  it('opens the signed-in account', () => {
    expect(session).toMatchObject({ userId: 'jiwoo', email: 'jiwoo@example.com' });
  });

  it('opens the preferences', () => {
    expect(runtime.preferencesStore.getState().preferences).toMatchObject({
      theme: 'dark',
      textScale: 1.2,
      language: 'ko',
      isAppLockEnabled: true,
    });
  });

  it('opens a queued write of each of its 23 mutations', () => {
    const names = session.outbox.store.getState().entries.map(({ mutation }) => mutation.name);

    expect(new Set(names).size).toBe(23);
  });

  it("keeps a queued write's text and date", () => {
    const { entries } = session.outbox.store.getState();

    expect(entries.find(({ mutation }) => mutation.name === 'createTask').payload).toMatchObject({
      title: '예산 보고서 보내기',
      dueAt: new Date('2027-01-07T01:00:00Z'),
    });
  });

  it('opens cached documents', async () => {
    const documents = await session.queryCache.readStoredEntities(getDocumentsQuery('team'));

    expect(documents).toMatchObject([{ title: '출시 계획', body: '## 요약\n\n3월에 출시해요.' }]);
  });

  it('opens a draft', async () => {
    const key = getDocumentDraftKey({ groupId: 'team', documentId: 'plan' });

    expect(await session.storage.readValue(key, documentDraftSchema)).toMatchObject({
      body: '4월로 미뤄요.',
    });
  });

  it('opens an unsent recording', async () => {
    await waitFor(() =>
      expect(Object.values(session.recording.localRecordingStore.getState())).toMatchObject([
        { title: '주간 회의', state: 'recorded', durationSec: 60 },
      ])
    );
  });
});
