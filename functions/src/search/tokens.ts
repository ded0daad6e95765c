import { splitWords } from '~/lib/search/normalizeText';

/** Each token of a query is one more index for Firestore to merge. */
const MAX_QUERY_TOKEN_COUNT = 16;

const ASCII_TRIGRAM_PATTERN = /^[!-~]{3}$/;

/** A stored token record can hold a curly mark that the query has as a straight one. */
const QUOTATION_MARK_PATTERN = /['"‘’“”]/g;

/** Two Hangul syllables are selective, but two Latin letters are not, so ASCII adds trigrams. */
function getNGrams(word: string): string[] {
  const characters = Array.from(word);
  return characters.flatMap((unigram, index) => {
    const bigram = characters.slice(index, index + 2).join('');
    const trigram = characters.slice(index, index + 3).join('');
    return ASCII_TRIGRAM_PATTERN.test(trigram) ? [unigram, bigram, trigram] : [unigram, bigram];
  });
}

/**
 * Returns the distinct n-grams of the words of `text`, encoded as valid field names. A text has
 * every token of each query that matches it.
 */
export function createTokens(text: string): string[] {
  const nGrams = new Set(splitWords(text).flatMap(getNGrams));
  return Array.from(nGrams, (nGram) => Buffer.from(nGram).toString('base64url'));
}

/** Returns the longest tokens of `query`, which are the most selective. */
export function createQueryTokens(query: string): string[] {
  const unquotedQuery = query.replace(QUOTATION_MARK_PATTERN, ' ').trim() || query;
  const tokens = createTokens(unquotedQuery).sort((left, right) => right.length - left.length);
  return tokens.slice(0, MAX_QUERY_TOKEN_COUNT);
}
