import type { BodyBlock } from '~/lib/markdown/parseBlocks';

/** A point is a top-level list item. */
export function isPoint({ kind, indentLevel, isQuoted }: BodyBlock): boolean {
  return kind === 'listItem' && indentLevel === 0 && !isQuoted;
}

/** Groups `blocks` into the rows of a card: a point with its indented lines, or a run of prose. */
export function groupBlocks(blocks: BodyBlock[]): BodyBlock[][] {
  const rows: [BodyBlock, ...BodyBlock[]][] = [];
  for (const block of blocks) {
    const lastRow = rows.at(-1);
    if (lastRow && (isPoint(lastRow[0]) ? block.indentLevel > 0 : !isPoint(block))) {
      lastRow.push(block);
    } else {
      rows.push([block]);
    }
  }
  return rows;
}
