import { compact, uniq, xorBy } from 'es-toolkit';

import { joinSpanTexts, parseInline } from '../markdown/parseInline';
import { splitSections } from '../markdown/sections';

/** Returns the headings of the added, edited and removed sections, without the cost of a diff. */
export function listChangedHeadings(oldBody: string, newBody: string): string[] {
  const changedSections = xorBy(
    splitSections(newBody),
    splitSections(oldBody),
    ({ heading, content }) => `${heading}\n${content.trim()}`
  );
  const headings = compact(changedSections.map(({ heading }) => heading));
  return uniq(headings).map((heading) => joinSpanTexts(parseInline(heading)));
}
