import { splitTextByRanges } from './splitTextByRanges';

function markRanges(text: string, ...bounds: [number, number][]) {
  const ranges = bounds.map(([startIndex, endIndex]) => ({ startIndex, endIndex }));
  return splitTextByRanges(text, ranges)
    .map((part) => (part.isInRange ? `[${part.text}]` : part.text))
    .join('');
}

it('returns the whole text when there is no range', () => {
  expect(markRanges('광고 예산')).toBe('광고 예산');
});

it('accepts ranges in any order', () => {
  expect(markRanges('광고 예산 보고서', [6, 9], [0, 2])).toBe('[광고] 예산 [보고서]');
});

it('repeats no text where ranges overlap', () => {
  expect(markRanges('budgets', [0, 4], [1, 2], [2, 6])).toBe('[budg][et]s');
});

it('ignores the part of a range beyond the text', () => {
  expect(markRanges('budget', [3, 20])).toBe('bud[get]');
});
