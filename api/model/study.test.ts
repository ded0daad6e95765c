import { LIMITS } from './limits';
import { createUnitTitlesSchema, splitUnitTitles } from './study';

function isValidText(text, existingUnitCount = 0) {
  return createUnitTitlesSchema(existingUnitCount).safeParse(text).success;
}

describe('splitUnitTitles', () => {
  it('returns each non-blank line, trimmed', () => {
    expect(splitUnitTitles(' Sorting \r\n\n \n평균, 중앙값')).toEqual(['Sorting', '평균, 중앙값']);
  });
});

describe('createUnitTitlesSchema', () => {
  it('rejects blank text', () => {
    expect(isValidText(' \n ')).toBe(false);
  });

  it('rejects a line above the title length limit', () => {
    expect(isValidText(`Sorting\n${'가'.repeat(LIMITS.titleLength + 1)}`)).toBe(false);
  });

  it('accepts titles that reach the unit limit', () => {
    expect(isValidText('a\nb', LIMITS.studyUnitCount - 2)).toBe(true);
  });

  it('rejects titles that exceed the unit limit', () => {
    expect(isValidText('a\nb', LIMITS.studyUnitCount - 1)).toBe(false);
  });
});
