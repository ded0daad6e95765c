import { sortBy } from 'es-toolkit';
import { useEffect } from 'react';

import type { Group, Member } from '~/api/model/group';
import { retainGroupDrafts } from '~/api/service/drafts';
import {
  getGroupQuery,
  getMemberQuery,
  getMembershipsQuery,
  getMembersQuery,
} from '~/api/service/groups';
import type { Identified, QueryDefinition } from '~/database/query';

import { type QueryResult, useEntity, useQueries, useQuery } from './useQuery';
import { useServices } from './useRuntime';
import { useSession } from './useSession';
import { useStableValue } from './useStableValue';

/** Returns the user's member record in each of their groups. */
export function useMemberships(): QueryResult<Member[]> {
  return useQuery(getMembershipsQuery(useSession().userId));
}

/** Runs one query in each of the user's groups, in the order in which they joined. */
export function useQueryAcrossGroups<Entity extends Identified>(
  getQuery: (groupId: string) => QueryDefinition<Entity>
): QueryResult<Entity[]> {
  const memberships = useMemberships();
  const result = useQueries(
    memberships.data
      ? sortBy(memberships.data, ['joinedAt']).map(({ groupId }) => getQuery(groupId))
      : null
  );
  return {
    ...result,
    isSynced: memberships.isSynced && result.isSynced,
    error: memberships.error ?? result.error,
  };
}

export function useGroups(): QueryResult<Group[]> {
  return useQueryAcrossGroups(getGroupQuery);
}

export function useGroup(groupId: string): QueryResult<Group | null> {
  return useEntity(getGroupQuery(groupId));
}

export function useMembers(groupId: string): QueryResult<Member[]> {
  return useQuery(getMembersQuery(groupId));
}

export function useIsAdmin(groupId: string): boolean {
  const { data: memberships = [] } = useMemberships();
  return memberships.some((member) => member.groupId === groupId && member.role === 'admin');
}

/** `data` tells whether the user belongs to the group. */
export function useIsMember(groupId: string): QueryResult<boolean> {
  const { userId } = useSession();
  const memberships = useMemberships();
  const isListed = memberships.data?.some((member) => member.groupId === groupId);
  // The list lags behind a join, so only the member record itself can deny membership.
  const member = useEntity(isListed === false ? getMemberQuery(groupId, userId) : null);

  if (isListed !== false) {
    return { ...memberships, data: isListed };
  }
  if (member.error?.code === 'permission-denied') {
    return { ...member, data: false };
  }
  return { ...member, data: member.isSynced ? member.data !== null : undefined };
}

/** Drops the cached data of each group that the user has left or was removed from. */
export function useGroupCacheCleanup(): void {
  const { queryCache, storage } = useSession();
  const { reportError } = useServices();
  const { data: memberships, isSynced } = useMemberships();
  const groupIds = useStableValue(
    isSynced ? memberships?.map(({ groupId }) => groupId) : undefined
  );

  useEffect(() => {
    if (groupIds) {
      queryCache.retainGroups(groupIds).catch(reportError);
      retainGroupDrafts(storage, groupIds).catch(reportError);
    }
  }, [queryCache, storage, groupIds, reportError]);
}
