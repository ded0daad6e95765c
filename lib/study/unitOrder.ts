import { sortBy } from 'es-toolkit';

import type { StudyUnit } from '~/api/model/study';

/**
 * Returns an `order` after every unit in `units`. It is based on `now`, so the lists that two
 * members add offline do not interleave.
 */
export function getNextOrder(units: StudyUnit[], now: Date): number {
  return Math.max(now.getTime(), ...units.map(({ order }) => order + 1));
}

/** Sorts `units` as in `unitIds`. Units that are not listed come last, in their current order. */
export function sortUnitsByIds(units: StudyUnit[], unitIds: string[]): StudyUnit[] {
  const indexById = new Map(unitIds.map((unitId, index) => [unitId, index]));
  return sortBy(units, [({ id }) => indexById.get(id) ?? unitIds.length]);
}

export function moveUnitId(unitIds: string[], movedUnitId: string, targetIndex: number): string[] {
  const otherIds = unitIds.filter((unitId) => unitId !== movedUnitId);
  return [...otherIds.slice(0, targetIndex), movedUnitId, ...otherIds.slice(targetIndex)];
}

/**
 * Returns the new `order` of each unit that needs one to be stored in the sequence of
 * `sortedUnits`. The existing values are reused, so a unit that keeps its index needs no write.
 */
export function getOrderChanges(sortedUnits: StudyUnit[]): Pick<StudyUnit, 'id' | 'order'>[] {
  const distinctOrders: number[] = [];
  for (const { order } of sortBy(sortedUnits, ['order'])) {
    const previousOrder = distinctOrders.at(-1) ?? -Infinity;
    distinctOrders.push(Math.max(order, previousOrder + 1));
  }
  return distinctOrders.flatMap((order, index) => {
    const unit = sortedUnits[index];
    return unit && unit.order !== order ? [{ id: unit.id, order }] : [];
  });
}
