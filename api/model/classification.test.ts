import { CATEGORY_NAME_SCHEMAS, splitTerms, termListSchema } from './classification';

it('stores a tag without its leading #', () => {
  expect(CATEGORY_NAME_SCHEMAS.tag.parse(' # C# ')).toBe('C#');
});

it('rejects a tag that is only #', () => {
  expect(CATEGORY_NAME_SCHEMAS.tag.safeParse('#').success).toBe(false);
});

it('measures a name after composing its Hangul', () => {
  expect(CATEGORY_NAME_SCHEMAS.tag.parse('한'.repeat(30).normalize('NFD'))).toBe('한'.repeat(30));
});

it('puts a project name on one line', () => {
  expect(CATEGORY_NAME_SCHEMAS.project.parse('App\r\n launch')).toBe('App launch');
});

it('splits terms at commas and line breaks', () => {
  expect(splitTerms('OKR, Supper Box，리텐션\r\n온보딩,,')).toEqual([
    'OKR',
    'Supper Box',
    '리텐션',
    '온보딩',
  ]);
});

it.each([' , ', `OKR, ${'a'.repeat(41)}`])('rejects the term list %j', (text) => {
  expect(termListSchema.safeParse(text).success).toBe(false);
});
