import { chunk } from 'es-toolkit';

import { extractAlphanumerics } from '../../common/extractAlphanumerics';
import { InvalidReplyError } from '../errors';
import type { TranslationRequest, Translator } from '../types';
import type { ChatCompletionsClient } from './ChatCompletionsClient';
import { splitByTokenCount } from './tokens';
import {
  createBatchTranslationPrompt,
  createLineTranslationPrompt,
  type TranslatedLine,
} from './translationPrompts';

const MAX_BATCH_SIZE = 40;
/** Allows for ids, source prefixes and a translation that is longer than its source. */
const OUTPUT_TOKENS_PER_INPUT_TOKEN = 3;

/** A model that skips a line may renumber the rest, so `sourcePrefix` must match as well as `id`. */
function findTranslation(replyLines: TranslatedLine[], id: number, text: string): string | null {
  const [line, ...duplicates] = replyLines.filter((replyLine) => replyLine.id === id);
  if (!line || duplicates.length > 0 || line.translation === '') {
    return null;
  }
  const prefix = extractAlphanumerics(line.sourcePrefix);
  return prefix !== '' && extractAlphanumerics(text).startsWith(prefix) ? line.translation : null;
}

/** Returns `null` for each missing line, and for its neighbours, which may have absorbed it. */
function alignTranslations(texts: string[], replyLines: TranslatedLine[]): (string | null)[] {
  const translations = texts.map((text, id) => findTranslation(replyLines, id, text));
  return translations.map((translation, id) =>
    translations[id - 1] === null || translations[id + 1] === null ? null : translation
  );
}

/** Translates in batches, then translates alone each line that a batch did not account for. */
export class ChatTranslator implements Translator {
  constructor(private readonly chatClient: ChatCompletionsClient) {}

  async translateTexts(request: TranslationRequest): Promise<(string | null)[]> {
    const maxBatchTokenCount = this.chatClient.maxOutputTokenCount / OUTPUT_TOKENS_PER_INPUT_TOKEN;
    const batches = chunk(request.texts, MAX_BATCH_SIZE).flatMap((texts) =>
      splitByTokenCount(texts, maxBatchTokenCount)
    );

    const translations: (string | null)[] = [];
    for (const texts of batches) {
      const batchTranslations = texts.length > 1 ? await this.translateBatch(texts, request) : [];
      for (const [index, text] of texts.entries()) {
        translations.push(batchTranslations[index] ?? (await this.translateLine(text, request)));
      }
    }
    return translations;
  }

  private async translateBatch(
    texts: string[],
    { targetLanguage, signal }: TranslationRequest
  ): Promise<(string | null)[]> {
    const prompt = createBatchTranslationPrompt(targetLanguage);
    const lines = texts.map((text, id) => ({ id, text }));
    try {
      const reply = await this.chatClient.runPrompt(prompt, { lines }, signal);
      return alignTranslations(texts, reply.lines);
    } catch (error) {
      if (error instanceof InvalidReplyError) {
        return texts.map(() => null);
      }
      throw error;
    }
  }

  private async translateLine(
    text: string,
    { targetLanguage, signal }: TranslationRequest
  ): Promise<string | null> {
    const prompt = createLineTranslationPrompt(targetLanguage);
    const { translation } = await this.chatClient.runPrompt(prompt, { text }, signal);
    return translation === '' ? null : translation;
  }
}
