import { upperFirst } from 'es-toolkit';

import type { MinutesRequest } from '~/functions/src/clients/types';

import { splitSentences } from '../text/terms';
import type { LanguageRules, Rewrite } from './languageRules';

/** Matches a transcriber's annotation, such as `[laughter]`. */
const ANNOTATION_PATTERN = / ?(?:\[[^\]]*\]|\{[^}]*\})/g;

export interface Sentence {
  text: string;
  segmentIndex: number;
}

export function listSentences(
  segments: MinutesRequest['segments'],
  rules: LanguageRules
): Sentence[] {
  return segments.flatMap((segment) =>
    splitSentences(segment.text.replace(ANNOTATION_PATTERN, '')).map((sentence) => ({
      text: sentence.replace(rules.filler, ''),
      segmentIndex: segment.index,
    }))
  );
}

export function filterSentences(sentences: Sentence[], pattern: RegExp): Sentence[] {
  return sentences.filter(({ text }) => pattern.test(text));
}

/** Returns group 1 of `pattern` for each sentence that it matches. */
export function capturePhrases(sentences: Sentence[], pattern: RegExp): Sentence[] {
  return sentences.flatMap(({ text, segmentIndex }) => {
    const phrase = pattern.exec(text)?.[1];
    return phrase ? { text: upperFirst(phrase.trim()), segmentIndex } : [];
  });
}

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  let result = text;
  for (const [pattern, replacement] of rewrites) {
    result = result.replace(pattern, replacement);
  }
  return upperFirst(result.replace(/\s+/g, ' ').trim());
}
