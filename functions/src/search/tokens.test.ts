import fc from 'fast-check';

import { findMatches } from '~/lib/search/findMatches';

import { createQueryTokens, createTokens } from './tokens';

describe('createQueryTokens', () => {
  it('returns only tokens of each text that the query matches', () => {
    const unit = fc.constantFrom(
      'a',
      'B',
      'é',
      'e\u0301',
      '예',
      '산'.normalize('NFD'),
      '😀',
      '.',
      '’',
      ' '
    );
    const textsArbitrary = fc.tuple(fc.string({ unit }), fc.string({ unit }), fc.string({ unit }));

    fc.assert(
      fc.property(textsArbitrary, ([prefix, query, suffix]) => {
        const text = prefix + query.toUpperCase().normalize('NFC') + suffix;
        fc.pre(findMatches(text, query).length > 0);

        expect(createTokens(text)).toEqual(expect.arrayContaining(createQueryTokens(query)));
      })
    );
  });

  it('returns a token for a query of one character', () => {
    expect(createQueryTokens('앱')).toHaveLength(1);
  });

  it('returns no token that depends on the form of a quotation mark', () => {
    expect(createQueryTokens('don’t')).toEqual(createQueryTokens('don t'));
  });

  it('returns a token for a query of only a quotation mark', () => {
    expect(createQueryTokens('"')).toHaveLength(1);
  });

  it('returns at most 16 tokens', () => {
    expect(createQueryTokens('the quarterly marketing budget report')).toHaveLength(16);
  });
});
