import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyUnit } from '~/api/model/study';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { CardSegment } from '~/components/ui/CardSegment';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Spinner } from '~/components/ui/Spinner';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useSession } from '~/hooks/useSession';
import { type GroupProgress, useMemberPercentages } from '~/hooks/useStudyProgress';
import type { MemberPercentage } from '~/lib/study/completion';

import { MemberProgressRow } from './MemberProgressRow';
import { SummaryCard } from './SummaryCard';
import { UnitCheckbox } from './UnitCheckbox';
import { UnitRow } from './UnitRow';

type ListItem =
  | { type: 'header'; id: 'units' | 'members' }
  | { type: 'unit'; id: string; index: number; unit: StudyUnit }
  | { type: 'member'; id: string; index: number; percentage: number };

function createListItems(units: StudyUnit[], members: MemberPercentage[]): ListItem[] {
  const items: ListItem[] = [{ type: 'header', id: 'units' }];
  units.forEach((unit, index) => items.push({ type: 'unit', id: unit.id, index, unit }));
  if (members.length > 0) {
    items.push({ type: 'header', id: 'members' });
  }
  members.forEach(({ userId, percentage }, index) =>
    items.push({ type: 'member', id: userId, index, percentage })
  );
  return items;
}

interface ProgressListProps {
  groupId: string;
  progress: GroupProgress;
  deletingUnitIds: string[];
  onUnitPress: (unit: StudyUnit) => void;
}

export function ProgressList({
  groupId,
  progress,
  deletingUnitIds,
  onUnitPress,
}: ProgressListProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const getMemberLabel = useMemberLookup(groupId);
  const members = useMemberPercentages(progress);
  const { units, completedUnitIds, pendingUnitIds, summary } = progress;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={t(`progress.sections.${item.id}`)} className="mt-3 pb-3" />;
      case 'unit':
        return (
          <UnitRow
            title={item.unit.title}
            index={item.index}
            unitCount={units.length}
            isCompleted={completedUnitIds.has(item.id)}
            isPending={pendingUnitIds.has(item.id)}
            onPress={() => onUnitPress(item.unit)}>
            {deletingUnitIds.includes(item.id) ? (
              <Spinner />
            ) : (
              <UnitCheckbox unit={item.unit} isCompleted={completedUnitIds.has(item.id)} />
            )}
          </UnitRow>
        );
      case 'member':
        return (
          <CardSegment index={item.index} rowCount={members.length}>
            <MemberProgressRow
              member={getMemberLabel(item.id)}
              isCurrentUser={item.id === userId}
              percentage={item.percentage}
            />
          </CardSegment>
        );
    }
  }

  return (
    <RecyclingList
      data={createListItems(units, members)}
      keyExtractor={({ type, id }) => `${type}/${id}`}
      getItemType={({ type }) => type}
      // The list would otherwise follow a unit that another member moves.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={<SummaryCard summary={summary} />}
      renderItem={renderItem}
    />
  );
}
