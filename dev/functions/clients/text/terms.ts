import { isStopWord } from './stopWords';

const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’-]\p{L}+|[,.]\d+\p{L}*)*/gu;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const KOREAN_PARTICLE_PATTERN =
  /(?<=..)(?:(?:에서|에게|으로|까지|부터|보다|에)[는도]?|이에요|예요|입니다|인가요|이란|[은는이가을를의와과도로만란])$|(?<=^.)[은는을를에]$/u;
/** Matches a conjugated verb or adjective, unless it is built on a noun, as 결정했어요 is. */
const KOREAN_PREDICATE_PATTERN =
  /^(?!..[하해했할합되됐]).{2,}(?:요|죠|니다|는데|지만|[아어]서|[았었]고)$/;
const ENGLISH_CONTRACTION_PATTERN = /^\w+n['’]t$|['’]\w+$/;
const ENGLISH_SUFFIX_PATTERN = /(?<=\w{3})(?:ing|ed|es|e)$|(?<=\w[^s])s$/;

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

export function isKorean(word: string): boolean {
  return /^\p{sc=Hangul}/u.test(word);
}

export function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[.!?])\s+|(?<=[。！？])|\n/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

export function isQuestion(sentence: string): boolean {
  return /[?？]$/.test(sentence);
}

/** Returns the lower-case words of `text`. Japanese and Chinese are split by dictionary. */
export function splitWords(text: string): string[] {
  const letterRuns = text.normalize().toLowerCase().match(WORD_PATTERN) ?? [];
  return letterRuns.flatMap((run) =>
    UNSPACED_SCRIPT_PATTERN.test(run)
      ? Array.from(wordSegmenter.segment(run), ({ segment }) => segment)
      : run
  );
}

/** Returns `word` without its Korean particle or English contraction; `null` for a stop word. */
export function getTerm(word: string): string | null {
  const term = word.replace(KOREAN_PARTICLE_PATTERN, '').replace(ENGLISH_CONTRACTION_PATTERN, '');
  const isTooShort = term.length < 2 && !isKorean(term);
  const hasNoTopic = isStopWord(word) || isStopWord(term) || KOREAN_PREDICATE_PATTERN.test(term);
  return isTooShort || hasNoTopic ? null : term;
}

/** Maps the inflections of `term` to one key. A Korean stem is the first two syllables. */
export function getStem(term: string): string {
  return isKorean(term) ? term.slice(0, 2) : term.replace(ENGLISH_SUFFIX_PATTERN, '');
}

export function extractTerms(text: string): string[] {
  return splitWords(text).flatMap((word) => getTerm(word) ?? []);
}

export function extractStems(text: string): string[] {
  return extractTerms(text).map(getStem);
}
