import fc from 'fast-check';

import { listStyledCharacters, spansArbitrary } from '~/tests/support/inlineSpans';

import { formatInline } from './formatInline';
import { parseBlocks } from './parseBlocks';
import { joinSpanTexts } from './parseInline';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const URL = 'https://a.example';

describe('formatInline', () => {
  it.each([
    ['**예산**을', [{ text: '예산', isBold: true }, { text: '을' }]],
    ['**a** b', [{ text: 'a ', isBold: true }, { text: 'b' }]],
    ['**(a)**&#98;', [{ text: '(a)', isBold: true }, { text: 'b' }]],
    ['&#97;_b_', [{ text: 'a' }, { text: 'b', isItalic: true }]],
    ['`a*b`', [{ text: 'a*b', isCode: true }]],
    [`Go\\![a](<${URL}>)`, [{ text: 'Go!' }, { text: 'a', url: URL }]],
    ['\\- \\*a\\*', [{ text: '- *a*' }]],
  ])('writes %s', (expectedMarkdown, spans) => {
    expect(formatInline(spans)).toBe(expectedMarkdown);
  });

  it('writes any spans as one paragraph of the same text', () => {
    const property = fc.property(spansArbitrary, (spans) => {
      const blocks = parseBlocks(formatInline(spans));

      expect(blocks).toMatchObject([{ kind: 'paragraph', timeMs: null }]);
      expect(joinSpanTexts(blocks[0].spans)).toBe(joinSpanTexts(spans).trim());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the style of every visible character', () => {
    const property = fc.property(spansArbitrary, (spans) => {
      const [block] = parseBlocks(formatInline(spans));

      expect(listStyledCharacters(block.spans)).toEqual(listStyledCharacters(spans));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
