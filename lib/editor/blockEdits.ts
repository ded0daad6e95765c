import type { InlineSpan } from '../markdown/parseInline';
import { hasText } from './formatContent';
import { createPartContent, setPartText, splitSpanLines } from './spanEdits';
import type { EditorBlock, EditorPart, EditorSection, EditorState, MoveOffset } from './types';

const LINE_BREAK_PATTERN = /[\r\n]/;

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

function createBlock(kind: EditorBlock['kind'], id: number, spans: InlineSpan[] = []): EditorBlock {
  const part = { id, ...createPartContent(spans), source: null };
  return kind === 'text'
    ? { ...part, kind, marker: '' }
    : { ...part, kind, marker: '- ', timeMs: null };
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

/**
 * Replaces a point with one point for each line of `spans`, except blank lines between two others.
 * The first line with text keeps the time.
 */
function splitPoint(state: EditorState, location: BlockLocation, spans: InlineSpan[]): EditorState {
  const { block } = location;
  const lines = splitSpanLines(spans)
    .map(createPartContent)
    .filter((line, index, { length }) => hasText(line) || index === 0 || index === length - 1);
  const retainedIndex = lines.findIndex(hasText);
  if (retainedIndex === -1) {
    return spliceBlocks(state, location, 1, [setPartText(block, '')]);
  }
  const points = lines.map((line, index) =>
    index === retainedIndex
      ? { ...block, ...line }
      : createBlock('point', state.nextId + index, line.spans)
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
  const block = setPartText(location.block, text);
  return block.kind === 'point' && LINE_BREAK_PATTERN.test(text)
    ? splitPoint(state, location, block.spans)
    : spliceBlocks(state, location, 1, [block]);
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
  const mergedBlock = {
    ...previousBlock,
    ...createPartContent([...previousBlock.spans, ...block.spans]),
  };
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
