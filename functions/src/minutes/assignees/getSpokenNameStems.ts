import { getNameWords, KOREAN_TITLES } from './nameWords';

const PARTICLES =
  '가 은 는 을 를 도 만 의 아 야 랑 와 과 하고 한테 에게 께 께서 보고 더러 으로 로 요'.split(' ');

/** These also follow a one-syllable given name: 훈이, 훈 씨. */
const NAME_SUFFIXES = ['이', '씨', '님'];

/** One syllable before these is a surname (정 팀장) or the start of another name (정은, 민아). */
const LONG_NAME_SUFFIXES = [...PARTICLES, ...KOREAN_TITLES, '군', '양', 'ssi', 'nim'];

/** 민수 팀장님께서는 has four suffixes. */
const MAX_SUFFIX_COUNT = 5;

function removeOneSuffix(name: string): string[] {
  const removeSuffixes = (suffixes: string[], minStemLength: number): string[] =>
    suffixes
      .filter((suffix) => name.endsWith(suffix) && name.length - suffix.length >= minStemLength)
      .map((suffix) => name.slice(0, -suffix.length));

  return [...removeSuffixes(NAME_SUFFIXES, 1), ...removeSuffixes(LONG_NAME_SUFFIXES, 2)];
}

/**
 * Returns `spokenName` without spaces, followed by what remains as each suffix is removed:
 * 지은이가, 지은이, 지은. The order lets a name such as 지은 match before 은 is read as a particle.
 */
export function getSpokenNameStems(spokenName: string): string[] {
  const allStems: string[] = [];
  let stems = [getNameWords(spokenName).join('')];
  for (let suffixCount = 0; suffixCount <= MAX_SUFFIX_COUNT; suffixCount += 1) {
    allStems.push(...stems);
    stems = stems.flatMap(removeOneSuffix);
  }
  return allStems;
}
