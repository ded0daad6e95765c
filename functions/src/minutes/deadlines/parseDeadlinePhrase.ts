import { compact, maxBy } from 'es-toolkit';

import { type DeadlineParts, mergeParts } from './deadlineParts';
import { ENGLISH_RULES, normalizeEnglishPhrase } from './englishRules';
import { KOREAN_RULES, normalizeKoreanPhrase } from './koreanRules';
import { matchWrittenDateTime } from './matchWrittenDateTime';
import type { PhraseRule } from './phraseRule';

/** Bounds the work on model output. A longer phrase is a sentence, which no rule set covers. */
const MAX_PHRASE_LENGTH = 200;

/** Hangul, or a date in the Korean written format "2027. 1. 22." */
const KOREAN_PHRASE_PATTERN = /[가-힣]|^\d{4}\./;

/** Consumes `phrase` from left to right by the longest match. The earlier rule wins a tie. */
function applyRules(phrase: string, languageRules: PhraseRule[]): DeadlineParts | null {
  const rules = [...languageRules, matchWrittenDateTime];
  const partsList: DeadlineParts[] = [];

  let startIndex = 0;
  while (startIndex < phrase.length) {
    const matches = compact(rules.map((rule) => rule(phrase, startIndex)));
    const longestMatch = maxBy(matches, (match) => match.length);
    if (!longestMatch) {
      return null;
    }

    partsList.push(longestMatch.parts);
    startIndex += longestMatch.length;
  }
  return mergeParts(partsList);
}

/** Returns `null` unless the rules cover every word of `phrase` and the words agree. */
export function parseDeadlinePhrase(phrase: string): DeadlineParts | null {
  if (phrase.length > MAX_PHRASE_LENGTH) {
    return null;
  }

  const plainPhrase = phrase
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['"‘’“”]/g, '')
    .replace(/[\s,!?]+/g, ' ')
    .replace(/~+$/, '')
    .trim();

  return KOREAN_PHRASE_PATTERN.test(plainPhrase)
    ? applyRules(normalizeKoreanPhrase(plainPhrase), KOREAN_RULES)
    : applyRules(normalizeEnglishPhrase(plainPhrase), ENGLISH_RULES);
}
