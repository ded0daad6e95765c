import type { InlineSpan } from '../markdown/parseInline';

/** What a part was parsed from, so that an unchanged part is saved exactly as it was. */
interface PartSource {
  text: string;
  markdown: string;
  /** The whitespace between the part with `previousId` and this part. */
  separator: string;
  previousId: number | null;
}

/** A piece of the body that has its own input. */
export interface EditorPart {
  id: number;
  /** Plain text, without syntax or escapes. */
  text: string;
  /** `text` with its styles, which the input does not show. */
  spans: InlineSpan[];
  /** `null` for a part that the body did not contain. */
  source: PartSource | null;
}

interface BlockPart extends EditorPart {
  /** The Markdown before the first line, such as `- ` or `> `. Empty for a paragraph. */
  marker: string;
}

interface TextBlock extends BlockPart {
  kind: 'text';
}

/** One line of a list. */
interface PointBlock extends BlockPart {
  kind: 'point';
  timeMs: number | null;
}

export type EditorBlock = TextBlock | PointBlock;

export interface EditorSection {
  /** Its id also identifies the section. */
  heading: EditorPart;
  blocks: EditorBlock[];
}

export interface FocusRequest {
  partId: number;
  caretIndex: number;
}

export interface EditorState {
  title: string;
  sections: EditorSection[];
  /** The whitespace after the last part of the body. */
  trailingWhitespace: string;
  nextId: number;
  focusRequest: FocusRequest | null;
}

export type EditorUpdate = (state: EditorState) => EditorState;

/** -1 moves towards the start of the document, and 1 towards its end. */
export type MoveOffset = -1 | 1;
