import { splitTextByLinks } from './splitTextByLinks';

function listUrls(text) {
  return splitTextByLinks(text).flatMap(({ url }) => url ?? []);
}

it('keeps the text around and between links', () => {
  expect(splitTextByLinks('자료는https://example.com/a와\nhttp://example.org에 있어요')).toEqual([
    { text: '자료는' },
    { text: 'https://example.com/a', url: 'https://example.com/a' },
    { text: '와\n' },
    { text: 'http://example.org', url: 'http://example.org' },
    { text: '에 있어요' },
  ]);
});

it.each([
  ['https://example.com에서 봐요', 'https://example.com'],
  ['https://example.com/?page=1을 보세요', 'https://example.com/?page=1'],
  ['https://example.com/에서도 돼요', 'https://example.com/'],
  ['https://example.com/form참고해 주세요', 'https://example.com/form'],
  ['https://example.com/12입니다.', 'https://example.com/12'],
  ['(see https://example.com/a).', 'https://example.com/a'],
])('excludes the suffix in %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'https://example.com/wiki/통계학',
  'https://example.com/wiki/2027년',
  'https://example.com/wiki/제주도',
  'https://예시.example.com/',
])('keeps the Hangul that belongs to %s', (url) => {
  expect(listUrls(`${url} 참고`)).toEqual([url]);
});

it('opens a www address over https', () => {
  expect(listUrls('www.example.com')).toEqual(['https://www.example.com']);
});

it('converts only the scheme to lower case', () => {
  expect(listUrls('Https://example.com/Ab')).toEqual(['https://example.com/Ab']);
});

it.each([
  'report.md',
  'minsu@example.com',
  'ftp://example.com',
  'file:///notes',
  'javascript:void(0)',
])('does not link %s', (text) => {
  expect(splitTextByLinks(text)).toEqual([{ text }]);
});
