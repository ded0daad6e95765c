import { addBlock, requestFocus } from './blockEdits';
import { setPartText } from './spanEdits';
import type { EditorState, MoveOffset } from './types';

const LINE_BREAKS_PATTERN = /[\r\n]+/g;

export function setTitle(state: EditorState, title: string): EditorState {
  return { ...state, title: title.replace(LINE_BREAKS_PATTERN, ' ') };
}

export function renameSection(state: EditorState, sectionId: number, name: string): EditorState {
  const text = name.replace(LINE_BREAKS_PATTERN, ' ');
  const sections = state.sections.map((section) =>
    section.heading.id === sectionId
      ? { ...section, heading: setPartText(section.heading, text) }
      : section
  );
  return { ...state, sections };
}

/** Appends a section with an empty point, and focuses its heading. */
export function addSection(state: EditorState): EditorState {
  const heading = { id: state.nextId, text: '', spans: [], source: null };
  const sections = [...state.sections, { heading, blocks: [] }];
  const extendedState = { ...state, sections, nextId: state.nextId + 1 };
  return requestFocus(addBlock(extendedState, heading.id, 'point'), heading);
}

export function removeSection(state: EditorState, sectionId: number): EditorState {
  return { ...state, sections: state.sections.filter(({ heading }) => heading.id !== sectionId) };
}

export function moveSection(
  state: EditorState,
  sectionId: number,
  offset: MoveOffset
): EditorState {
  const sections = [...state.sections];
  const index = sections.findIndex(({ heading }) => heading.id === sectionId);
  const [section, adjacentSection] = [sections[index], sections[index + offset]];
  if (!section || !adjacentSection) {
    return state;
  }
  sections[index] = adjacentSection;
  sections[index + offset] = section;
  return { ...state, sections };
}

/** Focuses the first block of the section with `sectionId`, or of the document without it. */
export function focusFirstBlock(state: EditorState, sectionId?: number): EditorState {
  const section =
    state.sections.find(({ heading }) => heading.id === sectionId) ?? state.sections[0];
  if (!section) {
    return state;
  }
  const [block] = section.blocks;
  return block ? requestFocus(state, block) : addBlock(state, section.heading.id, 'point');
}

/** Gives each empty section an input: text for the first one, which is the summary, or a point. */
export function fillEmptySections(state: EditorState): EditorState {
  let filledState = state;
  for (const [index, { heading, blocks }] of state.sections.entries()) {
    if (blocks.length === 0) {
      filledState = addBlock(filledState, heading.id, index === 0 ? 'text' : 'point');
    }
  }
  return { ...filledState, focusRequest: null };
}
