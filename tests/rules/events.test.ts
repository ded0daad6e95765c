import { addHours, subMilliseconds } from 'date-fns';

import { calendarEventSchema } from '~/api/model/event';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath } from '~/api/model/paths';

import { describeOwnedCollection } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, OTHER_GROUP_ID, setUpRulesEnvironment, USER_IDS } from './support/environment';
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

const events = new CollectionFixture(getCollectionPath(GROUP_ID, 'events'), (userId) => ({
  groupId: GROUP_ID,
  title: '정기 모임',
  startAt: CLIENT_TIME,
  endAt: addHours(CLIENT_TIME, 1),
  note: null,
  createdBy: userId,
}));

const VALID_CASES: FieldCase[] = [
  ...getMaxLengthCases('title', LIMITS.titleLength),
  ...getMaxLengthCases('note', LIMITS.eventNoteLength),
  ['an empty note', { note: '' }],
  ['endAt equal to startAt', { endAt: CLIENT_TIME }],
  ['a multi-day range', { startAt: addHours(CLIENT_TIME, 24), endAt: addHours(CLIENT_TIME, 72) }],
];

const INVALID_CASES: FieldCase[] = [
  ...getInvalidTextCases('title', LIMITS.titleLength),
  ...getInvalidTextCases('note', LIMITS.eventNoteLength),
  ['an empty title', { title: '' }],
  ['endAt before startAt', { endAt: subMilliseconds(CLIENT_TIME, 1) }],
  ['numbers as startAt and endAt', { startAt: 1, endAt: 2 }],
  ['endAt=null', { endAt: null }],
  ["another group's groupId", { groupId: OTHER_GROUP_ID }],
  ['another member as createdBy', { createdBy: USER_IDS.otherMember }],
];

describeOwnedCollection(events, { title: '임시 모임' });
testSchemaConformance(calendarEventSchema, () => events.createEntity('owner'));

describeValidation('create', (fields) => events.createEntity('owner', fields), {
  valid: VALID_CASES,
  invalid: [...INVALID_CASES, ...getInvalidKeyCases(events.buildData(USER_IDS.owner))],
});

describeValidation('update', (fields) => events.updateEntity('owner', fields), {
  valid: VALID_CASES,
  invalid: [...INVALID_CASES, ...getInvalidKeyUpdateCases(['title', 'startAt', 'endAt', 'note'])],
});
