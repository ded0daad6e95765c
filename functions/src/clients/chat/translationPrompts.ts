import { z } from 'zod';

import type { ContentLanguage } from '~/api/model/language';

import { LANGUAGE_NAMES, type Prompt } from './prompt';

const translatedLineSchema = z.object({
  id: z.number(),
  sourcePrefix: z.string(),
  translation: z.string().trim(),
});
export type TranslatedLine = z.infer<typeof translatedLineSchema>;

function formatStyleInstruction(targetLanguage: ContentLanguage): string {
  const languageName = LANGUAGE_NAMES[targetLanguage];
  return `Translate into natural spoken ${languageName}. Keep names, numbers and units exact, and add nothing. Copy text that is already in ${languageName}.`;
}

export function createBatchTranslationPrompt(
  targetLanguage: ContentLanguage
): Prompt<{ lines: TranslatedLine[] }> {
  return {
    name: 'batchTranslation',
    instructions: [
      'In the input, lines holds consecutive lines of a meeting transcript.',
      formatStyleInstruction(targetLanguage),
      'Return exactly one entry for each line. Never skip, merge or split lines, even where a sentence continues on the next line.',
      "- id: the line's id.",
      "- sourcePrefix: the first three words of the line's text, or its first six characters if it has no spaces, copied exactly.",
      '- translation: the translation of that line alone.',
    ],
    replySchema: z.object({ lines: z.array(translatedLineSchema) }),
  };
}

export function createLineTranslationPrompt(
  targetLanguage: ContentLanguage
): Prompt<{ translation: string }> {
  return {
    name: 'lineTranslation',
    instructions: [
      'In the input, text is one line of a meeting transcript.',
      formatStyleInstruction(targetLanguage),
    ],
    replySchema: z.object({ translation: z.string().trim() }),
  };
}
