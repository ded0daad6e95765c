import { uniqBy } from 'es-toolkit';

import type { GeneratedActionItem } from '~/functions/src/clients/types';

import { extractTerms } from '../text/terms';
import type { LanguageRules } from './languageRules';
import { applyRewrites, type Sentence } from './sentences';

const MAX_TITLE_LENGTH = 80;
const MAX_ACTION_ITEM_COUNT = 20;

export function isActionItem(text: string, rules: LanguageRules): boolean {
  return [rules.assignee, rules.commitment, rules.obligation].some((pattern) => pattern.test(text));
}

function parseActionItem(
  { text, segmentIndex }: Sentence,
  rules: LanguageRules
): GeneratedActionItem {
  const description = text
    .replace(rules.assignee, '')
    .replace(rules.deadline, '')
    .replace(/[\s.,!?。！？]+$/, '')
    .trim();

  return {
    title: applyRewrites(description, rules.taskRewrites),
    assigneeName: rules.assignee.exec(text)?.[1] ?? null,
    isSelfAssigned: rules.commitment.test(text),
    deadlinePhrase: rules.deadline.exec(text)?.[0] ?? null,
    segmentIndex,
  };
}

export function extractActionItems(
  sentences: Sentence[],
  rules: LanguageRules
): GeneratedActionItem[] {
  const actionItems = sentences
    .filter(({ text }) => isActionItem(text, rules))
    .map((sentence) => parseActionItem(sentence, rules))
    .filter(({ title }) => title.length <= MAX_TITLE_LENGTH && extractTerms(title).length > 0);
  return uniqBy(actionItems, ({ title }) => title).slice(0, MAX_ACTION_ITEM_COUNT);
}
