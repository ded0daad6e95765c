import type { TFunction } from 'i18next';

import type { ProgressSummary } from '~/lib/study/completion';

export function formatCompletedCount(
  { unitCount, completedCount }: ProgressSummary,
  t: TFunction
): string {
  return t('progress.completedCount', { count: unitCount, completedCount });
}

export function formatNextStep({ unitCount, nextUnit }: ProgressSummary, t: TFunction): string {
  if (nextUnit) {
    return t('progress.nextUnit', { title: nextUnit.title });
  }
  return t(unitCount === 0 ? 'progress.empty.cardDescription' : 'progress.allCompleted');
}

/** Returns the accessible name of `ProgressCard`. `summary` is `undefined` until it has loaded. */
export function formatCardLabel(summary: ProgressSummary | undefined, t: TFunction): string {
  const title = t('progress.title');
  return summary ? `${title}, ${summary.percentage}%, ${formatNextStep(summary, t)}` : title;
}
