import type { Day } from 'date-fns';

import { type DeadlineParts, LAST_IN_MONTH } from './deadlineParts';
import { KOREAN_DURATION, parseKoreanDuration } from './koreanDurations';
import { NATIVE_NUMBER, parseKoreanNumber, SINO_NUMBER } from './koreanNumerals';
import { createRule, type RuleDefinition } from './phraseRule';

const WEEKDAY_INITIALS = '일월화수목금토';
const WEEKDAY_INITIAL = `[${WEEKDAY_INITIALS}]`;
const WEEKDAY_SUFFIX = '(?:요일|욜)';
const THIS = '(?:이번|요번|금번)';
const NEXT = '(?:다음|담)';
const FROM = '(?:으?로)?부터';
const LATER = '(?:정도|쯤)?(?:뒤|후|안|이?내|지나서|있다가)';
const HOUR = `(${NATIVE_NUMBER}|(?=이?십)${SINO_NUMBER})시`;

function parseWeekday(initial: string): DeadlineParts {
  return { weekday: WEEKDAY_INITIALS.indexOf(initial) as Day };
}

function parseClockTime(hourNumeral: string, minuteNumeral: string): DeadlineParts {
  const hour = parseKoreanNumber(hourNumeral);
  const is24Hour = hourNumeral.startsWith('0');
  return { clockTime: { hour, minute: parseKoreanNumber(minuteNumeral), is24Hour } };
}

function parseBusinessDuration(text: string): DeadlineParts {
  const { days, ...otherUnits } = parseKoreanDuration(text);
  return { duration: { businessDays: days, ...otherUnits } };
}

const DAY_RULES: RuleDefinition[] = [
  ['오늘|금일', { dayOffset: 0 }],
  ['내일|낼|명일', { dayOffset: 1 }],
  ['(?:내일|낼)?모[레래]', { dayOffset: 2 }],
  ['글피', { dayOffset: 3 }],
  ['그글피', { dayOffset: 4 }],
  // Without a month, 3일 전 can mean "three days before".
  [`(${SINO_NUMBER})일(?!${WEEKDAY_SUFFIX}|전)`, (day) => ({ day: parseKoreanNumber(day) })],
  [`(?<=[월달])(${SINO_NUMBER})일(?=전)`, (day) => ({ day: parseKoreanNumber(day) })],
  ['(\\d{1,2})\\.(\\d{1,2})', (month, day) => ({ month: Number(month), day: Number(day) })],
  ['월말|말일', { day: LAST_IN_MONTH }],
];

const WEEK_RULES: RuleDefinition[] = [
  [`(${WEEKDAY_INITIAL})${WEEKDAY_SUFFIX}`, parseWeekday],
  [`\\((${WEEKDAY_INITIAL})\\)`, parseWeekday],
  [`(?<=주)(${WEEKDAY_INITIAL})(?=까지|$)`, parseWeekday],
  [`${THIS}(?=${WEEKDAY_INITIAL}${WEEKDAY_SUFFIX})`, { includesMeetingDay: true }],
  [`${NEXT}(?=${WEEKDAY_INITIAL}${WEEKDAY_SUFFIX})`, { weekOffset: 1 }],
  [`${THIS}주|금주|^주중`, { weekOffset: 0 }],
  [`${NEXT}주|차주|내주`, { weekOffset: 1 }],
  [`다${NEXT}주|차차주`, { weekOffset: 2 }],
  ['주말|(?<=주)말', { weekday: 0, includesMeetingDay: true }],
  ['(?:주말|(?<=주)말)이?전', { weekday: 5, includesMeetingDay: true }],
  [
    `(${NATIVE_NUMBER})(?:번?째주?|주차)`,
    (ordinal) => ({ weekOrdinal: parseKoreanNumber(ordinal) }),
  ],
  [`첫(?:주|(?=${WEEKDAY_INITIAL}${WEEKDAY_SUFFIX}))`, { weekOrdinal: 1 }],
  [`마지막(?:주|(?=${WEEKDAY_INITIAL}${WEEKDAY_SUFFIX}))`, { weekOrdinal: LAST_IN_MONTH }],
];

