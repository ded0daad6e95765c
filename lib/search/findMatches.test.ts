import fc from 'fast-check';

import { findMatches, findWordRanges } from './findMatches';
import { getSourceRanges, normalizeText } from './normalizeText';

function getMatchedTexts(text: string, query: string) {
  return findMatches(text, query).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex)
  );
}

describe('findMatches', () => {
  it.each([
    ['a word before a particle', '예산을 줄여요', '예산', ['예산']],
    ['a word inside a compound', '광고예산', '예산', ['예산']],
    ['one syllable', '새 앱을 출시해요', '앱', ['앱']],
    ['a prefix in another letter case', 'Budget', 'budg', ['Budg']],
    ['decomposed Hangul text', '광고 예산을'.normalize('NFD'), '예산', ['예산'.normalize('NFD')]],
    ['a decomposed Hangul query', '광고 예산을', '예산'.normalize('NFD'), ['예산']],
    ['a letter with a combining accent', 'Cafe\u0301 menu', 'CAFÉ', ['Cafe\u0301']],
    ['full-width letters', 'ＫＰＩ 보고', 'kpi', ['ＫＰＩ']],
    ['half-width kana', 'ｶﾞｲﾄﾞ', 'ガイド', ['ｶﾞｲﾄﾞ']],
    ['standalone jamo before a vowel jamo', 'ㅋㅋㅠㅠ', 'ㅋㅋ', ['ㅋㅋ']],
    ['a straight apostrophe with a curly one', "We don't ship", 'don’t', ["don't"]],
    ['curly quotation marks with straight ones', '“예산” 확정', '"예산"', ['“예산”']],
    ['a final sigma', 'ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
    ['a word after characters that normalisation lengthens', 'İ… 😀 Budget', 'budget', ['Budget']],
    ['punctuation', 'Use C++ (v2.0)', 'c++ (v2.0)', ['C++', '(v2.0)']],
  ])('matches %s', (_description, text, query, expectedTexts) => {
    expect(getMatchedTexts(text, query)).toEqual(expectedTexts);
  });

  it.each([
    ['one word is missing', '광고 예산', '광고 일정'],
    ['the query is blank', 'budget', ' \n'],
    ['the query would match only as a regular expression', 'budget', 'b.dget'],
    ['a syllable matches only in part', '예산'.normalize('NFD'), '예사'],
  ])('returns no range when %s', (_description, text, query) => {
    expect(findMatches(text, query)).toEqual([]);
  });

  it('returns every occurrence in text order', () => {
    expect(findMatches('예산과 광고\n예산', '광고 예산')).toEqual([
      { startIndex: 0, endIndex: 2 },
      { startIndex: 4, endIndex: 6 },
      { startIndex: 7, endIndex: 9 },
    ]);
  });

  it('merges the ranges of overlapping words', () => {
    expect(getMatchedTexts('budgets', 'budg dget ud')).toEqual(['budget']);
  });
});

describe('findWordRanges', () => {
  it('returns the ranges of the words that occur', () => {
    expect(findWordRanges('광고 예산', '예산 일정')).toEqual([{ startIndex: 3, endIndex: 5 }]);
  });
});

describe('getSourceRanges', () => {
  it('has one range for each code unit of the normalised text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' })),
        (text) => {
          expect(getSourceRanges(text)).toHaveLength(normalizeText(text).length);
        }
      )
    );
  });
});
