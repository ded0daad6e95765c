import fc from 'fast-check';

import { joinSections, splitSections } from './sections';

describe('splitSections', () => {
  it('returns a section for each second-level heading', () => {
    expect(splitSections('## 요약\n\n본문\n\n## 안건\n### 예산\n')).toEqual([
      { heading: '요약', content: '\n\n본문\n\n' },
      { heading: '안건', content: '\n### 예산\n' },
    ]);
  });

  it('returns the text before the first heading with a null heading', () => {
    expect(splitSections('Note\n## Summary')[0]).toEqual({ heading: null, content: 'Note\n' });
  });

  it('returns no section for an empty body', () => {
    expect(splitSections('')).toEqual([]);
  });

  it('keeps a carriage return out of the heading', () => {
    expect(splitSections('## Summary\r\nText')[0].heading).toBe('Summary');
  });

  it('ignores a heading inside a code fence', () => {
    const sections = splitSections('## Script\n```sh\n## comment\n```\n## Notes');

    expect(sections.map(({ heading }) => heading)).toEqual(['Script', 'Notes']);
  });
});

describe('joinSections', () => {
  it('restores any body that was split', () => {
    const unit = fc.constantFrom('## ', '#', '```', '\n', '\r\n', '\r', ' ', '가');
    const property = fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (body) => {
      expect(joinSections(splitSections(body))).toBe(body);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('separates trimmed content from the headings around it', () => {
    const body = joinSections([
      { heading: 'Summary', content: 'Text' },
      { heading: 'Agenda', content: '' },
      { heading: 'Decisions', content: '- Launch' },
    ]);

    expect(body).toBe('## Summary\n\nText\n\n## Agenda\n\n## Decisions\n\n- Launch');
  });
});
