import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { addSeconds } from 'date-fns';
import { serverTimestamp } from 'firebase/firestore';

import { documentSchema } from '~/api/model/document';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';
import { templateSchema } from '~/api/model/template';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  buildRecordedDocument,
  buildRecording,
  buildTypedDocument,
  createRecordedDocument,
  createTypedDocument,
  getDocumentPath,
  getRecordingPath,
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
import { deleteEntity, getEntity, setEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidTextCases,
  getMaxLengthCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const documents = new CollectionFixture(
  getCollectionPath(GROUP_ID, 'documents'),
  buildTypedDocument
);

const SERVER_ONLY_CASES: FieldCase[] = [
  ['the server-only summary', { summary: '예산을 확정했다.' }],
  ['the server-only keywords', { keywords: ['예산'] }],
  ['the server-only tagIds', { tagIds: ['tag-1'] }],
  ['the server-only speakers', { speakers: [] }],
  ['the server-only referencedSources', { referencedSources: [] }],
  ['the server-only durationSec', { durationSec: 60 }],
  ['the server-only segmentCount', { segmentCount: 10 }],
  ['the server-only hasTimestamps', { hasTimestamps: true }],
  ['the server-only transcriptRevision', { transcriptRevision: 1 }],
];

describeReads(documents, MEMBER_ROLES);
describeAccess('get of a missing document', MEMBER_ROLES, (role) =>
  getEntity(role, documents.generatePath())
);
describeAccess('update', [], (role) =>
  documents.updateEntity(role, { title: '월간 회의', updatedAt: serverTimestamp() })
);
describeAccess('delete', [], async (role) => deleteEntity(role, await documents.seedEntity()));

describe('a typed document', () => {
  describeAccess('create', MEMBER_ROLES, (role) => createTypedDocument(role));
  testSchemaConformance(documentSchema, async () =>
    getDocumentPath(await createTypedDocument('owner'))
  );

  describeValidation('create', (document) => createTypedDocument('owner', { document }), {
    valid: [
      ...getValueCases('template', templateSchema.options),
      ['the id of a deleted project', { projectId: 'deleted-project' }],
    ],
    invalid: [
      ...SERVER_ONLY_CASES,
      ...getInvalidKeyCases(buildTypedDocument(USER_IDS.owner)),
      ...getValueCases('template', ['diary']),
      ...getValueCases('projectId', [1, 'a/b']),
      ...getValueCases('currentVersion', [0, 2]),
      ['a recordingId', { recordingId: 'recording-1' }],
      ['a title that differs from version 1', { title: '월간 회의' }],
      ['a body that differs from version 1', { body: '' }],
      ['a string as createdAt', { createdAt: '2027-01-13' }],
      ['a client time as updatedAt', { updatedAt: CLIENT_TIME }],
      ["another group's groupId", { groupId: OTHER_GROUP_ID }],
      ['another member as ownerId', { ownerId: USER_IDS.otherMember }],
    ],
  });

  describeValidation(
    'content',
    (content) => createTypedDocument('owner', { document: content, version: content }),
    {
      valid: [
        ...getMaxLengthCases('title', LIMITS.titleLength),
        ...getMaxLengthCases('body', LIMITS.documentBodyLength),
        ['an empty body', { body: '' }],
      ],
      invalid: [
        ...getInvalidTextCases('title', LIMITS.titleLength),
        ...getInvalidTextCases('body', LIMITS.documentBodyLength),
        ['an empty title', { title: '' }],
      ],
    }
  );

  it('is denied without version 1', () => assertFails(documents.createEntity('owner')));

  it('is denied with a malformed id', () =>
    assertFails(createTypedDocument('owner', { id: 'malformed.id' })));

  it('is denied with the id of an existing document', async () => {
    const id = await createTypedDocument('otherMember');

    await assertFails(createTypedDocument('owner', { id }));
  });

  it('is denied after a tombstone', async () => {
    const id = randomUUID();
    await seedTombstone(id);

    await assertFails(createTypedDocument('owner', { id }));
  });
});

describe('a recorded document', () => {
  function createDocumentOnly(id: string) {
    return setEntity('owner', getDocumentPath(id), buildRecordedDocument(USER_IDS.owner, id));
  }

  testSchemaConformance(documentSchema, async () =>
    getDocumentPath(await createRecordedDocument('owner'))
  );

  describeValidation('create', (document) => createRecordedDocument('owner', { document }), {
    valid: [...getMaxLengthCases('title', LIMITS.titleLength), ['an empty title', { title: '' }]],
    invalid: [
      ...SERVER_ONLY_CASES,
      ...getInvalidTextCases('title', LIMITS.titleLength),
      ...getValueCases('recordingId', [null, 'other-recording']),
      ['a body', { body: '## 요약' }],
      ['currentVersion=1', { currentVersion: 1 }],
      ['createdAt that differs from startedAt', { createdAt: addSeconds(CLIENT_TIME, 1) }],
    ],
  });

  it('is denied without a recording', () => assertFails(createDocumentOnly(randomUUID())));

  it("is denied for another member's recording", async () => {
    const id = randomUUID();
    await seedEntity(getRecordingPath(id), buildRecording(USER_IDS.otherMember));

    await assertFails(createDocumentOnly(id));
  });

  it('is denied after a tombstone while the recording still exists', async () => {
    const id = randomUUID();
    await seedEntity(getRecordingPath(id), buildRecording(USER_IDS.owner));
    await seedTombstone(id);

    await assertFails(createDocumentOnly(id));
  });
});
