import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, type DocumentData, runTransaction } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getDocumentSubcollectionPath } from '~/api/model/paths';
import { documentVersionSchema } from '~/api/model/version';

import { describeAccess, describeReads } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import {
  buildRecordedDocument,
  buildRecording,
  buildVersion,
  createRecordedDocument,
  createTypedDocument,
  getDocumentPath,
  getRecordingPath,
  getVersionPath,
  seedTombstone,
} from './support/documentData';
import {
  deleteEntityAsServer,
  getClientFirestore,
  GROUP_ID,
  MEMBER_ROLES,
  type Role,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { commitBatch, deleteEntity, getEntity, setEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  getInvalidKeyCases,
  getInvalidTextCases,
  getMaxLengthCases,
  getValueCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const versions = new CollectionFixture(
  getDocumentSubcollectionPath(GROUP_ID, 'document-1', 'versions'),
  (userId) => buildVersion(userId, 'document-1', 1)
);

function saveVersion(role: Role, documentId: string, version: number, overrides?: DocumentData) {
  const data = { ...buildVersion(USER_IDS[role], documentId, version), ...overrides };
  return setEntity(role, getVersionPath(documentId, version), data);
}

/** Saves version 2 of a new document of `owner`. */
async function saveSecondVersion(role: Role, overrides?: DocumentData) {
  return saveVersion(role, await createTypedDocument('owner'), 2, overrides);
}

describeReads(versions, MEMBER_ROLES);
describeAccess('get of a missing version', MEMBER_ROLES, (role) =>
  getEntity(role, versions.generatePath())
);
describeAccess('create', MEMBER_ROLES, (role) => saveSecondVersion(role));

describeAccess('overwrite', [], async (role) => {
  const documentId = await createTypedDocument('owner');
  await seedEntity(getVersionPath(documentId, 2), buildVersion(USER_IDS.owner, documentId, 2));
  await saveVersion(role, documentId, 2);
});

describeAccess('delete', [], async (role) => deleteEntity(role, await versions.seedEntity()));
testSchemaConformance(documentVersionSchema, () => saveSecondVersion('owner'));

describeValidation('create', (fields) => saveSecondVersion('otherMember', fields), {
  valid: [
    ...getMaxLengthCases('title', LIMITS.titleLength),
    ...getMaxLengthCases('body', LIMITS.documentBodyLength),
    ['an empty body', { body: '' }],
    ['restoredFromVersion=1', { restoredFromVersion: 1 }],
  ],
  invalid: [
    ...getInvalidKeyCases(versions.buildData(USER_IDS.owner)),
    ...getInvalidTextCases('title', LIMITS.titleLength),
    ...getInvalidTextCases('body', LIMITS.documentBodyLength),
    ...getValueCases('version', [1, 3, '2']),
    ...getValueCases('restoredFromVersion', [0, 1.5, 2, '1']),
    ...getValueCases('mutationId', ['', 1, null]),
    ['an empty title', { title: '' }],
    ["another document's documentId", { documentId: 'document-1' }],
    ['another member as authorId', { authorId: USER_IDS.owner }],
    ['the server-only authorId=null', { authorId: null }],
    ['a client time as createdAt', { createdAt: CLIENT_TIME }],
  ],
});

describe('a typed document at version 1', () => {
  let documentId: string;
  beforeEach(async () => {
    documentId = await createTypedDocument('owner');
  });

  it('accepts a transaction that reads version 2 and then creates it', async () => {
    const firestore = getClientFirestore('otherMember');
    const reference = doc(firestore, getVersionPath(documentId, 2));

    await assertSucceeds(
      runTransaction(firestore, async (transaction) => {
        await transaction.get(reference);
        transaction.set(reference, buildVersion(USER_IDS.otherMember, documentId, 2));
      })
    );
  });

  it('accepts version 3 before the server has copied version 2 to the document', async () => {
    await saveVersion('owner', documentId, 2);

    await assertSucceeds(saveVersion('owner', documentId, 3));
  });

  it('rejects version 3 without version 2', () => assertFails(saveVersion('owner', documentId, 3)));

  it('rejects version 2 under another id', () =>
    assertFails(saveVersion('owner', documentId, 7, { version: 2 })));

  it('rejects version 2 after a tombstone', async () => {
    await seedTombstone(documentId);

    await assertFails(saveVersion('owner', documentId, 2));
  });

  it('rejects version 2 when the document is missing and version 1 still exists', async () => {
    await deleteEntityAsServer(getDocumentPath(documentId));

    await assertFails(saveVersion('owner', documentId, 2));
  });
});

describe('a recorded document', () => {
  it.each([0, 1, 2])('rejects version %i before the minutes exist', async (version) => {
    const documentId = await createRecordedDocument('owner');

    await assertFails(saveVersion('owner', documentId, version));
  });

  it('rejects version 1 in the batch that creates the recording', async () => {
    const id = randomUUID();

    await assertFails(
      commitBatch('owner', {
        [getRecordingPath(id)]: buildRecording(USER_IDS.owner),
        [getDocumentPath(id)]: buildRecordedDocument(USER_IDS.owner, id),
        [getVersionPath(id, 1)]: buildVersion(USER_IDS.owner, id, 1),
      })
    );
  });

  it('accepts version 2 after the server has written version 1', async () => {
    const documentId = await createRecordedDocument('owner');
    await seedEntity(getVersionPath(documentId, 1), buildVersion(USER_IDS.owner, documentId, 1));

    await assertSucceeds(saveVersion('otherMember', documentId, 2));
  });
});

it('rejects version 1 without a document', () =>
  assertFails(saveVersion('owner', randomUUID(), 1)));
