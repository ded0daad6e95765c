import { assertFails } from '@firebase/rules-unit-testing';
import { addDays, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import { pollSchema } from '~/api/model/poll';

import {
  describeAccess,
  describeMemberCreates,
  describeOwnerDeletes,
  describeReads,
} from './support/accessSuites';
import {
  MEMBER_ROLES,
  OTHER_GROUP_ID,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { buildOptions, polls } from './support/polls';
import {
  CLIENT_TIME,
  describeValidation,
  type FieldCase,
  getInvalidKeyCases,
  getInvalidTextCases,
  getMaxLengthCases,
  testSchemaConformance,
} from './support/validationSuites';

setUpRulesEnvironment();

const { pollOptionCount, pollOptionLength } = LIMITS;

// The most expensive write for the rules, which evaluate at most 1,000 expressions a request.
const LONGEST_OPTIONS = range(pollOptionCount).map(
  (index) => `${index}${'😀'.repeat(pollOptionLength - 1)}`
);

describeReads(polls, MEMBER_ROLES);
describeMemberCreates(polls);
describeOwnerDeletes(polls);
testSchemaConformance(pollSchema, () => polls.createEntity('owner'));

describeAccess('update of closed', [], (role) => polls.updateEntity(role, { closed: true }));

it.each([
  ['question', '언제 만날까요?'],
  ['options', buildOptions(4)],
  ['multi', true],
  ['closesAt', addDays(new Date(), 2)],
])('denies an update of %s by the owner', (key, value) =>
  assertFails(polls.updateEntity('owner', { [key]: value }))
);

describeValidation('create', (fields) => polls.createEntity('owner', fields), {
  valid: [
    ...getMaxLengthCases('question', LIMITS.titleLength),
    ['2 options', { options: buildOptions(2) }],
    [
      'the longest question with the most and longest options',
      { question: '😀'.repeat(LIMITS.titleLength), options: LONGEST_OPTIONS },
    ],
    ['options with commas and line breaks', { options: ['월, 수', '화\n목'] }],
    ['multi=true', { multi: true }],
  ],
  invalid: [
    ...getInvalidKeyCases(polls.buildData(USER_IDS.owner)),
    ...getInvalidTextCases('question', LIMITS.titleLength),
    ['an empty question', { question: '' }],
    ['1 option', { options: buildOptions(1) }],
    [`${pollOptionCount + 1} options`, { options: buildOptions(pollOptionCount + 1) }],
    ['duplicate options', { options: ['1안', '2안', '1안'] }],
    ['an option above the length limit', { options: ['1안', 'a'.repeat(pollOptionLength + 1)] }],
    ['a number as an option', { options: ['1안', 2] }],
    ['a string as options', { options: 'abc' }],
    ...range(pollOptionCount).map((index): FieldCase => [
      `an empty option at index ${index}`,
      { options: buildOptions(pollOptionCount).with(index, '') },
    ]),
    ['a string as multi', { multi: 'true' }],
    ['closesAt in the past', { closesAt: subMinutes(new Date(), 1) }],
    ['closesAt=null', { closesAt: null }],
    ['the server-only closed=true', { closed: true }],
    ["another group's groupId", { groupId: OTHER_GROUP_ID }],
    ['a client time as createdAt', { createdAt: CLIENT_TIME }],
  ],
});
