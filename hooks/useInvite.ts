import type { Invite } from '~/api/model/group';
import { getInviteQuery } from '~/api/service/groups';

import { type QueryResult, useEntity } from './useQuery';

/** For admins only. */
export function useInvite(groupId: string): QueryResult<Invite | null> {
  return useEntity(getInviteQuery(groupId));
}
