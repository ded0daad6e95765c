import { range } from 'es-toolkit';

import { createDocument, createTranscript } from '~/tests/support/search/documentFixtures';

import { createPassages } from './createPassages';

describe('createPassages', () => {
  const longLines = [
    [
      'sentences',
      range(300)
        .map((index) => `${index}번 문장이에요.`)
        .join(' '),
    ],
    ['words', range(900).join(' ')],
    ['characters', range(900).join('😀')],
  ];

  it.each(longLines)(
    'splits a long line of %s into passages of at most 600 bytes',
    (_description, text) => {
      const drafts = createPassages(createDocument(), createTranscript([text]));

      const byteCounts = drafts.map(({ embeddingText }) => Buffer.byteLength(embeddingText));
      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(600);
    }
  );

  it.each(longLines)('loses no text of a long line of %s', (_description, text) => {
    const drafts = createPassages(createDocument({ body: text }), []);

    const storedText = drafts
      .flatMap(({ passage }) => passage.lines.map((line) => line.text))
      .join('');
    expect(storedText.replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  });

  it('gives a body passage the time range of its points', () => {
    const body = '## Decisions\n- Cap the budget [21:40]\n- Keep the date [12:58]';

    const { passage } = createPassages(createDocument({ body }), []).at(-1);

    expect(passage).toMatchObject({ heading: 'Decisions', startMs: 778_000, endMs: 1_300_000 });
  });

  it('gives no time range to a transcript without timestamps', () => {
    const [draft] = createPassages(
      createDocument({ hasTimestamps: false }),
      createTranscript(['Hello.'])
    );

    expect(draft.passage).toMatchObject({ startMs: null, endMs: null });
  });

  it('returns no passage for a body of empty sections', () => {
    expect(createPassages(createDocument({ body: '## Summary\n\n## Agenda' }), [])).toEqual([]);
  });
});
