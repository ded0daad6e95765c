import {
  addBlock,
  findBlock,
  insertBlock,
  mergeWithPreviousBlock,
  moveBlock,
  removeBlock,
  setBlockText,
} from './blockEdits';
import { formatContent } from './formatContent';
import { parseContent } from './parseContent';
import { addSection, moveSection, removeSection, renameSection, setTitle } from './sectionEdits';

const BODY = '## Agenda\n\n- Venue\n- Budget [01:00]\n\n## Decisions\n\n- Launch\n- Hire';
const STATE = parseContent({ title: 'Notes', body: BODY });

function listParts(state) {
  return state.sections.flatMap(({ heading, blocks }) => [heading, ...blocks]);
}

function getId(text) {
  return listParts(STATE).find((part) => part.text === text).id;
}

function getBody(state) {
  return formatContent(state).body;
}

function listTexts(state) {
  return state.sections.map(({ blocks }) => blocks.map(({ text }) => text));
}

/** Returns the text of the part that receives the focus, with `|` at the caret. */
function formatCaret(state) {
  const { partId, caretIndex } = state.focusRequest;
  const { text } = listParts(state).find(({ id }) => id === partId);
  return `${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`;
}

describe('a line break in a point', () => {
  it.each([
    ['at the end', 'Venue\n', ['Venue', ''], '|'],
    ['in the middle', 'Ve\nnue', ['Ve', 'nue'], '|nue'],
    ['at the start', '\nVenue', ['', 'Venue'], '|Venue'],
    ['in pasted text', 'VeA\r\n\r\nB\nCnue', ['VeA', 'B', 'Cnue'], 'C|nue'],
  ])('splits it %s', (_position, text, expectedTexts, expectedCaret) => {
    const state = setBlockText(STATE, getId('Venue'), text);

    expect(listTexts(state)[0]).toEqual([...expectedTexts, 'Budget']);
    expect(formatCaret(state)).toBe(expectedCaret);
  });

  it('leaves the time with the original text', () => {
    expect(getBody(setBlockText(STATE, getId('Budget'), '\nBudget'))).toBe(BODY);
  });

  it('adds no point to an empty one', () => {
    expect(listTexts(setBlockText(STATE, getId('Venue'), '\n'))[0]).toEqual(['', 'Budget']);
  });

  it('gives each new point its own id', () => {
    const state = addSection(setBlockText(STATE, getId('Venue'), 'A\nB\nC'));
    const ids = listParts(state).map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe('mergeWithPreviousBlock', () => {
  it('joins two points and puts the caret between their texts', () => {
    const state = mergeWithPreviousBlock(STATE, getId('Hire'));

    expect(listTexts(state)[1]).toEqual(['LaunchHire']);
    expect(formatCaret(state)).toBe('Launch|Hire');
  });

  it('leaves a point that has a time', () => {
    expect(mergeWithPreviousBlock(STATE, getId('Budget'))).toBe(STATE);
  });

  it('leaves the first point of a section', () => {
    expect(mergeWithPreviousBlock(STATE, getId('Launch'))).toBe(STATE);
  });
});

describe('blocks', () => {
  it('moves a point within its section', () => {
    expect(listTexts(moveBlock(STATE, getId('Venue'), 1))[0]).toEqual(['Budget', 'Venue']);
  });

  it('moves the last point into the next section with its time', () => {
    expect(getBody(moveBlock(STATE, getId('Budget'), 1))).toBe(
      '## Agenda\n\n- Venue\n\n## Decisions\n\n- Budget [01:00]\n- Launch\n- Hire'
    );
  });

  it('moves the first point to the end of the previous section', () => {
    expect(listTexts(moveBlock(STATE, getId('Launch'), -1))).toEqual([
      ['Venue', 'Budget', 'Launch'],
      ['Hire'],
    ]);
  });

  it('does not move a point out of the document', () => {
    expect(moveBlock(STATE, getId('Hire'), 1)).toBe(STATE);
  });

  it('restores the body when a removal is undone', () => {
    const location = findBlock(STATE, getId('Venue'));

    expect(getBody(insertBlock(removeBlock(STATE, getId('Venue')), location, location.block))).toBe(
      BODY
    );
  });

  it('reuses an empty last point instead of adding another', () => {
    const state = addBlock(addBlock(STATE, getId('Agenda'), 'point'), getId('Agenda'), 'point');

    expect(listTexts(state)[0]).toEqual(['Venue', 'Budget', '']);
  });
});

describe('sections', () => {
  it('moves a section with its points', () => {
    expect(getBody(moveSection(STATE, getId('Decisions'), -1))).toBe(
      '## Decisions\n\n- Launch\n- Hire\n\n## Agenda\n\n- Venue\n- Budget [01:00]'
    );
  });

  it('removes a section with its points', () => {
    expect(getBody(removeSection(STATE, getId('Agenda')))).toBe('## Decisions\n\n- Launch\n- Hire');
  });

  it('saves a new section once it has a name', () => {
    const state = addSection(STATE);

    expect(getBody(renameSection(state, state.focusRequest.partId, 'Risks'))).toBe(
      `${BODY}\n\n## Risks`
    );
  });

  it('omits a new section that stays empty', () => {
    expect(getBody(addSection(STATE))).toBe(BODY);
  });

  it('keeps a pasted section name on one line', () => {
    expect(getBody(renameSection(STATE, getId('Agenda'), 'Next\nsteps'))).toMatch(
      /^## Next steps\n/
    );
  });
});

it('keeps a pasted title on one line', () => {
  expect(formatContent(setTitle(STATE, 'March\r\nplan\n')).title).toBe('March plan');
});
