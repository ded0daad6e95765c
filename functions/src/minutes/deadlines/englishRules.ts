import type { Day } from 'date-fns';

import { type DurationUnit, LAST_IN_MONTH, type SpokenDuration } from './deadlineParts';
import { convertNumberWords } from './englishNumerals';
import { createRule, type RuleDefinition } from './phraseRule';

const WEEKDAY_PATTERNS = [
  'sun(?:day)?',
  'mon(?:day)?',
  'tue(?:sday|s)?',
  'wed(?:nesday)?',
  'thu(?:rsday|rs?)?',
  'fri(?:day)?',
  'sat(?:urday)?',
];

const MONTH_PATTERNS = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:tember|t)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];

const DURATION_UNITS: Record<string, DurationUnit> = {
  year: 'years',
  month: 'months',
  week: 'weeks',
  day: 'days',
  'business day': 'businessDays',
  'working day': 'businessDays',
  hour: 'hours',
  hr: 'hours',
  minute: 'minutes',
  min: 'minutes',
};

const WEEKDAY = `(?:${WEEKDAY_PATTERNS.join('|')})`;
const WEEK_ORDINAL = '([1-5](?:st|nd|rd|th)|last)';
const THIS = '(?:this|the|current)';
const UNIT = `(?:${Object.keys(DURATION_UNITS).join('|')})`;
const DURATION_TERM = `(?:\\d{1,3}|an?) ${UNIT}s?`;
const DURATION = `${DURATION_TERM}(?: (?:and )?${DURATION_TERM})?`;
const HOUR = '(1[0-2]|[1-9])';
const TIME_PREPOSITION = '\\b(?:at|by|before|until|till|around|than)';

function parseWeekday(name: string): Day {
  return WEEKDAY_PATTERNS.findIndex((pattern) => pattern.startsWith(name.slice(0, 3))) as Day;
}

function parseWeekOrdinal(ordinal: string): number {
  return ordinal === 'last' ? LAST_IN_MONTH : parseInt(ordinal, 10);
}

function parseDuration(text: string): SpokenDuration {
  const duration: SpokenDuration = {};
  for (const [word, unit] of Object.entries(DURATION_UNITS)) {
    const count = new RegExp(`(\\d+|an?) ${word}`).exec(text)?.[1];
    if (count) {
      duration[unit] = count.startsWith('a') ? 1 : Number(count);
    }
  }
  return duration;
}

function defineClockRule(pattern: string, minute: number): RuleDefinition {
  return [pattern, (hour) => ({ clockTime: { hour: Number(hour), minute, is24Hour: false } })];
}

const DAY_RULES: RuleDefinition[] = [
  ['(?:later )?today|(?:later )?this(?= morning| afternoon| evening)', { dayOffset: 0 }],
  ['tonight', { dayOffset: 0, dayPeriod: 'night' }],
  ['tomorrow|tmrw?', { dayOffset: 1 }],
  ['day after (?:tomorrow|tmrw?)', { dayOffset: 2 }],
  ['(\\d{1,2})(?:st|nd|rd|th)(?: day(?= of))?', (day) => ({ day: Number(day) })],
  ['(?<=the )(\\d{1,2})', (day) => ({ day: Number(day) })],
  ['(\\d{1,2}) of', (day) => ({ day: Number(day) })],
];

const WEEK_RULES: RuleDefinition[] = [
  [`(${WEEKDAY})`, (name) => ({ weekday: parseWeekday(name) })],
  [`this(?= ${WEEKDAY}| weekend)`, { includesMeetingDay: true }],
  [`${THIS} (?:work ?)?week|(?<=end of )week|eow`, { weekOffset: 0 }],
  [`(?:the )?next week|next(?= ${WEEKDAY}| weekend)`, { weekOffset: 1 }],
  ['(?:the )?week after next', { weekOffset: 2 }],
  ['weekend', { weekday: 0, includesMeetingDay: true }],
  ['(?:by the|before the|before this) weekend', { weekday: 5, includesMeetingDay: true }],
  [`${WEEK_ORDINAL} week (?:of|in)`, (ordinal) => ({ weekOrdinal: parseWeekOrdinal(ordinal) })],
  [
    `${WEEK_ORDINAL} (${WEEKDAY}) (?:of|in)`,
    (ordinal, name) => ({ weekOrdinal: parseWeekOrdinal(ordinal), weekday: parseWeekday(name) }),
  ],
];

