import type { DeadlineParts } from './deadlineParts';

export interface PhraseMatch {
  length: number;
  parts: DeadlineParts;
}

/** Matches an expression that starts exactly at `startIndex` of a normalized phrase. */
export type PhraseRule = (phrase: string, startIndex: number) => PhraseMatch | null;

/** A regular expression and its meaning. A function receives the groups, `''` when unmatched. */
export type RuleDefinition = [
  pattern: string,
  meaning: DeadlineParts | ((...groups: string[]) => DeadlineParts),
];

export function createRule([pattern, meaning]: RuleDefinition): PhraseRule {
  const stickyPattern = new RegExp(pattern, 'y');

  return (phrase, startIndex) => {
    stickyPattern.lastIndex = startIndex;
    const match = stickyPattern.exec(phrase);
    if (!match) {
      return null;
    }

    const groups = match.slice(1).map((group: string | undefined) => group ?? '');
    const parts = typeof meaning === 'function' ? meaning(...groups) : meaning;
    return { length: match[0].length, parts };
  };
}
