import fc from 'fast-check';

import { escapeMarkdown } from './escapeMarkdown';
import { getPlainLines } from './getPlainLines';

function getTexts(markdown: string) {
  return getPlainLines(markdown).map(({ text }) => text);
}

describe('getPlainLines', () => {
  it.each([
    ['list markers', '- one\n  * two\n3. three', ['one', 'two', 'three']],
    ['checkboxes', '- [ ] open\n- [x] done', ['open', 'done']],
    ['quote markers', '> - quoted', ['quoted']],
    ['emphasis inside a word', '광고**예산(안)**을 _검토_', ['광고예산(안)을 검토']],
    ['the address of a link', 'See [the plan](https://example.com)', ['See the plan']],
    ['escapes and entities', '\\*star\\* &amp; a\\_b', ['*star* & a_b']],
    ['thematic breaks and empty items', '---\n* * *\n-\n##', []],
    ['code fences', '```ts\n- a * b\n```', ['- a * b']],
  ])('removes %s', (_description, markdown, expectedTexts) => {
    expect(getTexts(markdown)).toEqual(expectedTexts);
  });

  it.each(['3~5명 10~12시', 'R&D', 'snake_case_name', '2 * 3', '<b>text</b>', '#태그', '-5도'])(
    'keeps the literal text %s',
    (text) => {
      expect(getTexts(text)).toEqual([text]);
    }
  );

  it('marks a heading', () => {
    expect(getPlainLines('## 요약')).toEqual([{ text: '요약', isHeading: true, timeMs: null }]);
  });

  it('separates the time that ends a line', () => {
    expect(getPlainLines('- Cap the budget [12:58]')).toEqual([
      { text: 'Cap the budget', isHeading: false, timeMs: 778_000 },
    ]);
  });

  it('reverses escapeMarkdown', () => {
    const lineArbitrary = fc.string().filter((line) => line.trim() !== '');

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        expect(getTexts(`- ${escapeMarkdown(line)}`)).toEqual([line.trim()]);
      })
    );
  });
});
