import fc from 'fast-check';

import { escapeMarkdown } from './escapeMarkdown';
import { parseBody } from './parseBody';
import { joinSpanTexts } from './parseInline';

function getBlocks(body: string) {
  return parseBody(body).flatMap(({ blocks }) => blocks);
}

function getTexts(body: string) {
  return getBlocks(body).map(({ spans }) => joinSpanTexts(spans));
}

describe('sections', () => {
  it('starts a section at each second-level heading', () => {
    expect(parseBody('## 안건\n\n### 세부\n\n## 결정')).toMatchObject([
      { heading: '안건', blocks: [{ kind: 'subheading' }] },
      { heading: '결정', blocks: [] },
    ]);
  });

  it('keeps the text before the first heading', () => {
    expect(parseBody('Intro\n## Agenda').map(({ heading }) => heading)).toEqual([null, 'Agenda']);
  });

  it.each(['요약', 'Summary', '要約'])(
    'recognises a leading %s section as the summary',
    (heading) => {
      const sections = parseBody(`## ${heading}\n## ${heading}`);

      expect(sections.map(({ isSummary }) => isSummary)).toEqual([true, false]);
    }
  );

  it('starts no section inside a code fence', () => {
    expect(getBlocks('```\n## comment\n```')).toMatchObject([
      { kind: 'code', spans: [{ text: '## comment' }] },
    ]);
  });
});

describe('blocks', () => {
  it('separates the time that ends a point', () => {
    expect(getBlocks('- Cap the budget [1:02:58]')).toMatchObject([
      { kind: 'listItem', spans: [{ text: 'Cap the budget' }], timeMs: 3_778_000 },
    ]);
  });

  it('keeps the time of a point that another line follows', () => {
    expect(getBlocks('- Point [00:05]\nNote').map(({ timeMs }) => timeMs)).toEqual([5_000, null]);
  });

  it.each(['\n', '\r\n'])('keeps the single line break %j', (lineBreak) => {
    expect(getTexts(`첫째 줄${lineBreak}둘째 줄`)).toEqual(['첫째 줄', '둘째 줄']);
  });

  it('marks a line after a blank line', () => {
    expect(getBlocks('a\nb\n\nc').map((block) => block.followsBlankLine)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('keeps the numbers of a list as typed', () => {
    expect(getBlocks('1. one\n5) five').map(({ ordinal }) => ordinal)).toEqual(['1.', '5)']);
  });

  it('reads checkboxes', () => {
    const blocks = getBlocks('- [ ] open\n- [x] done\n- plain');

    expect(blocks.map(({ isChecked }) => isChecked)).toEqual([false, true, undefined]);
  });

  it('reads the indent level of a nested item', () => {
    expect(getBlocks('- a\n  - b').map(({ indentLevel }) => indentLevel)).toEqual([0, 1]);
  });

  it('keeps the line above a divider a paragraph', () => {
    expect(getBlocks('text\n---').map(({ kind }) => kind)).toEqual(['paragraph', 'divider']);
  });

  it('omits a bullet without text', () => {
    expect(getTexts('- a\n- ')).toEqual(['a']);
  });
});

describe('inline spans', () => {
  it('ends bold text between punctuation and a particle', () => {
    expect(getBlocks('**예산(안)**을')[0].spans).toEqual([
      { text: '예산(안)', isBold: true },
      { text: '을' },
    ]);
  });

  it('combines nested styles', () => {
    expect(getBlocks('[**_plan_**](https://example.com)')[0].spans).toEqual([
      { text: 'plan', isBold: true, isItalic: true, url: 'https://example.com' },
    ]);
  });

  it.each([
    '3~5명 10~12시',
    '~~~ 좋아요',
    '<b>x</b>',
    '<!-- note -->',
    '[참고]: 보고서',
    '[예산](안)',
    '[open](javascript:alert(1))',
    '![chart](https://example.com/chart.png)',
    '2027. 1. 5. 회의',
    '3*4=12, 5*6=30',
    '>50명',
    'At [12:58] we agreed',
    'Score [99:99]',
    'C:\\Users\\doran',
  ])('shows %s as typed', (text) => {
    expect(getBlocks(text)).toMatchObject([{ kind: 'paragraph', timeMs: null }]);
    expect(getBlocks(text)[0].spans).toEqual([{ text }]);
  });

  it('shows a line with thousands of delimiters as typed', () => {
    const line = `${'*'.repeat(10_000)}a${'*'.repeat(10_000)}`;

    expect(getTexts(line)).toEqual([line]);
  });

  it('reverses escapeMarkdown', () => {
    const lineArbitrary = fc.string().filter((line) => line.trim() !== '');

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        expect(getTexts(escapeMarkdown(line))).toEqual([line.trim()]);
      })
    );
  });

  it('drops no word, whatever syntax surrounds it', () => {
    const unit = fc.constantFrom(...'말말말 \n*_`[]()<>#-!:"\\', '```', '## ', '1. ');

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (body) => {
        expect(JSON.stringify(parseBody(body)).match(/말/g)).toEqual(body.match(/말/g));
      }),
      { numRuns: 1_000 }
    );
  });
});
