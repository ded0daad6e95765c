import { addHours, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { pollInputSchema } from './poll';

function parseInput(labels, closesAt = addHours(new Date(), 1)) {
  const options = labels.map((label) => ({ label }));
  return pollInputSchema.safeParse({ question: 'Where?', options, multi: false, closesAt });
}

function listErrorPaths(result) {
  return result.error.issues.map(({ path }) => path.join('.'));
}

it('returns the trimmed labels', () => {
  expect(parseInput([' Park ', 'Office']).data.options).toEqual(['Park', 'Office']);
});

it.each([
  [1, false],
  [2, true],
  [10, true],
  [11, false],
])('with %i options, success is %s', (optionCount, expected) => {
  expect(parseInput(range(optionCount).map(String)).success).toBe(expected);
});

it.each([
  ['letter case', 'Park', 'park'],
  ['spacing', 'Our office', ' Our  office'],
  ['Unicode composition', '공원', '공원'.normalize('NFD')],
])('rejects the later of two options that differ only in %s', (_name, first, second) => {
  expect(listErrorPaths(parseInput([first, second]))).toEqual(['options.1.label']);
});

it('reports each blank option once', () => {
  expect(listErrorPaths(parseInput(['', ' ']))).toEqual(['options.0.label', 'options.1.label']);
});

it('rejects a closing time in the past', () => {
  expect(listErrorPaths(parseInput(['Park', 'Office'], subMinutes(new Date(), 1)))).toEqual([
    'closesAt',
  ]);
});
