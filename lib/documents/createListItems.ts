import { startOfDay, startOfISOWeek, startOfMonth, subDays, subWeeks } from 'date-fns';

import type { GroupDocument } from '~/api/model/document';

interface PeriodItem {
  kind: 'period';
  key: string;
  name: 'today' | 'yesterday' | 'thisWeek' | 'lastWeek' | 'month';
  startAt: Date;
}

export type DocumentListItem =
  PeriodItem | { kind: 'document'; key: string; document: GroupDocument };

function createPeriodItem(name: PeriodItem['name'], startAt: Date): PeriodItem {
  return { kind: 'period', key: `${name}/${startAt.getTime()}`, name, startAt };
}

/** Inserts a heading before the first document of each period. `documents` is newest first. */
export function createListItems(documents: GroupDocument[], now: Date): DocumentListItem[] {
  const recentPeriods = [
    createPeriodItem('today', startOfDay(now)),
    createPeriodItem('yesterday', startOfDay(subDays(now, 1))),
    createPeriodItem('thisWeek', startOfISOWeek(now)),
    createPeriodItem('lastWeek', startOfISOWeek(subWeeks(now, 1))),
  ];
  const items: DocumentListItem[] = [];
  let currentPeriodKey: string | undefined;

  for (const document of documents) {
    const period =
      recentPeriods.find(({ startAt }) => document.createdAt >= startAt) ??
      createPeriodItem('month', startOfMonth(document.createdAt));
    if (period.key !== currentPeriodKey) {
      items.push(period);
      currentPeriodKey = period.key;
    }
    items.push({ kind: 'document', key: document.id, document });
  }
  return items;
}
