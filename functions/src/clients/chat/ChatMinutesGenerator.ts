import { chunk, pick } from 'es-toolkit';

import type { Template } from '~/api/model/template';

import type { GeneratedMinutes, MinutesGenerator, MinutesRequest } from '../types';
import type { ChatCompletionsClient } from './ChatCompletionsClient';
import {
  createMinutesPrompt,
  createOverviewPrompt,
  listPointSectionKeys,
  type Overview,
} from './minutesPrompts';
import { estimateTokenCount, splitByTokenCount } from './tokens';

/** This many overviews of a few sentences each fit in the smallest supported context. */
const OVERVIEW_BATCH_SIZE = 12;

/** Lists are joined in code, so that no model request can drop a decision or a task. */
function mergeLists(
  parts: GeneratedMinutes[],
  template: Template
): Omit<GeneratedMinutes, keyof Overview> {
  const sections = parts.flatMap((part) => part.sections);
  return {
    sections: listPointSectionKeys(template).map((key) => ({
      key,
      points: sections.flatMap((section) => (section.key === key ? section.points : [])),
    })),
    actionItems: parts.flatMap((part) => part.actionItems),
    referencedSources: parts.flatMap((part) => part.referencedSources),
  };
}

/** Uses one request, unless the transcript exceeds the context: then it is split, never truncated. */
export class ChatMinutesGenerator implements MinutesGenerator {
  constructor(private readonly chatClient: ChatCompletionsClient) {}

  async generateMinutes(request: MinutesRequest): Promise<GeneratedMinutes> {
    const parts = await this.generateParts(request);
    const overviews = parts.map((part) => pick(part, ['title', 'summary', 'keywords']));
    return {
      ...(await this.mergeOverviews(overviews, request)),
      ...mergeLists(parts, request.template),
    };
  }

  private async generateParts({
    template,
    language,
    memberNames,
    segments,
    signal,
  }: MinutesRequest): Promise<GeneratedMinutes[]> {
    const prompt = createMinutesPrompt(template, language);
    const rows = segments.map(({ index, speakerLabel, text }) => [index, speakerLabel, text]);
    const maxRowTokenCount =
      this.chatClient.getMaxInputTokenCount(prompt) -
      estimateTokenCount(JSON.stringify({ memberNames, segments: [] }));

    const parts: GeneratedMinutes[] = [];
    for (const batch of splitByTokenCount(rows, maxRowTokenCount)) {
      parts.push(await this.chatClient.runPrompt(prompt, { memberNames, segments: batch }, signal));
    }
    return parts;
  }

  private async mergeOverviews(
    overviews: Overview[],
    { language, signal }: MinutesRequest
  ): Promise<Overview> {
    const [firstOverview, ...laterOverviews] = overviews;
    if (!firstOverview) {
      throw new Error('generateMinutes requires at least one element in segments');
    }

    const prompt = createOverviewPrompt(language);
    let overview = firstOverview;
    for (const batch of chunk(laterOverviews, OVERVIEW_BATCH_SIZE)) {
      overview = await this.chatClient.runPrompt(prompt, { parts: [overview, ...batch] }, signal);
    }
    return overview;
  }
}
