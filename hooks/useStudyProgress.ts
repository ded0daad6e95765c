import { useMemo } from 'react';

import type { Member } from '~/api/model/group';
import type { StudyProgress, StudyUnit } from '~/api/model/study';
import {
  getStudyProgressQuery,
  getStudyUnitsQuery,
  setUnitCompletionMutation,
} from '~/api/service/study';
import { isEntryOf } from '~/database/Outbox';
import {
  applyCompletionChanges,
  getPercentagesByUserId,
  type MemberPercentage,
  type ProgressSummary,
  rankMembers,
  summarizeProgress,
} from '~/lib/study/completion';

import { useGroup, useMembers } from './useGroups';
import { useOutboxEntries } from './useOutbox';
import { type QueryResult, useQuery } from './useQuery';
import { useSession } from './useSession';

export interface GroupProgress {
  units: StudyUnit[];
  /** Empty until they have loaded. */
  members: Member[];
  /** Every member's stored record, without queued changes. */
  records: StudyProgress[];
  /** The user's completed units, including queued changes. */
  completedUnitIds: ReadonlySet<string>;
  /** Units whose creation, title or completion the server has not confirmed. */
  pendingUnitIds: ReadonlySet<string>;
  summary: ProgressSummary;
}

/** `data` is `null` when the group is not a study group. */
export function useStudyProgress(
  groupId: string
): Pick<QueryResult<GroupProgress | null>, 'data' | 'error'> {
  const { userId } = useSession();
  const { data: group } = useGroup(groupId);
  const { data: members } = useMembers(groupId);
  const { data: units, pendingIds, error: unitsError } = useQuery(getStudyUnitsQuery(groupId));
  const { data: records, error: recordsError } = useQuery(getStudyProgressQuery(groupId));
  const outboxEntries = useOutboxEntries();

  const progress = useMemo(() => {
    if (!units || !records) {
      return undefined;
    }
    const queuedChanges = outboxEntries
      .filter((entry) => isEntryOf(entry, setUnitCompletionMutation))
      .filter(({ payload, errorCode }) => payload.groupId === groupId && errorCode === null)
      .map(({ payload }) => payload);
    const storedIds = records.find((record) => record.userId === userId)?.completedUnitIds ?? [];
    const completedUnitIds = applyCompletionChanges(storedIds, queuedChanges);
    return {
      units,
      members: members ?? [],
      records,
      completedUnitIds,
      pendingUnitIds: new Set([...pendingIds, ...queuedChanges.map(({ unitId }) => unitId)]),
      summary: summarizeProgress(units, completedUnitIds),
    };
  }, [groupId, userId, units, members, records, pendingIds, outboxEntries]);

  return {
    data: group && group.type !== 'study' ? null : progress,
    error: unitsError ?? recordsError,
  };
}

/** Returns each current member's percentage, highest first. */
export function useMemberPercentages({
  units,
  members,
  records,
  summary,
}: GroupProgress): MemberPercentage[] {
  const { userId } = useSession();

  return useMemo(() => {
    const percentagesByUserId = getPercentagesByUserId(units, records);
    percentagesByUserId.set(userId, summary.percentage);
    return rankMembers(
      members.map((member) => member.userId),
      percentagesByUserId
    );
  }, [members, userId, units, records, summary.percentage]);
}
