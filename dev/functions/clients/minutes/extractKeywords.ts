import { orderBy } from 'es-toolkit';

import { extractTerms, getStem, getTerm, isKorean, splitWords } from '../text/terms';

const KEYWORD_COUNT = 5;

const ENGLISH_DETERMINER_PATTERN = /^(?:the|an?|our|my|your|their)$/;
const KOREAN_CASE_PARTICLE_PATTERN = /^(?:[이가을를의은는와과]|에서?|으?로|이?란)$/;
/** The stem of a verb whose ending looks like a particle, as in 포기하는. */
const KOREAN_VERB_STEM_PATTERN = /[하되있없않했됐]$/;
const UNSPACED_NOUN_PATTERN = /^[\p{sc=Han}\p{scx=Katakana}]+$/u;

interface Candidate {
  term: string;
  count: number;
  isNoun: boolean;
}

function isUsedAsNoun(term: string, word: string, previousWord: string): boolean {
  if (isKorean(term)) {
    const particle = word.slice(term.length);
    return KOREAN_CASE_PARTICLE_PATTERN.test(particle) && !KOREAN_VERB_STEM_PATTERN.test(term);
  }
  return UNSPACED_NOUN_PATTERN.test(term) || ENGLISH_DETERMINER_PATTERN.test(previousWord);
}

/** Returns the most frequent nouns of `text`, other than names. Words of `topic` win a tie. */
export function extractKeywords(text: string, topic: string, memberNames: string[]): string[] {
  const topicTerms = new Set(extractTerms(topic));
  const nameTerms = extractTerms(memberNames.join(' '));
  const words = splitWords(text);
  const candidates = new Map<string, Candidate>();

  words.forEach((word, wordIndex) => {
    const term = getTerm(word);
    if (term === null || term.length < 2 || /^\d/.test(term)) {
      return;
    }
    const key = isKorean(term) ? term : getStem(term);
    const candidate = candidates.get(key) ?? { term, count: 0, isNoun: topicTerms.has(term) };
    candidate.count += 1;
    candidate.isNoun ||= isUsedAsNoun(term, word, words[wordIndex - 1] ?? '');
    candidates.set(key, candidate);
  });

  return orderBy(
    [...candidates.values()],
    ['isNoun', 'count', ({ term }) => topicTerms.has(term)],
    ['desc']
  )
    .map(({ term }) => term)
    .filter((term) => !nameTerms.some((name) => name.endsWith(term)))
    .slice(0, KEYWORD_COUNT);
}
