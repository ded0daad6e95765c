/** Returns one unit for each id, in that order, with the id as its title. */
export function createStudyUnits(
  unitIds: string[],
  { groupId = 'team', createdBy = 'jiwoo' } = {}
) {
  return unitIds.map((id, index) => ({ id, groupId, title: id, order: index * 10, createdBy }));
}

export function createUnitIds(unitCount: number) {
  return Array.from({ length: unitCount }, (_, index) => `unit-${index}`);
}
