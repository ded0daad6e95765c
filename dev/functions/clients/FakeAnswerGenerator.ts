import { intersection, orderBy, uniq, uniqBy } from 'es-toolkit';

import type {
  AnswerGenerator,
  AnswerRequest,
  GeneratedAnswer,
} from '~/functions/src/clients/types';

import { isActionItem } from './minutes/extractActionItems';
import { RULES_BY_LANGUAGE } from './minutes/languageRules';
import { extractStems, isQuestion, splitSentences } from './text/terms';

const MAX_SENTENCE_COUNT = 2;
/** The fraction of the question's stems that a sentence must contain to be quoted. */
const MIN_COVERAGE = 0.5;

const ALL_RULES = Object.values(RULES_BY_LANGUAGE);
const DECISION_STEMS = extractStems('decide decision 결정 정했');
const TASK_STEMS = extractStems('task action deadline due 일 마감 담당');

function isDecision(sentence: string): boolean {
  return ALL_RULES.some((rules) => rules.decision.test(sentence));
}

/** Questions and announcements of a topic repeat a question's words without answering it. */
function isStatement(sentence: string): boolean {
  return (
    !isQuestion(sentence) &&
    !ALL_RULES.some((rules) => rules.topic.test(sentence) || rules.agendaItem.test(sentence))
  );
}

/** A decision or a task also matches the words that a question would use to ask for one. */
function calculateCoverage(sentence: string, questionStems: string[]): number {
  const stems = [
    ...extractStems(sentence),
    ...(isDecision(sentence) ? DECISION_STEMS : []),
    ...(ALL_RULES.some((rules) => isActionItem(sentence, rules)) ? TASK_STEMS : []),
  ];
  return intersection(questionStems, stems).length / questionStems.length;
}

/** Quotes the sentences that share most words with the question; decisions and newer ones first. */
export class FakeAnswerGenerator implements AnswerGenerator {
  generateAnswer({ question, sources }: AnswerRequest): Promise<GeneratedAnswer> {
    const questionStems = uniq(extractStems(question));
    const candidates = sources
      .flatMap(({ meetingDate, lines }) => lines.map((line) => ({ ...line, meetingDate })))
      .flatMap((line) => splitSentences(line.text).map((text) => ({ ...line, text })))
      .map((sentence) => ({
        ...sentence,
        coverage: calculateCoverage(sentence.text, questionStems),
      }))
      .filter(({ text, coverage }) => coverage >= MIN_COVERAGE && isStatement(text));
    const rankedCandidates = orderBy(
      candidates,
      ['coverage', ({ text }) => isDecision(text), 'meetingDate'],
      ['desc']
    );
    const bestCandidates = rankedCandidates.filter(
      ({ coverage }) => coverage === rankedCandidates[0]?.coverage
    );
    // Minutes repeat their transcript, whose lines also have a speaker and a time.
    const spokenCandidates = bestCandidates.filter(({ speakerName }) => speakerName !== null);
    const quotedCandidates = spokenCandidates.length > 0 ? spokenCandidates : bestCandidates;

    return Promise.resolve({
      sentences: uniqBy(quotedCandidates, ({ text }) => text)
        .slice(0, MAX_SENTENCE_COUNT)
        .map(({ text, lineId }) => ({ text, lineIds: [lineId] })),
    });
  }
}
