import { uniqBy } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';
import type { SectionKey } from '~/api/model/template';
import type { TranscriptSegment } from '~/api/model/transcript';

import type { GeneratedActionItem, GeneratedMinutes } from '../clients/types';
import { truncateText } from '../common/truncateText';

const MAX_SUMMARY_LENGTH = 4_000;
const MAX_POINT_LENGTH = 2_000;
const MAX_KEYWORD_LENGTH = 60;
const MAX_KEYWORD_COUNT = 10;
const MAX_ACTION_ITEM_COUNT = 100;
const MAX_SOURCE_COUNT = 50;

/** `segment` is `null` when the model named no segment, or one that does not exist. */
interface SegmentReference {
  segment: TranscriptSegment | null;
}

export type Point = SegmentReference & { sectionKey: SectionKey; text: string };
export type ActionItem = SegmentReference & Omit<GeneratedActionItem, 'segmentIndex'>;

/** Model output whose texts are single lines within their limits. Any text may be empty. */
export interface Minutes {
  title: string;
  summary: string;
  keywords: string[];
  points: Point[];
  actionItems: ActionItem[];
  referencedSources: (SegmentReference & { title: string })[];
}

function cleanText(text: string, maxLength: number): string {
  const line = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return line.length > maxLength ? `${truncateText(line, maxLength - 1)}…` : line;
}

function cleanKeywords(keywords: string[]): string[] {
  const cleanedKeywords = keywords
    .map((keyword) => cleanText(keyword.replace(/^\s*#/, ''), MAX_KEYWORD_LENGTH))
    .filter((keyword) => keyword !== '');
  return uniqBy(cleanedKeywords, (keyword) => keyword.toLowerCase()).slice(0, MAX_KEYWORD_COUNT);
}

/** Two people can be given the same task, and one person the same task for two dates. */
function getActionItemKey(item: ActionItem): string {
  const assignee = item.isSelfAssigned ? item.segment?.speakerLabel : item.assigneeName;
  return JSON.stringify([item.title, assignee, item.deadlinePhrase]);
}

/** Bounds untrusted model output, drops blank and repeated items, and resolves segment indexes. */
export function validateMinutes(
  generatedMinutes: GeneratedMinutes,
  segments: TranscriptSegment[]
): Minutes {
  function findSegment(segmentIndex: number | null): TranscriptSegment | null {
    return segmentIndex === null ? null : (segments[segmentIndex] ?? null);
  }

  const points = generatedMinutes.sections
    .flatMap((section) =>
      section.points.map(({ text, segmentIndex }) => ({
        sectionKey: section.key,
        text: cleanText(text, MAX_POINT_LENGTH),
        segment: findSegment(segmentIndex),
      }))
    )
    .filter(({ text }) => text !== '');
  const actionItems = generatedMinutes.actionItems
    .map(({ title, segmentIndex, ...assignment }) => ({
      ...assignment,
      title: cleanText(title, LIMITS.titleLength),
      segment: findSegment(segmentIndex),
    }))
    .filter(({ title }) => title !== '');
  const sources = generatedMinutes.referencedSources
    .map(({ title, segmentIndex }) => ({
      title: cleanText(title, LIMITS.titleLength),
      segment: findSegment(segmentIndex),
    }))
    .filter(({ title }) => title !== '');

  return {
    title: cleanText(generatedMinutes.title, LIMITS.titleLength),
    summary: cleanText(generatedMinutes.summary, MAX_SUMMARY_LENGTH),
    keywords: cleanKeywords(generatedMinutes.keywords),
    points: uniqBy(points, ({ sectionKey, text }) => `${sectionKey}:${text}`),
    actionItems: uniqBy(actionItems, getActionItemKey).slice(0, MAX_ACTION_ITEM_COUNT),
    referencedSources: uniqBy(sources, ({ title }) => title).slice(0, MAX_SOURCE_COUNT),
  };
}
