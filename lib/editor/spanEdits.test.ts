import fc from 'fast-check';

import {
  inlineTextArbitrary,
  listStyledCharacters,
  spansArbitrary,
} from '~/tests/support/inlineSpans';

import { formatInline } from '../markdown/formatInline';
import { joinSpanTexts } from '../markdown/parseInline';
import { mergeWithPreviousBlock, setBlockText } from './blockEdits';
import { formatContent } from './formatContent';
import { parseContent } from './parseContent';
import { renameSection } from './sectionEdits';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const LINK = '[plan](<https://a.example>)';

function openBody(body) {
  return parseContent({ title: 'Notes', body });
}

/** Sets the first block to each of `texts` in turn, and returns the saved body. */
function editBody(body, ...texts) {
  const state = texts.reduce((previous, text) => setBlockText(previous, 0, text), openBody(body));
  return formatContent(state).body;
}

function getFirstBlock(body) {
  return openBody(body).sections[0].blocks[0];
}

describe('unchanged text', () => {
  it('keeps its link in a point', () => {
    expect(editBody(`- See ${LINK} [01:00]`, 'See plan today')).toBe(`- See ${LINK} today [01:00]`);
  });

  it('keeps its styles on every line of a text block', () => {
    expect(editBody('**예산**은 _확정_\n\n`a*b`', '예산은 곧 확정\n\na*b')).toBe(
      '**예산**은 곧 _확정_\n\n`a*b`'
    );
  });

  it('keeps its style in a heading', () => {
    expect(formatContent(renameSection(openBody('## **Q1**'), 0, 'Q1 plan')).body).toBe(
      '## **Q1** plan'
    );
  });

  it('keeps its link between two edits', () => {
    expect(editBody(`A ${LINK} B`, 'C plan B', 'C plan D')).toBe(`C ${LINK} D`);
  });

  it('keeps its link when its point is split', () => {
    expect(editBody(`- **See** ${LINK}`, 'See \nplan')).toBe(`- **See**\n- ${LINK}`);
  });

  it('keeps its link when its point is merged', () => {
    const state = mergeWithPreviousBlock(openBody(`- **See**\n- ${LINK}`), 1);

    expect(formatContent(state).body).toBe(`- **See**${LINK}`);
  });

  it('keeps its style when a word with the same first letter is deleted before it', () => {
    expect(editBody('Run the **test**', 'Run test')).toBe('Run **test**');
  });
});

describe('typed text', () => {
  it('takes the style of the span around it', () => {
    expect(editBody('**광고 예산**', '광고 총예산')).toBe('**광고 총예산**');
  });

  it('takes the link of the text that it replaces', () => {
    expect(editBody(`See ${LINK}`, 'See budget')).toBe('See [budget](<https://a.example>)');
  });

  it('has no style when it replaces several spans', () => {
    expect(editBody(`**See** ${LINK}`, 'Budget')).toBe('Budget');
  });

  it('does not extend a link that it follows', () => {
    expect(editBody(LINK, 'plans')).toBe(`${LINK}s`);
  });

  it('does not extend a link that starts with the same letter', () => {
    expect(editBody(`See ${LINK}`, 'See pplan', 'See prplan')).toBe(`See pr${LINK}`);
  });

  it('stays whole when it replaces an emoji with the same high surrogate', () => {
    expect(editBody('**😀** a', '😁')).toBe('😁');
  });

  it('stays literal inside a styled span', () => {
    expect(editBody('**ab**', 'a**[x]b')).toBe('**a\\*\\*\\[x\\]b**');
  });
});

describe('any edit of a styled block', () => {
  /** A body of one block, and its code points before and after a replaced range. */
  const editArbitrary = fc
    .tuple(fc.constantFrom('', '- '), spansArbitrary, fc.nat(), fc.nat())
    .map(([marker, spans, startSeed, lengthSeed]) => {
      const body = marker + formatInline(spans).trim();
      const characters = getFirstBlock(body).spans.flatMap((span) =>
        Array.from(span.text, (text) => ({ ...span, text }))
      );
      const startIndex = startSeed % (characters.length + 1);
      const endIndex = startIndex + (lengthSeed % (characters.length - startIndex + 1));
      return { body, prefix: characters.slice(0, startIndex), suffix: characters.slice(endIndex) };
    });

  it('reopens with the text that was typed', () => {
    const property = fc.property(editArbitrary, inlineTextArbitrary, (edit, typedText) => {
      const text = (joinSpanTexts(edit.prefix) + typedText + joinSpanTexts(edit.suffix)).trim();
      fc.pre(text !== '');

      expect(getFirstBlock(editBody(edit.body, text)).text).toBe(text);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the styles before and after the edit', () => {
    const property = fc.property(editArbitrary, inlineTextArbitrary, (edit, typedText) => {
      // `Z` is in no generated text, so the edit has only one possible position.
      const text = `${joinSpanTexts(edit.prefix)}Z${typedText}Z${joinSpanTexts(edit.suffix)}`;
      const characters = listStyledCharacters(getFirstBlock(editBody(edit.body, text)).spans);
      const texts = characters.map((character) => character.text);

      expect([
        characters.slice(0, texts.indexOf('Z')),
        characters.slice(texts.lastIndexOf('Z') + 1),
      ]).toEqual([listStyledCharacters(edit.prefix), listStyledCharacters(edit.suffix)]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
