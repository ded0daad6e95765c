import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';

import {
  contentLanguageSchema,
  interfaceLanguageSchema,
  spokenLanguageSchema,
} from '~/api/model/language';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';
import {
  audioFormatSchema,
  recordingErrorSchema,
  recordingSchema,
  recordingStateSchema,
} from '~/api/model/recording';
import { templateSchema } from '~/api/model/template';

import { describeAccess, describeOwnerUpdates, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  buildRecordedDocument,
  buildRecording,
  buildTypedDocument,
  buildVersion,
  createRecordedDocument,
  createTypedDocument,
  getDocumentPath,
  getRecordingPath,
  getVersionPath,
  seedTombstone,
} from './support/documentData';
import {
  GROUP_ID,
  MEMBER_ROLES,
  OTHER_GROUP_ID,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { commitBatch, deleteEntity, getEntity, setEntity } from './support/requests';
import {
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidKeyUpdateCases,
  getInvalidTextCases,
  getMaxLengthCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const recordings = new CollectionFixture(getCollectionPath(GROUP_ID, 'recordings'), buildRecording);

const MAX_DURATION_SEC = LIMITS.recordingDurationSec + 60;

const SERVER_ONLY_CASES: FieldCase[] = [
  ['the server-only remoteKey', { remoteKey: 'audio/recording-1.m4a' }],
  ['the server-only stage', { stage: 'minutes' }],
];

describeReads(recordings, MEMBER_ROLES);
describeAccess('get of a missing recording', MEMBER_ROLES, (role) =>
  getEntity(role, recordings.generatePath())
);
describeAccess('create', MEMBER_ROLES, (role) => createRecordedDocument(role));
describeOwnerUpdates(recordings, { state: 'uploading' });
describeAccess('delete', [], async (role) => deleteEntity(role, await recordings.seedEntity()));
testSchemaConformance(recordingSchema, async () =>
  getRecordingPath(await createRecordedDocument('owner'))
);

describeValidation('create', (recording) => createRecordedDocument('owner', { recording }), {
  valid: [
    ...getValueCases('template', templateSchema.options),
    ...getValueCases('language', spokenLanguageSchema.options),
    ...getValueCases('translateTo', contentLanguageSchema.options),
    ...getValueCases('interfaceLanguage', interfaceLanguageSchema.options),
    ...getValueCases('audioFormat', audioFormatSchema.options),
    ...getValueCases('state', ['recorded', 'uploading']),
    ...getValueCases('durationSec', [0, MAX_DURATION_SEC]),
    ...getValueCases('timeZone', ['UTC', 'America/Argentina/ComodRivadavia']),
    ...getValueCases('bookmarks', [[0], [1_500, 42_000]]),
    ...getMaxLengthCases('title', LIMITS.titleLength),
    [
      `${LIMITS.bookmarkCount} bookmarks`,
      { bookmarks: Array(LIMITS.bookmarkCount).fill(MAX_DURATION_SEC * 1000) },
    ],
    ['the id of a deleted project', { projectId: 'deleted-project' }],
  ],
  invalid: [
    ...SERVER_ONLY_CASES,
    ...getInvalidKeyCases(buildRecording(USER_IDS.owner)),
    ...getValueCases('template', ['diary']),
    ...getValueCases('projectId', [1, 'a/b']),
    ...getValueCases('language', ['fr', null]),
    ...getValueCases('translateTo', ['auto']),
    ...getValueCases('interfaceLanguage', ['ja']),
    ...getValueCases('audioFormat', ['ogg', null]),
    ...getValueCases('state', recordingStateSchema.exclude(['recorded', 'uploading']).options),
    ...getValueCases('error', ['upload-refused']),
    ...getValueCases('durationSec', [-1, 1.5, MAX_DURATION_SEC + 1]),
    ...getValueCases('bookmarks', ['1', [-1], [1.5], [1, '2'], ['1,2'], [null], [{}]]),
    ...getInvalidTextCases('title', LIMITS.titleLength),
    ...getInvalidTextCases('timeZone', 64),
    ['an empty title', { title: '' }],
    ['an empty timeZone', { timeZone: '' }],
    [
      `${LIMITS.bookmarkCount + 1} bookmarks`,
      { bookmarks: Array(LIMITS.bookmarkCount + 1).fill(0) },
    ],
    ["another group's groupId", { groupId: OTHER_GROUP_ID }],
    ['another member as ownerId', { ownerId: USER_IDS.otherMember }],
  ],
});

describe('the create batch', () => {
  const recording = buildRecording(USER_IDS.owner);

  it("is denied in another member's name", async () => {
    const fields = { ownerId: USER_IDS.owner };

    await assertFails(createRecordedDocument('admin', { recording: fields, document: fields }));
  });

  it('is denied with a string as both startedAt and createdAt', async () => {
    const date = '2027-01-13';

    await assertFails(
      createRecordedDocument('owner', {
        recording: { startedAt: date },
        document: { createdAt: date },
      })
    );
  });

  it('is denied with a malformed id', () =>
    assertFails(createRecordedDocument('owner', { id: 'malformed.id' })));

  it('is denied after a tombstone', async () => {
    const id = randomUUID();
    await seedTombstone(id);

    await assertFails(createRecordedDocument('owner', { id }));
  });

  it('is denied without a document', () => assertFails(recordings.createEntity('owner')));

  it('is denied with a typed document', async () => {
    const id = randomUUID();

    await assertFails(
      commitBatch('owner', {
        [getRecordingPath(id)]: recording,
        [getDocumentPath(id)]: buildTypedDocument(USER_IDS.owner),
        [getVersionPath(id, 1)]: buildVersion(USER_IDS.owner, id, 1),
      })
    );
  });

  it("is denied with the id of another member's typed document", async () => {
    const id = await createTypedDocument('otherMember');

    await assertFails(setEntity('owner', getRecordingPath(id), recording));
  });

  it("is denied with the id of another member's document whose recording is missing", async () => {
    const id = randomUUID();
    await seedEntity(getDocumentPath(id), buildRecordedDocument(USER_IDS.otherMember, id));

    await assertFails(setEntity('owner', getRecordingPath(id), recording));
  });
});

describeValidation(
  'update',
  (fields) => recordings.updateEntity('owner', { state: 'uploading', ...fields }),
  {
    valid: [['an unchanged error', { error: null }]],
    invalid: [
      ...SERVER_ONLY_CASES,
      ...getInvalidKeyUpdateCases(['state', 'error']),
      ['a changed ownerId', { ownerId: USER_IDS.otherMember }],
      ['a changed template', { template: 'lecture' }],
      ['a changed audioFormat', { audioFormat: 'wav' }],
      ['an error with state=uploading', { error: 'upload-refused' }],
      ['state=failed without an error', { state: 'failed' }],
      ...recordingErrorSchema
        .exclude(['upload-refused'])
        .options.map((error): FieldCase => [
          `the server-only error=${error}`,
          { state: 'failed', error },
        ]),
    ],
  }
);
