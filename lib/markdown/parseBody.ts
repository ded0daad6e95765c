import { SECTION_HEADINGS } from '~/api/model/template';

import { type BodyBlock, parseBlocks } from './parseBlocks';
import { joinSpanTexts } from './parseInline';

export const SUMMARY_HEADINGS: (string | null)[] = Object.values(SECTION_HEADINGS.summary);

export interface BodySection {
  /** Plain text; `null` for the blocks before the first heading. */
  heading: string | null;
  isSummary: boolean;
  /** Holds no block of kind `heading`, and is empty for a section without content. */
  blocks: BodyBlock[];
}

function isEmptyBullet({ kind, spans, timeMs, ordinal }: BodyBlock): boolean {
  return kind === 'listItem' && spans.length === 0 && timeMs === null && ordinal === undefined;
}

/** Parses a document body into the model that the screen and the exports draw. */
export function parseBody(body: string): BodySection[] {
  const preamble: BodySection = { heading: null, isSummary: false, blocks: [] };
  const sections: BodySection[] = [];

  for (const block of parseBlocks(body)) {
    if (block.kind === 'heading') {
      const heading = joinSpanTexts(block.spans);
      const isSummary = sections.length === 0 && SUMMARY_HEADINGS.includes(heading);
      sections.push({ heading, isSummary, blocks: [] });
    } else if (!isEmptyBullet(block)) {
      (sections.at(-1) ?? preamble).blocks.push(block);
    }
  }
  return preamble.blocks.length === 0 ? sections : [preamble, ...sections];
}
