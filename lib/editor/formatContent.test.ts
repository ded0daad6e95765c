import fc from 'fast-check';

import { getPlainLines } from '../markdown/getPlainLines';
import { setBlockText } from './blockEdits';
import { formatContent } from './formatContent';
import { parseContent } from './parseContent';
import { fillEmptySections, renameSection } from './sectionEdits';

const INLINE_FRAGMENTS = [
  ...'\\`*_[]()<>&#!+-=~.|•$ a가1😀',
  '**',
  '## ',
  '- ',
  '1. ',
  '[x] ',
  '---',
  '```',
  ' [12:58]',
  '&amp;',
  '<b>',
  '$&',
  '(https://a.example)',
];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

function createTextArbitrary(extraFragments = []) {
  return fc.string({
    unit: fc.constantFrom(...INLINE_FRAGMENTS, ...extraFragments),
    maxLength: 20,
    size: 'max',
  });
}

function createTypedTextArbitrary(extraFragments) {
  return createTextArbitrary(extraFragments)
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

function openBody(body) {
  return fillEmptySections(parseContent({ title: 'Notes', body }));
}

function listBlocks(body) {
  return openBody(body).sections.flatMap(({ blocks }) => blocks);
}

function editBlock(body, blockIndex, text) {
  return formatContent(setBlockText(openBody(body), listBlocks(body)[blockIndex].id, text)).body;
}

describe('opening', () => {
  it('shows a heading without its marker and escapes', () => {
    expect(openBody('## Q\\_A').sections[0].heading.text).toBe('Q_A');
  });

  it('separates the time of a point from its text', () => {
    expect(listBlocks('- Cap the \\[ad\\] budget [12:58]')).toMatchObject([
      { kind: 'point', text: 'Cap the [ad] budget', timeMs: 778_000 },
    ]);
  });

  it('puts consecutive paragraphs in one block', () => {
    expect(listBlocks('**One**\r\n\r\nTwo')).toMatchObject([{ kind: 'text', text: 'One\n\nTwo' }]);
  });

  it('starts no section inside a code fence', () => {
    expect(openBody('## Script\n```sh\n## comment\n```').sections).toHaveLength(1);
  });
});

describe('saving', () => {
  it('restores any untouched body exactly', () => {
    const bodyArbitrary = createTextArbitrary([
      '\n',
      '\n\n',
      '\r\n',
      '\r',
      '\t',
      '\n## ',
      '\n- ',
      '\n```\n',
    ]);
    const property = fc.property(bodyArbitrary, (body) => {
      expect(formatContent(openBody(body)).body).toBe(body);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves the source around an edited point unchanged', () => {
    const body = '#  Plan\r\n**Bold**\n\n\n* [Link](https://a.example)\n- Old\n\n> Quote\n';

    expect(editBlock(body, 2, 'New')).toBe(body.replace('Old', 'New'));
  });

  it('keeps the time of an edited point', () => {
    expect(editBlock('- Old [1:02:03]', 0, 'New')).toBe('- New [1:02:03]');
  });

  it('keeps the indentation, number and checkbox of an edited point', () => {
    expect(editBlock('  3. [x] Old', 0, 'New')).toBe('  3. [x] New');
  });

  it.each(['### ', '> ', '> - '])('keeps the marker %j of an edited line', (marker) => {
    expect(editBlock(`${marker}Old`, 0, 'New')).toBe(`${marker}New`);
  });

  it.each(['### Budget', '> Quote', '---', '```\na * b\n```'])(
    'keeps %j below an edited paragraph',
    (markdown) => {
      expect(editBlock(`Old\n${markdown}`, 0, 'New')).toBe(`New\n${markdown}`);
    }
  );

  it('saves an edited code block as inline code', () => {
    expect(editBlock('```\na * b\n```', 0, '\na * c\n')).toBe('`a * c`');
  });

  it('omits a point whose text was cleared', () => {
    expect(editBlock('- One [00:10]\n- Two', 0, ' ')).toBe('- Two');
  });

  it('keeps a section apart after its name was cleared', () => {
    const state = openBody('## One\n\n- A\n\n## Two\n\n- B');
    const { body } = formatContent(renameSection(state, state.sections[1].heading.id, ''));

    expect(openBody(body).sections).toHaveLength(2);
  });
});

describe('typed text', () => {
  it('reopens unchanged in a text block', () => {
    const property = fc.property(createTypedTextArbitrary(['\n', '\n\n', '\n  ']), (text) => {
      expect(listBlocks(editBlock('## Summary', 0, text))).toMatchObject([{ kind: 'text', text }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reopens unchanged in a point', () => {
    const property = fc.property(createTypedTextArbitrary(), (text) => {
      expect(listBlocks(editBlock('- Old', 0, text))).toMatchObject([{ text, timeMs: null }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reopens unchanged in a heading', () => {
    const property = fc.property(createTypedTextArbitrary(), (text) => {
      const { body } = formatContent(renameSection(openBody('## Old'), 0, text));

      expect(openBody(body).sections).toMatchObject([{ heading: { text } }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['3~5명 10~12시', '<b>x</b>', '## 1', '• 준비물', 'Lunch at [12:30]', 'a_b_c 2*3*4'])(
    'displays %s as it was typed',
    (text) => {
      expect(getPlainLines(editBlock('Old', 0, text))).toEqual([
        { text, isHeading: false, timeMs: null },
      ]);
    }
  );
});
