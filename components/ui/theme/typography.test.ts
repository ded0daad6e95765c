import { getFontFamily, getTextScaling } from './typography';

describe('getFontFamily', () => {
  it('keeps Poppins for Latin text with accents and punctuation', () => {
    expect(getFontFamily('poppins', 'semibold', 'Café – “Q1”…')).toBe('Poppins-SemiBold');
  });

  it('falls back to Pretendard at the same weight for Hangul', () => {
    expect(getFontFamily('poppins', 'semibold', '3월 출시 계획')).toBe('Pretendard-SemiBold');
  });
});

describe('getTextScaling', () => {
  it('limits the app and system scales to 200% together', () => {
    expect(getTextScaling(1.25)).toEqual({ scale: 1.25, maxFontSizeMultiplier: 1.6 });
  });

  it('limits the app scale to maxScale', () => {
    expect(getTextScaling(2, 1.3)).toEqual({ scale: 1.3, maxFontSizeMultiplier: 1 });
  });
});
