import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentFilter } from '~/api/model/classification';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { useProjects, useTags } from '~/hooks/useClassification';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { type DateFilter, getDateRange } from '~/lib/documents/dateFilter';
import { isFilterActive } from '~/lib/documents/isFilterActive';

import { useToday } from './useToday';

export const FILTER_NAMES = ['project', 'date', 'tag'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** `project` and `tag` are ids. */
interface FilterSelection {
  project: string | null;
  date: DateFilter | null;
  tag: string | null;
}

const EMPTY_SELECTION: FilterSelection = { project: null, date: null, tag: null };

export interface FilterControls {
  filter: DocumentFilter;
  /** `undefined` for an inactive filter. */
  labels: Record<FilterName, string | undefined>;
  isFiltered: boolean;
  updateSelection: (changes: Partial<FilterSelection>) => void;
  clearSelection: () => void;
}

function useDateFilterLabel(dateFilter: DateFilter | null): string | undefined {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  if (dateFilter === null) {
    return undefined;
  }
  if (typeof dateFilter === 'string') {
    return t(`documents.filter.presets.${dateFilter}`);
  }
  const firstDay = formatDate(dateFilter.firstDay, 'date');
  const lastDay = formatDate(dateFilter.lastDay, 'date');
  return firstDay === lastDay
    ? firstDay
    : t('documents.filter.custom.label', { firstDay, lastDay });
}

/** Holds the state of the filter chips. A project or tag that is deleted stops filtering. */
export function useDocumentFilter(groupId: string): FilterControls {
  const today = useToday();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const project = useProjects(groupId).data?.find(({ id }) => id === selection.project);
  const tag = useTags(groupId).data?.find(({ id }) => id === selection.tag);
  const projectId = project?.id ?? null;
  const tagId = tag?.id ?? null;
  const tagLabel = tag && formatTagLabel(tag);
  const { date } = selection;
  const dateLabel = useDateFilterLabel(date);

  const filter = useMemo(
    () => ({ projectId, tagId, dateRange: date && getDateRange(date, today) }),
    [projectId, tagId, date, today]
  );

  return {
    filter,
    labels: { project: project?.name, date: dateLabel, tag: tagLabel },
    isFiltered: isFilterActive(filter),
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
