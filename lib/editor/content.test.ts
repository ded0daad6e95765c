import { LIMITS } from '~/api/model/limits';

import {
  createTemplateContent,
  extractSummary,
  formatPlainContent,
  getExcessLength,
} from './content';
import { listChangedHeadings } from './listChangedHeadings';

describe('extractSummary', () => {
  it('returns the summary section as plain text', () => {
    expect(
      extractSummary('## 요약\n\n**예산**은 \\[안\\]\n- 확정 [01:00]\n\n## 안건\n\n- 장소')
    ).toBe('예산은 [안] 확정');
  });

  it('finds a summary section that was moved', () => {
    expect(extractSummary('## Agenda\n- Venue\n## Summary\nAgreed')).toBe('Agreed');
  });

  it('uses the first section with content when the summary is empty', () => {
    expect(extractSummary('## Summary\n## Agenda\n- Venue')).toBe('Venue');
  });

  it('returns an empty string for an empty template', () => {
    expect(extractSummary(createTemplateContent('lecture', 'en').body)).toBe('');
  });

  it('truncates a long summary between code points', () => {
    expect(extractSummary(`a${'😀'.repeat(5_000)}`)).toBe(`a${'😀'.repeat(3_999)}`);
  });
});

it('creates the sections of a template in the given language', () => {
  expect(createTemplateContent('brainstorm', 'ko').body).toBe(
    '## 요약\n\n## 주제별 아이디어\n\n## 최종 후보'
  );
});

it('counts the excess length in code points', () => {
  expect(getExcessLength('😀'.repeat(LIMITS.documentBodyLength + 2))).toBe(2);
});

it('formats content for the clipboard without syntax', () => {
  expect(formatPlainContent({ title: 'Plan', body: '## Agenda\n\n- a\\_b' })).toBe(
    'Plan\n\nAgenda\na_b'
  );
});

describe('listChangedHeadings', () => {
  it('lists edited, added and removed sections once each', () => {
    expect(listChangedHeadings('## A\none\n## B\ntwo', '## A\nthree\n## C\\_D')).toEqual([
      'A',
      'C_D',
      'B',
    ]);
  });

  it('ignores a section that only moved', () => {
    expect(listChangedHeadings('## A\none\n\n## B\ntwo', '## B\ntwo\n\n## A\none')).toEqual([]);
  });
});
