import { clamp, orderBy } from 'es-toolkit';

import type { StudyProgress, StudyUnit } from '~/api/model/study';

interface CompletionChange {
  unitId: string;
  isCompleted: boolean;
}

export interface ProgressSummary {
  unitCount: number;
  completedCount: number;
  percentage: number;
  /** The first unit that is not completed. */
  nextUnit: StudyUnit | undefined;
}

export interface MemberPercentage {
  userId: string;
  percentage: number;
}

/** Rounds to an integer that is 0 only when no unit is completed, and 100 only when all are. */
function getPercentage(completedCount: number, unitCount: number): number {
  if (completedCount === 0) {
    return 0;
  }
  if (completedCount === unitCount) {
    return 100;
  }
  return clamp(Math.round((100 * completedCount) / unitCount), 1, 99);
}

/** Ids in `completedUnitIds` that are not in `units` belong to deleted units and do not count. */
export function summarizeProgress(
  units: StudyUnit[],
  completedUnitIds: ReadonlySet<string>
): ProgressSummary {
  const remainingUnits = units.filter(({ id }) => !completedUnitIds.has(id));
  const completedCount = units.length - remainingUnits.length;
  return {
    unitCount: units.length,
    completedCount,
    percentage: getPercentage(completedCount, units.length),
    nextUnit: remainingUnits[0],
  };
}

/** `changes` is ordered oldest first. */
export function applyCompletionChanges(
  storedUnitIds: string[],
  changes: CompletionChange[]
): Set<string> {
  const completedUnitIds = new Set(storedUnitIds);
  for (const { unitId, isCompleted } of changes) {
    if (isCompleted) {
      completedUnitIds.add(unitId);
    } else {
      completedUnitIds.delete(unitId);
    }
  }
  return completedUnitIds;
}

export function getPercentagesByUserId(
  units: StudyUnit[],
  records: StudyProgress[]
): Map<string, number> {
  return new Map(
    records.map(({ userId, completedUnitIds }) => [
      userId,
      summarizeProgress(units, new Set(completedUnitIds)).percentage,
    ])
  );
}

/** Highest percentage first. A member without an entry in `percentagesByUserId` has 0. */
export function rankMembers(
  memberIds: string[],
  percentagesByUserId: ReadonlyMap<string, number>
): MemberPercentage[] {
  const members = memberIds.map((userId) => ({
    userId,
    percentage: percentagesByUserId.get(userId) ?? 0,
  }));
  return orderBy(members, ['percentage'], ['desc']);
}