const MONTH_AND_YEAR_RULES: RuleDefinition[] = [
  ...MONTH_PATTERNS.map((pattern, index): RuleDefinition => [pattern, { month: index + 1 }]),
  [`${THIS} month|(?<=end of )month|month end|eom`, { monthOffset: 0, isPeriodEnd: true }],
  ['next month', { monthOffset: 1 }],
  [`${THIS} quarter|(?<=end of )quarter|quarter end|eoq`, { quarterOffset: 0, isPeriodEnd: true }],
  ['next quarter', { quarterOffset: 1 }],
  ['q([1-4])', (quarter) => ({ month: Number(quarter) * 3 })],
  [`${THIS} year|(?<=end of )year|year end|eoy`, { yearOffset: 0, isPeriodEnd: true }],
  ['next year', { yearOffset: 1 }],
  ['(20\\d\\d)', (year) => ({ year: Number(year) })],
  ['end of|last day (?:of|in)', { isPeriodEnd: true }],
];

const DURATION_RULES: RuleDefinition[] = [
  [
    `(?:in|within|after|(?:in|within|over) the next) (${DURATION})(?: time)?`,
    (text) => ({ duration: parseDuration(text) }),
  ],
  [`(?:in|within|over) the next (${UNIT})`, (unit) => ({ duration: parseDuration(`1 ${unit}`) })],
  [
    `(?:in |within )?(${DURATION}) (?:from now|later|hence)`,
    (text) => ({ duration: parseDuration(text) }),
  ],
  [
    `(?:in |within )?(${DURATION}) (?:from|after)`,
    (text) => ({ duration: parseDuration(text), hasDurationOrigin: true }),
  ],
  [
    `([1-9]) (${WEEKDAY})s from now`,
    (count, name) => ({
      weekday: parseWeekday(name),
      duration: { weeks: Number(count) - 1 },
      hasDurationOrigin: true,
    }),
  ],
  ['(?:in|within) a fortnight', { duration: { weeks: 2 } }],
  ['next (?:business|working) day', { duration: { businessDays: 1 } }],
  ['within the hour', { duration: { hours: 1 } }],
  ['(?:in|within) half an hour', { duration: { minutes: 30 } }],
];

const TIME_RULES: RuleDefinition[] = [
  defineClockRule(`(?<=${TIME_PREPOSITION} )${HOUR}`, 0),
  defineClockRule(
    `${HOUR}(?: oclock|(?= tonight| at night| (?:in the|this) (?:morning|afternoon|evening)))`,
    0
  ),
  defineClockRule(`half past ${HOUR}`, 30),
  defineClockRule(`(?:a )?quarter past ${HOUR}`, 15),
  [
    'first thing(?: in the morning)?|start of (?:the )?(?:day|business)',
    { dayPeriod: 'earlyMorning' },
  ],
  ['(?<=first thing .*)morning', { dayPeriod: 'earlyMorning' }],
  ['morning', { dayPeriod: 'morning' }],
  ['(?:12 )?noon|midday|lunch(?: ?time)?', { dayPeriod: 'noon' }],
  ['afternoon', { dayPeriod: 'afternoon' }],
  ['evening', { dayPeriod: 'evening' }],
  ['night|midnight', { dayPeriod: 'night' }],
  [
    'eod|eob|cob|(?:end|close) of (?:the )?(?:(?:business |work ?|working )?day|business|play)',
    { dayPeriod: 'endOfDay' },
  ],
];

/** Prepositions and adverbs that leave the date unchanged. */
const FILLER_RULES: RuleDefinition[] = [
  // "Before next week" ends before the week that it names.
  ['before(?! (?:the )?(?:\\w+ )?(?:week|month|quarter|year)\\b(?! end))', {}],
  ['by|until|till|on or before|on|at|in|within|over|during|for|of|the', {}],
  ['due|deadline(?: is)?|not? later than|(?:very )?latest|(?:this )?(?:up)?coming', {}],
  ['some ?time|around|about|sharp|ideally|hopefully|preferably|actually|please', {}],
];

export const ENGLISH_RULES = [
  ...DAY_RULES,
  ...WEEK_RULES,
  ...MONTH_AND_YEAR_RULES,
  ...DURATION_RULES,
  ...TIME_RULES,
  ...FILLER_RULES,
]
  .map(([pattern, meaning]) => createRule([`(?:${pattern})\\b`, meaning]))
  .concat(createRule(['[ ().]', {}]));

const SPOKEN_MINUTES_SEPARATOR = new RegExp(`(?<=${TIME_PREPOSITION} \\d{1,2}) (?=[0-5]\\d\\b)`);

/** Writes numbers in digits ("at two thirty" is "at 2:30") and spaces "end-of-day". */
export function normalizeEnglishPhrase(phrase: string): string {
  return convertNumberWords(phrase)
    .replace(SPOKEN_MINUTES_SEPARATOR, ':')
    .replace(/(?<=[a-z])-(?=[a-z])/g, ' ');
}
