const SINO_DIGITS = '일이삼사오육칠팔구';

const NATIVE_NUMERALS: Record<string, number> = {
  열한: 11,
  열두: 12,
  첫: 1,
  한: 1,
  두: 2,
  둘: 2,
  세: 3,
  셋: 3,
  석: 3,
  네: 4,
  넷: 4,
  넉: 4,
  다섯: 5,
  여섯: 6,
  일곱: 7,
  여덟: 8,
  아홉: 9,
  열: 10,
};

/** Digits, or a Sino-Korean numeral from 일 (1) to 구십구 (99). */
export const SINO_NUMBER = `(?:\\d{1,3}|[${SINO_DIGITS.slice(1)}]?십[${SINO_DIGITS}]?|[${SINO_DIGITS}])`;

/** Digits, or a native Korean numeral from 한 (1) to 열두 (12). */
export const NATIVE_NUMBER = `(?:\\d{1,3}|${Object.keys(NATIVE_NUMERALS).join('|')})`;

function parseSinoDigit(digit: string, emptyValue: number): number {
  return digit === '' ? emptyValue : SINO_DIGITS.indexOf(digit) + 1;
}

/** Parses a match of `SINO_NUMBER` or `NATIVE_NUMBER`. An empty `numeral` is 0. */
export function parseKoreanNumber(numeral: string): number {
  if (/^\d+$/.test(numeral)) {
    return Number(numeral);
  }
  if (!numeral.includes('십')) {
    return NATIVE_NUMERALS[numeral] ?? parseSinoDigit(numeral, 0);
  }

  const [tensDigit = '', onesDigit = ''] = numeral.split('십');
  return parseSinoDigit(tensDigit, 1) * 10 + parseSinoDigit(onesDigit, 0);
}
