import { LIMITS } from '~/api/model/limits';

import { createSegments } from './createSegments';

function createSpeech(text, times = { startMs: 1000, endMs: 7000 }) {
  return { speakerLabel: 'SPK0', ...times, text };
}

describe('createSegments', () => {
  it('numbers the segments that have text', () => {
    const segments = createSegments([createSpeech('One'), createSpeech(' '), createSpeech('Two')]);

    expect(segments).toMatchObject([
      { index: 0, text: 'One', translation: null },
      { index: 1, text: 'Two', translation: null },
    ]);
  });

  it('composes decomposed Hangul', () => {
    expect(createSegments([createSpeech('예산'.normalize('NFD'))])[0].text).toBe('예산');
  });

  it('splits an overlong segment between words without losing any', () => {
    const text = 'budget '.repeat(700).trim();

    const texts = createSegments([createSpeech(text)]).map((segment) => segment.text);

    expect(texts).toHaveLength(3);
    expect(texts.join(' ')).toBe(text);
  });

  it('divides the duration of a split segment between its parts', () => {
    const segments = createSegments([createSpeech('가'.repeat(LIMITS.segmentTextLength * 1.5))]);

    expect(segments).toMatchObject([
      { startMs: 1000, endMs: 5000 },
      { startMs: 5000, endMs: 7000 },
    ]);
  });

  it('keeps a surrogate pair at the length limit in one part', () => {
    const segments = createSegments([
      createSpeech(`${'가'.repeat(LIMITS.segmentTextLength - 1)}🙂`),
    ]);

    expect(segments[1].text).toBe('🙂');
  });

  it('gives a segment that ends before it starts a duration of zero', () => {
    const [segment] = createSegments([createSpeech('One', { startMs: 500, endMs: 100 })]);

    expect(segment).toMatchObject({ startMs: 500, endMs: 500 });
  });
});
