import { range } from 'es-toolkit';
import fc from 'fast-check';

import { getPlainLines } from '../markdown/getPlainLines';
import { diffBodies, diffText, listChangedSections } from './diffContent';

function formatSpans(spans) {
  return spans
    .map(
      ({ change, text }) =>
        ({ added: `{+${text}}`, removed: `{-${text}}`, unchanged: text })[change]
    )
    .join('');
}

function formatLines(lines) {
  return lines.map(({ spans }) => formatSpans(spans));
}

function listTextsWithout(lines, omittedChange) {
  return lines
    .filter(({ change }) => change !== omittedChange)
    .map(({ spans }) =>
      spans
        .filter(({ change }) => change !== omittedChange)
        .map(({ text }) => text)
        .join('')
    );
}

describe('diffText', () => {
  it('marks whole Korean words', () => {
    expect(formatSpans(diffText('출시는 3월 2일에 해요.', '출시는 3월 9일에 해요.'))).toBe(
      '출시는 3월 {-2일에}{+9일에} 해요.'
    );
  });

  it('marks single characters in text without spaces', () => {
    expect(formatSpans(diffText('三月に発売', '四月に発売'))).toBe('{-三}{+四}月に発売');
  });

  it('marks consecutive replaced words as one phrase', () => {
    expect(formatSpans(diffText('Launch on March 2 now', 'Launch on April 9 now'))).toBe(
      'Launch on {-March 2}{+April 9} now'
    );
  });
});

describe('diffBodies', () => {
  it('pairs an edited point with its old text, next to an added one', () => {
    expect(
      formatLines(diffBodies('- Cap the ad budget', '- Hire\n- Cap the travel budget'))
    ).toEqual(['{+Hire}', 'Cap the {-ad}{+travel} budget']);
  });

  it('shows unrelated lines as removed and added', () => {
    expect(formatLines(diffBodies('- Cap the budget', '- Hire'))).toEqual([
      '{-Cap the budget}',
      '{+Hire}',
    ]);
  });

  it('compares the displayed text, not the syntax', () => {
    expect(diffBodies('* a\\_b', '- a_b')).toMatchObject([{ change: 'unchanged' }]);
  });

  it('contains every line of both bodies in order', () => {
    const unit = fc.constantFrom('a', 'b ', '가 ', ' ', '.', '\n', '\n- ', '\n## ', ' [01:00]\n');
    const bodyArbitrary = fc.string({ unit, maxLength: 30, size: 'max' });
    const property = fc.property(bodyArbitrary, bodyArbitrary, (oldBody, newBody) => {
      const lines = diffBodies(oldBody, newBody);

      expect(listTextsWithout(lines, 'added')).toEqual(
        getPlainLines(oldBody).map(({ text }) => text)
      );
      expect(listTextsWithout(lines, 'removed')).toEqual(
        getPlainLines(newBody).map(({ text }) => text)
      );
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('reports every line of a long body that was rewritten', () => {
    const [oldBody, newBody] = ['old', 'new'].map((word) =>
      range(1_000)
        .map((index) => `- ${word}${index}`)
        .join('\n')
    );

    expect(diffBodies(oldBody, newBody)).toHaveLength(2_000);
  });
});

it('lists only the changed lines, under their headings', () => {
  const lines = diffBodies('## A\n- One\n## B\n- Two', '## A\n- One\n## B\n- Two\n- Three');

  expect(listChangedSections(lines).map(formatLines)).toEqual([['B', '{+Three}']]);
});
