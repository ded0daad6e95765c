import type { InterfaceLanguage } from '~/api/model/language';
import { LIMITS } from '~/api/model/limits';
import { SECTION_HEADINGS, type Template, TEMPLATE_SECTIONS } from '~/api/model/template';
import type { DocumentContent, VersionContent } from '~/api/model/version';

import { getPlainLines } from '../markdown/getPlainLines';
import { parseBody, SUMMARY_HEADINGS } from '../markdown/parseBody';
import { joinSpanTexts } from '../markdown/parseInline';
import { joinSections } from '../markdown/sections';

const MAX_SUMMARY_LENGTH = 4_000;

export function isSameContent(left: DocumentContent, right: DocumentContent): boolean {
  return left.title === right.title && left.body === right.body;
}

/** Returns by how many code points `body` exceeds its limit, or 0. */
export function getExcessLength(body: string): number {
  return Math.max(Array.from(body).length - LIMITS.documentBodyLength, 0);
}

/** Returns the empty sections of `template`, as the version that precedes a new document. */
export function createTemplateContent(
  template: Template,
  language: InterfaceLanguage
): VersionContent {
  const sections = TEMPLATE_SECTIONS[template].map((sectionKey) => ({
    heading: SECTION_HEADINGS[sectionKey][language],
    content: '',
  }));
  return { version: 0, title: '', body: joinSections(sections) };
}

/** Returns the summary section as one line of plain text, or else the first section with content. */
export function extractSummary(body: string): string {
  const sections = parseBody(body).filter(({ blocks }) => blocks.length > 0);
  const section = sections.find(({ heading }) => SUMMARY_HEADINGS.includes(heading)) ?? sections[0];
  const text = section?.blocks.map(({ spans }) => joinSpanTexts(spans)).join(' ') ?? '';
  return Array.from(text.trim()).slice(0, MAX_SUMMARY_LENGTH).join('');
}

export function formatPlainContent({ title, body }: DocumentContent): string {
  const lines = getPlainLines(body).map(({ text, isHeading }) => (isHeading ? `\n${text}` : text));
  return [title, ...lines].join('\n');
}
