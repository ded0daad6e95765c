import { LIMITS } from '~/api/model/limits';

import { formatBody } from './formatBody';

const OPTIONS = { template: 'minutes', hasTimestamps: true };

function createPoint(sectionKey, text, startMs = 778_000) {
  return { sectionKey, text, segment: { startMs } };
}

function formatPoints(points, options = OPTIONS) {
  return formatBody({ summary: '', points }, options, 'en');
}

describe('formatBody', () => {
  it('writes every section of the template in order, with the time after each point', () => {
    const points = [
      createPoint('decisions', '출시 확정', 3_723_000),
      createPoint('agenda', '예산'),
    ];

    expect(formatBody({ summary: '요약문', points }, OPTIONS, 'ko')).toBe(
      '## 요약\n\n요약문\n\n## 안건\n\n- 예산 [12:58]\n\n## 논의 내용\n\n## 결정 사항\n\n- 출시 확정 [1:02:03]'
    );
  });

  it('omits times for a transcript without timestamps', () => {
    const body = formatPoints([createPoint('agenda', 'Budget')], {
      ...OPTIONS,
      hasTimestamps: false,
    });

    expect(body).toContain('- Budget\n');
  });

  it('omits a section of another template', () => {
    expect(formatPoints([createPoint('ideas', 'Checklist')])).not.toContain('Checklist');
  });

  it('escapes Markdown in a point', () => {
    expect(formatPoints([createPoint('agenda', '[a](b) <i>')])).toContain(
      '- \\[a\\](b) \\<i> [12:58]'
    );
  });

  it('escapes a summary that would start a section', () => {
    const body = formatBody(
      { summary: '## Decisions', points: [] },
      { ...OPTIONS, template: 'blank' },
      'en'
    );

    expect(body).toBe('## Summary\n\n\\## Decisions');
  });

  it('stays within the body limit for runaway output', () => {
    const points = ['agenda', 'discussion', 'decisions'].flatMap((sectionKey) =>
      Array(100).fill(createPoint(sectionKey, '*'.repeat(2000)))
    );

    expect(formatPoints(points).length).toBeLessThan(LIMITS.documentBodyLength);
  });
});
