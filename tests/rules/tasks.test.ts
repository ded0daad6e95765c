import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';
import { taskSchema } from '~/api/model/task';

import { describeOwnedCollection } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, OTHER_GROUP_ID, setUpRulesEnvironment, USER_IDS } from './support/environment';
import { updateEntity } from './support/requests';
import {
  CLIENT_TIME,
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidKeyUpdateCases,
  getInvalidTextCases,
  getMaxLengthCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const tasks = new CollectionFixture(getCollectionPath(GROUP_ID, 'tasks'), (userId) => ({
  groupId: GROUP_ID,
  title: '보고서 보내기',
  dueAt: null,
  remindAt: null,
  done: false,
  ownerId: userId,
  createdBy: userId,
  createdAt: serverTimestamp(),
}));

const SERVER_ONLY_FIELDS = {
  assigneeId: USER_IDS.owner,
  assignedBy: USER_IDS.owner,
  documentId: 'document-1',
  segmentIndex: 3,
  sourceStartMs: 12_000,
  assigneeSpeakerLabel: 'SPK0',
};

const VALID_CASES: FieldCase[] = [
  ...getMaxLengthCases('title', LIMITS.titleLength),
  ['a deadline', { dueAt: CLIENT_TIME }],
  ['a reminder', { remindAt: CLIENT_TIME }],
  ['done=true', { done: true }],
];

const INVALID_CASES: FieldCase[] = [
  ...getInvalidTextCases('title', LIMITS.titleLength),
  ['an empty title', { title: '' }],
  ['a string as dueAt', { dueAt: '2027-01-15' }],
  ['a number as remindAt', { remindAt: 1 }],
  ['a string as done', { done: 'true' }],
  ["another group's groupId", { groupId: OTHER_GROUP_ID }],
  ['another member as ownerId', { ownerId: USER_IDS.otherMember }],
  ['another member as createdBy', { createdBy: USER_IDS.otherMember }],
  ['a client time as createdAt', { createdAt: CLIENT_TIME }],
  ...Object.entries(SERVER_ONLY_FIELDS).map(([key, value]): FieldCase => [
    `the server-only ${key}`,
    { [key]: value },
  ]),
];

describeOwnedCollection(tasks, { done: true });
testSchemaConformance(taskSchema, () => tasks.createEntity('owner'));

describeValidation('create', (fields) => tasks.createEntity('owner', fields), {
  valid: [
    ...VALID_CASES,
    ...Object.keys(SERVER_ONLY_FIELDS).map((key): FieldCase => [`${key}=null`, { [key]: null }]),
  ],
  invalid: [...INVALID_CASES, ...getInvalidKeyCases(tasks.buildData(USER_IDS.owner))],
});

describeValidation('update', (fields) => tasks.updateEntity('owner', fields), {
  valid: VALID_CASES,
  invalid: [...INVALID_CASES, ...getInvalidKeyUpdateCases(['title', 'dueAt', 'remindAt', 'done'])],
});

describe('a task that the server assigned', () => {
  let path: string;
  beforeEach(async () => {
    path = await tasks.seedEntity({
      ...SERVER_ONLY_FIELDS,
      createdBy: USER_IDS.otherMember,
      dueAt: CLIENT_TIME,
    });
  });

  it('allows the assignee to complete it', () =>
    assertSucceeds(updateEntity('owner', path, { done: true })));

  it('allows the assignee to clear the deadline', () =>
    assertSucceeds(updateEntity('owner', path, { dueAt: null })));

  it('denies an update that clears assigneeId', () =>
    assertFails(updateEntity('owner', path, { assigneeId: null })));

  it('denies an update by its creator', () =>
    assertFails(updateEntity('otherMember', path, { done: true })));

  it('denies another member who sets ownerId to their own id', () =>
    assertFails(updateEntity('otherMember', path, { ownerId: USER_IDS.otherMember })));
});
