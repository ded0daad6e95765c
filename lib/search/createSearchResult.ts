import { maxBy, sumBy } from 'es-toolkit';

import type { GroupDocument } from '~/api/model/document';
import type { SearchLine, SearchResult } from '~/api/model/search';

import { findWordRanges } from './findMatches';
import { normalizeText, splitWords } from './normalizeText';

const MAX_PREFIX_LENGTH = 30;
const MAX_EXCERPT_LENGTH = 160;

/** The lines of a cached document are scored again at every keystroke. */
const normalizedTextByLine = new WeakMap<SearchLine, string>();

function getNormalizedText(line: SearchLine): string {
  const normalizedText = normalizedTextByLine.get(line) ?? normalizeText(line.text);
  normalizedTextByLine.set(line, normalizedText);
  return normalizedText;
}

/** Returns the line with most words of `query`, or the first body line when no line has any. */
function selectBestLine(lines: SearchLine[], title: string, query: string): SearchLine | undefined {
  const words = splitWords(query);
  const normalizedTitle = normalizeText(title);
  const scoredLines = lines.map((line) => {
    const normalizedText = getNormalizedText(line);
    const matchedWords = words.filter((word) => normalizedText.includes(word));
    // A result also shows its title, so a word that the title lacks is worth more.
    return { line, score: sumBy(matchedWords, (word) => (normalizedTitle.includes(word) ? 1 : 3)) };
  });
  const candidates = scoredLines.filter(({ line, score }) => score > 0 || line.source === 'body');
  return maxBy(candidates, ({ score }) => score)?.line;
}

/** Shortens `text` to the part around `matchIndex`, starting at a word where there is one. */
function createExcerpt(text: string, matchIndex: number): string {
  const prefixCharacters = Array.from(text.slice(0, matchIndex));
  const prefix =
    prefixCharacters.length > MAX_PREFIX_LENGTH
      ? `…${prefixCharacters
          .slice(-MAX_PREFIX_LENGTH)
          .join('')
          .replace(/^\S*\s+/, '')}`
      : text.slice(0, matchIndex);
  const characters = Array.from(prefix + text.slice(matchIndex));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

function createSnippet(line: SearchLine, query: string): SearchLine {
  const [firstRange] = findWordRanges(line.text, query);
  return { ...line, text: createExcerpt(line.text, firstRange?.startIndex ?? 0) };
}

/** Returns the result for a document that matches `query`, with a snippet from `lines`. */
export function createSearchResult(
  { id: documentId, title, template, createdAt }: GroupDocument,
  lines: SearchLine[],
  query: string
): SearchResult {
  const line = selectBestLine(lines, title, query);
  return {
    documentId,
    title,
    template,
    createdAt,
    snippet: line ? createSnippet(line, query) : null,
  };
}
