import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { GroupDocument } from '~/api/model/document';
import type { InterfaceLanguage } from '~/api/model/language';
import type { Task } from '~/api/model/task';
import type { TranscriptSegment } from '~/api/model/transcript';

import type { BodyBlock } from '../markdown/parseBlocks';
import { parseBody } from '../markdown/parseBody';
import type { InlineSpan } from '../markdown/parseInline';
import { formatClockTime } from '../time/clockTime';
import { formatDate } from '../time/formatDate';
import { getSpeakerNames } from '../transcript/speakerNames';
import type { ExportContent, ExportSection } from './types';

interface ExportSource {
  document: GroupDocument;
  projectName: string | undefined;
  tasks: (Pick<Task, 'title' | 'done' | 'dueAt'> & { assigneeName: string | null })[];
  /** Empty for an export without the transcript. */
  segments: TranscriptSegment[];
  language: InterfaceLanguage;
  t: TFunction;
}

function createBlock(spans: InlineSpan[], fields: Partial<BodyBlock>): BodyBlock {
  return {
    kind: 'paragraph',
    spans,
    timeMs: null,
    indentLevel: 0,
    followsBlankLine: false,
    ...fields,
  };
}

function createDetailLines({ document, projectName, language, t }: ExportSource): string[] {
  const names = [...getSpeakerNames(document.speakers, language).values()].join(', ');
  const keywords = document.keywords.join(', ');
  return compact([
    `${t(`common.templates.${document.template}`)} · ${formatDate(document.createdAt, 'fullDateTime', language)}`,
    projectName && t('transfer.export.project', { name: projectName }),
    names && t('transfer.export.speakers', { names }),
    keywords && t('transfer.export.keywords', { keywords }),
  ]);
}

/** The time of a recorded point refers to the transcript, and is left out together with it. */
function createBodySections({ document, segments }: ExportSource): ExportSection[] {
  const sections = parseBody(document.body);
  if (document.recordingId === null || segments.length > 0) {
    return sections;
  }
  return sections.map(({ heading, blocks }) => ({
    heading,
    blocks: blocks.map((block) => ({ ...block, timeMs: null })),
  }));
}

function createTaskBlocks({ tasks, language, t }: ExportSource): BodyBlock[] {
  return tasks.map(({ title, done, assigneeName, dueAt }) => {
    const deadline =
      dueAt && t('transfer.export.due', { date: formatDate(dueAt, 'weekdayDateTime', language) });
    const details = compact([assigneeName, deadline]).join(' · ');
    const text = compact([title, details]).join(' — ');
    return createBlock([{ text }], { kind: 'listItem', isChecked: done });
  });
}

function createTranscriptBlocks({ document, segments, language }: ExportSource): BodyBlock[] {
  const speakerNames = getSpeakerNames(document.speakers, language);
  return segments.flatMap(({ speakerLabel, startMs, text, translation }, index) => {
    const name = speakerNames.get(speakerLabel) ?? speakerLabel;
    const time = document.hasTimestamps ? ` (${formatClockTime(startMs)})` : '';
    const followsBlankLine = speakerLabel !== segments[index - 1]?.speakerLabel;
    const block = createBlock([{ text: name, isBold: true }, { text: `${time}: ${text}` }], {
      followsBlankLine,
    });
    return translation ? [block, createBlock([{ text: translation }], { isQuoted: true })] : block;
  });
}

/** Collects a document's content for export. Sections without content are left out. */
export function createExportContent(source: ExportSource): ExportContent {
  const { document, t } = source;
  const sourceBlocks = document.referencedSources.map(({ title }) =>
    createBlock([{ text: title }], { kind: 'listItem' })
  );
  const sections = [
    ...createBodySections(source),
    { heading: t('documentDetail.sections.actionItems'), blocks: createTaskBlocks(source) },
    { heading: t('documentDetail.sections.sources'), blocks: sourceBlocks },
    { heading: t('documentDetail.tabs.transcript'), blocks: createTranscriptBlocks(source) },
  ];
  return {
    title: document.title,
    detailLines: createDetailLines(source),
    sections: sections.filter(({ blocks }) => blocks.length > 0),
  };
}
