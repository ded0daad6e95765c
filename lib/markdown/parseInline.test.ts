import fc from 'fast-check';

import { joinSpanTexts, parseInline } from './parseInline';
import { parseMarkdown } from './parseMarkdown';

describe('parseInline', () => {
  it('unescapes text as the CommonMark parser does', () => {
    const escapedCharacter = fc
      .string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 })
      .map((character) => `\\${character}`);
    const fragment = fc.oneof(escapedCharacter, fc.constantFrom('가', ' ', '&', 'amp;'));
    const property = fc.property(fc.string({ unit: fragment }), (fragments) => {
      const markdown = `a${fragments}z`;
      const expectedText = parseMarkdown(markdown).children[0].children[0].value;

      expect(parseInline(markdown)).toEqual([{ text: expectedText }]);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it.each([
    ['code after an escaped backtick', '\\` `3*4`', '` 3*4'],
    ['code between double backticks', '``3*4``', '3*4'],
    ['an autolink', '<https://a.example/3*4>', 'https://a.example/3*4'],
  ])('adds no backslash to a multiplication in %s', (_description, markdown, expectedText) => {
    expect(joinSpanTexts(parseInline(markdown))).toBe(expectedText);
  });

  it('parses the emphasis after an escaped backslash', () => {
    expect(parseInline('\\\\*a*')).toEqual([{ text: '\\' }, { text: 'a', isItalic: true }]);
  });
});
