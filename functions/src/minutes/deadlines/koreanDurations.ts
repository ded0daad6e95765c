import type { DurationUnit, SpokenDuration } from './deadlineParts';
import { NATIVE_NUMBER, parseKoreanNumber, SINO_NUMBER } from './koreanNumerals';

const DAY_COUNT_WORDS: Record<string, number> = {
  하루: 1,
  이틀: 2,
  사흘: 3,
  나흘: 4,
  닷새: 5,
  엿새: 6,
  이레: 7,
  여드레: 8,
  아흐레: 9,
  열흘: 10,
  보름: 15,
};

const ANY_NUMBER = `${NATIVE_NUMBER}|${SINO_NUMBER}`;

/** In spoken order, from the largest unit to the smallest. */
const TERMS: { unit: DurationUnit; count: string; counter: string }[] = [
  // 27년 is the year 2027, so a count of years has one digit.
  { unit: 'years', count: '[1-9일이삼사오]', counter: '년' },
  { unit: 'months', count: SINO_NUMBER, counter: '개월' },
  // 이달 is "this month", so 달 takes no Sino-Korean numeral.
  { unit: 'months', count: NATIVE_NUMBER, counter: '달' },
  { unit: 'weeks', count: ANY_NUMBER, counter: '주일?' },
  { unit: 'businessDays', count: SINO_NUMBER, counter: '(?:영업|근무)일' },
  { unit: 'days', count: SINO_NUMBER, counter: '일' },
  { unit: 'days', count: Object.keys(DAY_COUNT_WORDS).join('|'), counter: '' },
  { unit: 'hours', count: ANY_NUMBER, counter: '시간' },
  { unit: 'minutes', count: SINO_NUMBER, counter: '분' },
];

const TERM_PATTERNS = TERMS.map(({ count, counter }) => `(?:${count})${counter}`);

/** Has one group for each element of `TERMS`. */
const COUNTS_PATTERN = new RegExp(
  `^${TERMS.map(({ count, counter }) => `(?:(${count})${counter})?`).join('')}$`
);

/** At least one term, each at most once: 이틀, 3주, 1시간30분. */
export const KOREAN_DURATION = `(?=${TERM_PATTERNS.join('|')})(?:${TERM_PATTERNS.join(')?(?:')})?`;

/** Parses a match of `KOREAN_DURATION`. */
export function parseKoreanDuration(text: string): SpokenDuration {
  const counts = COUNTS_PATTERN.exec(text)?.slice(1) ?? [];
  const duration: SpokenDuration = {};
  TERMS.forEach(({ unit }, termIndex) => {
    const count = counts[termIndex];
    if (count) {
      duration[unit] = DAY_COUNT_WORDS[count] ?? parseKoreanNumber(count);
    }
  });
  return duration;
}
