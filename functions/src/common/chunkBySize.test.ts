import { identity } from 'es-toolkit';

import { chunkBySize } from './chunkBySize';

it('fills a chunk up to maxSize', () => {
  expect(chunkBySize([2, 3, 1], identity, 5)).toEqual([[2, 3], [1]]);
});

it('gives an item above maxSize its own chunk', () => {
  expect(chunkBySize([1, 9, 1], identity, 5)).toEqual([[1], [9], [1]]);
});

it('returns no chunk for no items', () => {
  expect(chunkBySize([], identity, 5)).toEqual([]);
});
