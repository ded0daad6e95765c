import { assertFails } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocsFromServer, query, where } from 'firebase/firestore';

import { getCollectionPath, getGroupPath, getUserPath } from '~/api/model/paths';

import { describeReads, describeServerOnlyWrites } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { getDocumentPath } from './support/documentData';
import {
  getClientFirestore,
  GROUP_ID,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { getEntity, setEntity } from './support/requests';

setUpRulesEnvironment();

describe.each([
  ['passages', getCollectionPath(GROUP_ID, 'passages')],
  ['tombstones', getCollectionPath(GROUP_ID, 'tombstones')],
  ['devices', 'devices'],
  ['inviteCodes', 'inviteCodes'],
  ['signInCodes', 'signInCodes'],
  ['rateLimits', 'rateLimits'],
  ['processingJobs', 'processingJobs'],
  ['cleanupJobs', 'cleanupJobs'],
  ['deletionJobs', 'deletionJobs'],
  ['formerMembers', 'formerMembers'],
  ['scheduledNotifications', 'scheduledNotifications'],
  ['pushReceipts', 'pushReceipts'],
])('%s', (_name, collectionPath) => {
  const fixture = new CollectionFixture(collectionPath, (userId) => ({
    groupId: GROUP_ID,
    userId,
  }));

  describeReads(fixture, []);
  describeServerOnlyWrites(fixture, { userId: USER_IDS.admin });
});

describe.each([
  ['at the root', 'unknown/entity-1'],
  ['under the user', `${getUserPath(USER_IDS.admin)}/unknown/entity-1`],
  ['under the group', `${getGroupPath(GROUP_ID)}/unknown/entity-1`],
  ['under a document', `${getDocumentPath('document-1')}/unknown/entity-1`],
])('an unknown collection %s', (_description, path) => {
  it('denies a get by an admin', () => assertFails(getEntity('admin', path)));

  it('denies a create by an admin', () =>
    assertFails(setEntity('admin', path, { ownerId: USER_IDS.admin })));
});

it.each([
  ['documents', 'ownerId'],
  ['recordings', 'ownerId'],
  ['tasks', 'ownerId'],
  ['messages', 'senderId'],
  ['votes', 'userId'],
])("denies a collection-group query on %s by the user's own %s", async (collectionName, key) => {
  const entities = collectionGroup(getClientFirestore('owner'), collectionName);

  await assertFails(getDocsFromServer(query(entities, where(key, '==', USER_IDS.owner))));
});
