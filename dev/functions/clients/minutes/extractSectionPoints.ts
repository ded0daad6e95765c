import { intersection, orderBy, sortBy, uniqBy } from 'es-toolkit';

import type { SectionKey } from '~/api/model/template';

import { extractStems, getStem, isQuestion } from '../text/terms';
import { isActionItem } from './extractActionItems';
import type { LanguageRules } from './languageRules';
import { applyRewrites, capturePhrases, filterSentences, type Sentence } from './sentences';

const MAX_POINT_COUNT = 8;
const KEY_STATEMENT_COUNT = 4;
const MIN_STATEMENT_STEM_COUNT = 5;
const MAX_STATEMENT_LENGTH = 200;

/** Returns the plain statements that mention most of `keywords`, in the order they were spoken. */
function selectKeyStatements(
  sentences: Sentence[],
  keywords: string[],
  rules: LanguageRules
): Sentence[] {
  const keywordStems = keywords.map(getStem);
  const otherSectionCues = [rules.topic, rules.agendaItem, rules.decision];
  const candidates = uniqBy(sentences, ({ text }) => text)
    .filter(({ text }) => text.length <= MAX_STATEMENT_LENGTH && !isQuestion(text))
    .filter(
      ({ text }) => !isActionItem(text, rules) && !otherSectionCues.some((cue) => cue.test(text))
    )
    .map((sentence) => ({ sentence, stems: extractStems(sentence.text) }))
    .filter(({ stems }) => stems.length >= MIN_STATEMENT_STEM_COUNT)
    .map(({ sentence, stems }) => ({
      sentence,
      keywordCount: intersection(keywordStems, stems).length,
    }));

  const statements = orderBy(candidates, ['keywordCount'], ['desc'])
    .slice(0, KEY_STATEMENT_COUNT)
    .map(({ sentence }) => sentence);
  return sortBy(statements, ['segmentIndex']);
}

function listIdeasByTheme(sentences: Sentence[], rules: LanguageRules): Sentence[] {
  const themes = capturePhrases(sentences, rules.agendaItem);
  return filterSentences(sentences, rules.idea).map(({ text, segmentIndex }) => {
    const theme = themes.findLast((candidate) => candidate.segmentIndex <= segmentIndex);
    return { text: theme ? `${theme.text}: ${text}` : text, segmentIndex };
  });
}

/** Pairs each question that ends a segment with the first sentence of the next segment. */
function pairQuestionsWithAnswers(sentences: Sentence[]): Sentence[] {
  return sentences.flatMap(({ text, segmentIndex }, sentenceIndex) => {
    const answer = sentences[sentenceIndex + 1];
    return isQuestion(text) && answer && answer.segmentIndex !== segmentIndex
      ? { text: `${text} — ${answer.text}`, segmentIndex }
      : [];
  });
}

function selectSentences(
  sectionKey: SectionKey,
  sentences: Sentence[],
  keywords: string[],
  rules: LanguageRules
): Sentence[] {
  switch (sectionKey) {
    case 'summary':
      return [rules.topic, rules.decision, rules.insight, rules.definition].flatMap((cue) =>
        filterSentences(sentences, cue)
      );
    case 'agenda':
      return capturePhrases(sentences, rules.agendaItem);
    case 'discussion':
      return selectKeyStatements(sentences, keywords, rules);
    case 'decisions':
    case 'shortlist':
      return filterSentences(sentences, rules.decision);
    case 'keyConcepts':
      return filterSentences(sentences, rules.definition);
    case 'examples':
      return filterSentences(sentences, rules.example);
    case 'reviewQuestions':
      return sentences.filter(({ text }) => isQuestion(text));
    case 'ideas':
      return listIdeasByTheme(sentences, rules);
    case 'questionsAndAnswers':
      return pairQuestionsWithAnswers(sentences);
    case 'insights':
      return filterSentences(sentences, rules.insight);
  }
}

/** Returns the points of one section; none when no sentence has the section's cue phrase. */
export function extractSectionPoints(
  sectionKey: SectionKey,
  sentences: Sentence[],
  keywords: string[],
  rules: LanguageRules
): Sentence[] {
  return uniqBy(selectSentences(sectionKey, sentences, keywords, rules), ({ text }) => text)
    .slice(0, MAX_POINT_COUNT)
    .map(({ text, segmentIndex }) => ({
      text: applyRewrites(text, rules.statementRewrites),
      segmentIndex,
    }));
}
