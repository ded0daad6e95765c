import { sanitizeFileName } from './sanitizeFileName';

it.each([
  ['회의록, 1월 7일.aac', '회의록, 1월 7일.aac'],
  ['1/7 예산: 70%?.md', '1 7 예산 70.md'],
  ['../../secret.pdf', 'secret.pdf'],
  ['line\nbreak.txt', 'line break.txt'],
  ['???.md', 'Doran.md'],
])('turns %j into %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('keeps the longest title within 255 bytes', () => {
  expect(Buffer.byteLength(sanitizeFileName(`${'😀'.repeat(200)}.pdf`))).toBeLessThanOrEqual(255);
});
