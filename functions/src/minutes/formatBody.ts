import type { GroupDocument } from '~/api/model/document';
import type { ContentLanguage } from '~/api/model/language';
import { LIMITS } from '~/api/model/limits';
import { SECTION_HEADINGS, TEMPLATE_SECTIONS } from '~/api/model/template';
import { escapeMarkdown } from '~/lib/markdown/escapeMarkdown';
import { joinSections } from '~/lib/markdown/sections';
import { formatClockTime } from '~/lib/time/clockTime';

import { getSourceStartMs } from './getSourceStartMs';
import type { Minutes, Point } from './validateMinutes';

/** A template has at most four sections, so a fifth of the limit stays free for later edits. */
const MAX_SECTION_LENGTH = LIMITS.documentBodyLength / 5;

type BodyOptions = Pick<GroupDocument, 'template' | 'hasTimestamps'>;

function formatPoint({ text, segment }: Point, options: BodyOptions): string {
  const startMs = getSourceStartMs(segment, options);
  const timeSuffix = startMs === null ? '' : ` [${formatClockTime(startMs)}]`;
  return `- ${escapeMarkdown(text)}${timeSuffix}`;
}

/** Returns a list of the leading `points` that fit in `MAX_SECTION_LENGTH`. */
function formatPoints(points: Point[], options: BodyOptions): string {
  const list = points.map((point) => formatPoint(point, options)).join('\n');
  return list.length > MAX_SECTION_LENGTH
    ? list.slice(0, list.lastIndexOf('\n', MAX_SECTION_LENGTH))
    : list;
}

/** Returns Markdown with a heading for every section of the template, also for an empty one. */
export function formatBody(
  { summary, points }: Pick<Minutes, 'summary' | 'points'>,
  options: BodyOptions,
  language: ContentLanguage
): string {
  const sections = TEMPLATE_SECTIONS[options.template].map((sectionKey) => {
    const sectionPoints = points.filter((point) => point.sectionKey === sectionKey);
    return {
      heading: SECTION_HEADINGS[sectionKey][language],
      content:
        sectionKey === 'summary' ? escapeMarkdown(summary) : formatPoints(sectionPoints, options),
    };
  });
  return joinSections(sections);
}