const MONTH_AND_YEAR_RULES: RuleDefinition[] = [
  [`(${SINO_NUMBER})월(?!${WEEKDAY_SUFFIX})달?`, (month) => ({ month: parseKoreanNumber(month) })],
  ['유월달?', { month: 6 }],
  ['시월달?', { month: 10 }],
  [`${THIS}달|이달|금월|당월`, { monthOffset: 0 }],
  [`${NEXT}달|내달|익월|차월`, { monthOffset: 1 }],
  [`다${NEXT}달`, { monthOffset: 2 }],
  [`${THIS}?분기`, { quarterOffset: 0 }],
  [`${NEXT}분기`, { quarterOffset: 1 }],
  ['([1-4일이삼사])분기', (quarter) => ({ month: parseKoreanNumber(quarter) * 3 })],
  ['상반기', { month: 6 }],
  ['하반기', { month: 12 }],
  ['연말|연내', { month: 12, isPeriodEnd: true }],
  ['올해?|금년', { yearOffset: 0 }],
  ['내년', { yearOffset: 1 }],
  ['(?:20)?(\\d\\d)년', (year) => ({ year: 2000 + Number(year) })],
  ['(20\\d\\d)(?=\\.|$)', (year) => ({ year: Number(year) })],
  [`이천(${SINO_NUMBER})년`, (year) => ({ year: 2000 + parseKoreanNumber(year) })],
  [
    '말|마지막날|안(?=에|엔|으로|까지|$)|이?내|중|(?<=[월달기해년])(?:까지|까진)',
    { isPeriodEnd: true },
  ],
];

const DURATION_RULES: RuleDefinition[] = [
  // After a month, 10일 안에 names a day of that month.
  [
    `(?<![월달])(?:지금${FROM}|앞으로)?(${KOREAN_DURATION})${LATER}`,
    (text) => ({ duration: parseKoreanDuration(text) }),
  ],
  [
    `${FROM}(${KOREAN_DURATION})${LATER}`,
    (text) => ({ duration: parseKoreanDuration(text), hasDurationOrigin: true }),
  ],
  [`(?:영업일|근무일|평일)(?:기준)?(?:으?로)?(${KOREAN_DURATION})${LATER}`, parseBusinessDuration],
  [
    `(${NATIVE_NUMBER})시간반${LATER}`,
    (hours) => ({ duration: { hours: parseKoreanNumber(hours), minutes: 30 } }),
  ],
  [`${NEXT}(?:영업|근무)일`, { duration: { businessDays: 1 } }],
];

const TIME_RULES: RuleDefinition[] = [
  // 3시 10분 전 can mean 2:50 or "before 3:10".
  [`${HOUR}(?:(${SINO_NUMBER})분(?!전))?`, parseClockTime],
  [`${HOUR}(?:반|30분|삼십분)`, (hour) => parseClockTime(hour, '30')],
  ['새벽', { dayPeriod: 'dawn' }],
  ['아침(?:일찍)?|출근(?:시간|하기)?', { dayPeriod: 'earlyMorning' }],
  ['오전', { dayPeriod: 'morning' }],
  ['정오|점심(?:시간|먹기)?', { dayPeriod: 'noon' }],
  ['오후|낮', { dayPeriod: 'afternoon' }],
  ['저녁', { dayPeriod: 'evening' }],
  ['밤|자정', { dayPeriod: 'night' }],
  ['퇴근(?:시간|하기)?|(?:업무|근무|일과)시간|eod|cob', { dayPeriod: 'endOfDay' }],
];

/** Adverbs, particles and endings that leave the date unchanged. */
const FILLER_RULES: RuleDefinition[] = [
  ['늦어도|적어도|최소한?|가능하면|되도록|가급적|일단|우선|그럼|꼭|반드시|무조건|이따가?', {}],
  ['(?:돌아|다가)?오는|마감|기한|데드라인', {}],
  // 금요일 전날 and 다음 주 전 end before the day or the week that they name.
  ['(?<!주)이?전(?=까지|까진|에|엔|으로|$)', {}],
  ['까지|까진|에|엔|으?로|은|는|의|날|때|쯤|경|정도|정각', {}],
  ['이?요|예요|이에요|입니다|이?죠', {}],
  [
    '완료|제출|할게|하겠습니다|해주세요|합시다|하죠|드릴게|드리겠습니다|부탁(?:드립니다|드려|해)',
    {},
  ],
  ['[ ().]', {}],
];

export const KOREAN_RULES = [
  ...DAY_RULES,
  ...WEEK_RULES,
  ...MONTH_AND_YEAR_RULES,
  ...DURATION_RULES,
  ...TIME_RULES,
  ...FILLER_RULES,
].map(createRule);

/** Speech recognition spaces Korean inconsistently, so only a space between digits is kept. */
export function normalizeKoreanPhrase(phrase: string): string {
  return phrase.replace(/(?<!\d) | (?!\d)/g, '');
}
