import type { Root } from 'mdast';
import { fromMarkdown, type Options } from 'mdast-util-from-markdown';
import { cjkFriendlyExtension } from 'micromark-extension-cjk-friendly';

// CommonMark alone leaves the asterisks in `**예산(안)**을`.
const PARSER_OPTIONS: Options = {
  extensions: [cjkFriendlyExtension(), { disable: { null: ['htmlFlow', 'htmlText'] } }],
};

/** Parses a document body. HTML stays text. */
export function parseMarkdown(markdown: string): Root {
  return fromMarkdown(markdown, PARSER_OPTIONS);
}
