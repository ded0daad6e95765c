import { compact } from 'es-toolkit';

import { getNameWords, KOREAN_TITLES } from './nameWords';

const TWO_SYLLABLE_SURNAME_PATTERN = /^(?:남궁|황보|제갈|선우|독고|사공|서문|동방)/;

/** Surnames that rarely start a given name: 김훈 is a full name, whereas 지훈 is a given name. */
const UNAMBIGUOUS_SURNAME_PATTERN = /^[김이박최조장임오권황홍허손배백곽양류노문심]/;

const ROMANIZED_SURNAMES = new Set(
  'kim lee park choi jung jeong kang cho yoon jang lim han oh seo shin kwon hwang song hong'.split(
    ' '
  )
);

/** A team or a role after the name: "김민수 (디자인)", "Sarah Chen | Sales". */
const ANNOTATION_PATTERN = /\(.*?\)|\[.*?\]|[/|_].*/g;

function getKoreanGivenNames(fullName: string): string[] {
  if (!/^[가-힣]{2,5}$/.test(fullName)) {
    return [];
  }
  if (fullName.length === 2 && !UNAMBIGUOUS_SURNAME_PATTERN.test(fullName)) {
    return [];
  }

  // 황보라 is either 황 + 보라 or 황보 + 라.
  return TWO_SYLLABLE_SURNAME_PATTERN.test(fullName)
    ? [fullName.slice(1), fullName.slice(2)]
    : [fullName.slice(1)];
}

function getGivenNames([firstWord = '', ...otherWords]: string[]): string[] {
  if (/^[가-힣]$/.test(firstWord)) {
    return [otherWords.join('')];
  }

  const givenNames = [firstWord, ...[firstWord, ...otherWords].flatMap(getKoreanGivenNames)];
  const canBeSurname =
    ROMANIZED_SURNAMES.has(firstWord) || TWO_SYLLABLE_SURNAME_PATTERN.test(firstWord);
  return canBeSurname ? [...givenNames, otherWords.join('')] : givenNames;
}

/** Returns every name that refers to a member, in lower case and without spaces. */
export function getMemberNames(displayName: string, aliases: readonly string[]): Set<string> {
  const storedNames = [displayName, ...aliases].map((name) => getNameWords(name).join(''));
  const words = getNameWords(displayName.replace(ANNOTATION_PATTERN, ' ')).filter(
    (word) => !KOREAN_TITLES.includes(word)
  );

  return new Set(
    compact([
      ...storedNames,
      ...storedNames.map((name) => name.replace(/(?<=..)[님씨]$/, '')),
      words.join(''),
      [...words].reverse().join(''),
      ...getGivenNames(words),
    ])
  );
}
