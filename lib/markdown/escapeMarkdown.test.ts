import fc from 'fast-check';
import { fromMarkdown } from 'mdast-util-from-markdown';

import { escapeMarkdown } from './escapeMarkdown';

const SYNTAX_FRAGMENTS = [
  ...'\\`*_[]()<>&#;!+-=~.|: a가1',
  '&amp;',
  '&#35;',
  '<b>',
  'https://a.example',
];

const lineArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 12 })
  .map((text) => text.trim())
  .filter((text) => text !== '');

function createParagraph(value) {
  return { type: 'paragraph', children: [{ type: 'text', value }] };
}

describe('escapeMarkdown', () => {
  it.each(['3~5명 10~12시', 'R&D (draft) #2 > 1', '1.5배 증가!'])('leaves %s unchanged', (text) => {
    expect(escapeMarkdown(text)).toBe(text);
  });

  it('makes any lines parse as one paragraph of the same text', () => {
    const property = fc.property(
      fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
      (lines) => {
        const text = lines.join('\n');

        expect(fromMarkdown(escapeMarkdown(text)).children).toMatchObject([createParagraph(text)]);
      }
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('makes any line parse as the text of a list item', () => {
    const property = fc.property(lineArbitrary, (text) => {
      expect(fromMarkdown(`- ${escapeMarkdown(text)}`).children).toMatchObject([
        { type: 'list', children: [{ children: [createParagraph(text)] }] },
      ]);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('removes the indentation that would start a code block', () => {
    expect(escapeMarkdown('    budget')).toBe('budget');
  });
});
