import { max } from 'date-fns';

import type { ReadField, ReadState } from '~/api/model/readState';
import { getReadStateQuery } from '~/api/service/readStates';

import { useMemberships } from './useGroups';
import { type QueryResult, useEntity } from './useQuery';
import { useSession } from './useSession';

export function useReadState(groupId: string): QueryResult<ReadState | null> {
  return useEntity(getReadStateQuery(useSession().userId, groupId));
}

/** Returns the time after which items are unread, at least `joinedAt`; `undefined` while loading. */
export function useReadAt(groupId: string, field: ReadField): Date | undefined {
  const { data: readState } = useReadState(groupId);
  const membership = useMemberships().data?.find((member) => member.groupId === groupId);
  if (readState === undefined || !membership) {
    return undefined;
  }
  return max([membership.joinedAt, readState?.[field] ?? 0]);
}
