import { without } from 'es-toolkit';
import { z } from 'zod';

import type { ContentLanguage } from '~/api/model/language';
import { type SectionKey, type Template, TEMPLATE_SECTIONS } from '~/api/model/template';

import type { GeneratedMinutes } from '../types';
import { LANGUAGE_NAMES, type Prompt } from './prompt';

const TEMPLATE_INSTRUCTIONS: Record<Template, string> = {
  minutes: 'Write the minutes of a meeting, for a member who missed it.',
  lecture: 'Write the notes of a lecture or study session, for a student to revise from.',
  brainstorm: 'Write the record of a brainstorming session, so that no idea is lost.',
  interview: "Write the notes of an interview, faithful to the interviewee's own views.",
  blank: 'Summarise a recording.',
};

const SECTION_INSTRUCTIONS: Record<SectionKey, string> = {
  summary: 'two to four sentences that give the outcome first.',
  agenda: 'each topic that was taken up, as a short noun phrase, in order.',
  discussion: 'the main facts, arguments and open questions, with their figures.',
  decisions:
    'only what was agreed, not what was proposed. If a decision changed, give the final one.',
  keyConcepts: 'each concept that was taught, as "term: explanation".',
  examples: 'each example that was given, and the concept that it illustrates.',
  reviewQuestions: 'three to five questions that the lecture itself answers; point to the answer.',
  ideas: 'every distinct idea, as "theme: idea", with the ideas of one theme next to each other.',
  shortlist: 'the ideas that the group chose to pursue, with the reason if one was given.',
  questionsAndAnswers: 'each question and the substance of its answer, as "question — answer".',
  insights: "the needs, problems and conclusions that the interviewee's answers support.",
};

const OVERVIEW_INSTRUCTIONS = [
  '- title: the subject in at most 40 characters, without a date.',
  `- summary: ${SECTION_INSTRUCTIONS.summary}`,
  '- keywords: 3 to 10 topic nouns, most important first, without particles or names of people.',
];

const EXTRACTION_INSTRUCTIONS = [
  '- actionItems: each piece of future work that someone was asked to do, offered to do, or that the group agreed is needed. List it once. Leave out finished work and rejected suggestions.',
  '  - title: a short action, such as "Send the budget report" or "예산 보고서 보내기", without the assignee or the deadline.',
  '  - assigneeName: the person exactly as named in the transcript, such as "민수 씨"; null if nobody is named. Never guess from memberNames.',
  '  - isSelfAssigned: true if a speaker takes the work on themselves ("I\'ll do it", "제가 할게요"). segmentIndex is then the segment in which they say so.',
  '  - deadlinePhrase: only the words that give the deadline, exactly as spoken, such as "by Friday" or "다음 주 월요일까지"; null if there are none. Never convert them to a date.',
  '- referencedSources: each document, book, article or website that a speaker refers to, by its spoken name.',
  'Each segmentIndex is the index of the segment that best supports the entry, or null if none does.',
];

const segmentIndexSchema = z.number().nullable();
const pointSchema = z.object({ text: z.string(), segmentIndex: segmentIndexSchema });

const overviewSchema = z.object({
  title: z.string(),
  summary: z.string(),
  keywords: z.array(z.string()),
});
export type Overview = z.infer<typeof overviewSchema>;

const actionItemSchema = z.object({
  title: z.string(),
  assigneeName: z.string().nullable(),
  isSelfAssigned: z.boolean(),
  deadlinePhrase: z.string().nullable(),
  segmentIndex: segmentIndexSchema,
});

/** Returns the sections of `template` that are lists of points. */
export function listPointSectionKeys(template: Template): SectionKey[] {
  return without(TEMPLATE_SECTIONS[template], 'summary');
}

function createMinutesSchema(template: Template): z.ZodType<GeneratedMinutes> {
  // The enum includes `summary` so that it is never empty, which JSON Schema does not allow.
  const sectionSchema = z.object({
    key: z.enum(TEMPLATE_SECTIONS[template]),
    points: z.array(pointSchema),
  });
  return overviewSchema.extend({
    sections: z.array(sectionSchema),
    actionItems: z.array(actionItemSchema),
    referencedSources: z.array(z.object({ title: z.string(), segmentIndex: segmentIndexSchema })),
  });
}

function listSectionInstructions(template: Template): string[] {
  const sectionKeys = listPointSectionKeys(template);
  if (sectionKeys.length === 0) {
    return ['- sections: an empty array.'];
  }
  return [
    '- sections: one entry for each key below, with at most 15 points of one or two sentences. Leave points empty if nothing applies.',
    ...sectionKeys.map((key) => `  - ${key}: ${SECTION_INSTRUCTIONS[key]}`),
  ];
}

function formatStyleInstruction(language: ContentLanguage): string {
  return `Write in ${LANGUAGE_NAMES[language]}, as plain text without Markdown. State only what the input supports, and keep names, numbers and units exact.`;
}

export function createMinutesPrompt(
  template: Template,
  language: ContentLanguage
): Prompt<GeneratedMinutes> {
  return {
    name: 'minutes',
    instructions: [
      TEMPLATE_INSTRUCTIONS[template],
      'In the input, segments is the transcript, or a consecutive part of it, as [index, speaker, text] rows. It may contain speech recognition errors; memberNames gives the correct spelling of names.',
      formatStyleInstruction(language),
      ...OVERVIEW_INSTRUCTIONS,
      ...listSectionInstructions(template),
      ...EXTRACTION_INSTRUCTIONS,
    ],
    replySchema: createMinutesSchema(template),
  };
}

export function createOverviewPrompt(language: ContentLanguage): Prompt<Overview> {
  return {
    name: 'overview',
    instructions: [
      'In the input, parts describes the consecutive parts of one recording. Describe the whole recording. Where parts disagree, the later one is final.',
      formatStyleInstruction(language),
      ...OVERVIEW_INSTRUCTIONS,
    ],
    replySchema: overviewSchema,
  };
}
