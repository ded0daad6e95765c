import type { TranslationRequest, Translator } from '~/functions/src/clients/types';

import { SAMPLE_SCRIPTS } from '../../samples/scripts';

const TRANSLATIONS_BY_TEXT = new Map(
  SAMPLE_SCRIPTS.flatMap((script) => script.segments).map(({ text, translations }) => [
    text,
    translations,
  ])
);

/** Knows only the lines of the sample scripts, and returns `null` for any other text. */
export class FakeTranslator implements Translator {
  translateTexts({ texts, targetLanguage }: TranslationRequest): Promise<(string | null)[]> {
    return Promise.resolve(
      texts.map((text) => TRANSLATIONS_BY_TEXT.get(text)?.[targetLanguage] ?? null)
    );
  }
}
