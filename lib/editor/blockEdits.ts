import type { EditorBlock, EditorPart, EditorSection, EditorState, MoveOffset } from './types';

/** Includes the blank lines that follow the line break. */
const LINE_BREAK_PATTERN = /[\r\n](?:\s*[\r\n])?/;

interface BlockPosition {
  sectionId: number;
  blockIndex: number;
}

export interface BlockLocation extends BlockPosition {
  section: EditorSection;
  block: EditorBlock;
}

export function findBlock({ sections }: EditorState, blockId: number | null): BlockLocation | null {
  for (const section of sections) {
    const blockIndex = section.blocks.findIndex(({ id }) => id === blockId);
    const block = section.blocks[blockIndex];
    if (block) {
      return { section, sectionId: section.heading.id, block, blockIndex };
    }
  }
  return null;
}

export function requestFocus(
  state: EditorState,
  part: EditorPart,
  caretIndex = part.text.length
): EditorState {
  return { ...state, focusRequest: { partId: part.id, caretIndex } };
}

function spliceBlocks(
  state: EditorState,
  { sectionId, blockIndex }: BlockPosition,
  deleteCount: number,
  insertedBlocks: EditorBlock[]
): EditorState {
  const sections = state.sections.map((section) => {
    if (section.heading.id !== sectionId) {
      return section;
    }
    const blocks = [
      ...section.blocks.slice(0, blockIndex),
      ...insertedBlocks,
      ...section.blocks.slice(blockIndex + deleteCount),
    ];
    return { ...section, blocks };
  });
  return { ...state, sections };
}

function createBlock(kind: EditorBlock['kind'], id: number, text = ''): EditorBlock {
  const part = { id, text, source: null };
  return kind === 'text' ? { ...part, kind } : { ...part, kind, marker: '- ', timeMs: null };
}

/** Focuses an empty block of `kind` at the end of the section, and appends one if there is none. */
export function addBlock(
  state: EditorState,
  sectionId: number,
  kind: EditorBlock['kind']
): EditorState {
  const blocks = state.sections.find(({ heading }) => heading.id === sectionId)?.blocks ?? [];
  const lastBlock = blocks.at(-1);
  if (lastBlock?.kind === kind && lastBlock.text === '' && lastBlock.source === null) {
    return requestFocus(state, lastBlock);
  }
  const block = createBlock(kind, state.nextId);
  const position = { sectionId, blockIndex: blocks.length };
  return { ...insertBlock(state, position, block), nextId: state.nextId + 1 };
}

/** Returns the index in `lastLine` at which inserted text ends and `originalText` continues. */
function findInsertionEnd(lastLine: string, originalText: string): number {
  let index = 0;
  while (!originalText.endsWith(lastLine.slice(index))) {
    index += 1;
  }
  return index;
}

/** Replaces a point with one point for each of `lines`. The first line with text keeps the time. */
function splitPoint(state: EditorState, location: BlockLocation, lines: string[]): EditorState {
  const { block } = location;
  const retainedIndex = lines.findIndex((line) => line.trim() !== '');
  if (retainedIndex === -1) {
    return spliceBlocks(state, location, 1, [{ ...block, text: '' }]);
  }
  const points = lines.map((text, index) =>
    index === retainedIndex ? { ...block, text } : createBlock('point', state.nextId + index, text)
  );
  const lastPoint = points.at(-1) ?? block;
  const splitState = {
    ...spliceBlocks(state, location, 1, points),
    nextId: state.nextId + lines.length,
  };
  return requestFocus(splitState, lastPoint, findInsertionEnd(lastPoint.text, block.text));
}

/** A line break in a point, typed or pasted, starts a new point. */
export function setBlockText(state: EditorState, blockId: number, text: string): EditorState {
  const location = findBlock(state, blockId);
  if (!location) {
    return state;
  }
  return location.block.kind === 'point' && LINE_BREAK_PATTERN.test(text)
    ? splitPoint(state, location, text.split(LINE_BREAK_PATTERN))
    : spliceBlocks(state, location, 1, [{ ...location.block, text }]);
}

/** Appends a block's text to the block above it. A point with a time stays, so its time is kept. */
export function mergeWithPreviousBlock(state: EditorState, blockId: number): EditorState {
  const location = findBlock(state, blockId);
  const previousBlock = location?.section.blocks[location.blockIndex - 1];
  if (!location || !previousBlock) {
    return state;
  }
  const { block, sectionId, blockIndex } = location;
  const hasTime = block.kind === 'point' && block.timeMs !== null;
  if (hasTime || (block.kind !== previousBlock.kind && block.text !== '')) {
    return state;
  }
  const mergedBlock = { ...previousBlock, text: previousBlock.text + block.text };
  const position = { sectionId, blockIndex: blockIndex - 1 };
  return requestFocus(spliceBlocks(state, position, 2, [mergedBlock]), previousBlock);
}

/** At either end of its section, a block moves into the adjacent section. */
export function findMoveTarget(
  { sections }: EditorState,
  { section, sectionId, blockIndex }: BlockLocation,
  offset: MoveOffset
): BlockPosition | null {
  if (section.blocks[blockIndex + offset]) {
    return { sectionId, blockIndex: blockIndex + offset };
  }
  const adjacentSection = sections[sections.indexOf(section) + offset];
  if (!adjacentSection) {
    return null;
  }
  return {
    sectionId: adjacentSection.heading.id,
    blockIndex: offset === 1 ? 0 : adjacentSection.blocks.length,
  };
}

export function moveBlock(state: EditorState, blockId: number, offset: MoveOffset): EditorState {
  const location = findBlock(state, blockId);
  const target = location && findMoveTarget(state, location, offset);
  return target ? insertBlock(removeBlock(state, blockId), target, location.block) : state;
}

export function removeBlock(state: EditorState, blockId: number): EditorState {
  const location = findBlock(state, blockId);
  return location ? spliceBlocks(state, location, 1, []) : state;
}

/** Inserts and focuses a removed block. Does nothing when `state` contains it again. */
export function insertBlock(
  state: EditorState,
  position: BlockPosition,
  block: EditorBlock
): EditorState {
  return findBlock(state, block.id)
    ? state
    : requestFocus(spliceBlocks(state, position, 0, [block]), block);
}
