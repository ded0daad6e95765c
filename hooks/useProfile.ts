import type { UserProfile } from '~/api/model/user';
import { getProfileQuery, type ProfileChanges, updateProfileMutation } from '~/api/service/profile';

import { type QueryResult, useEntity } from './useQuery';
import { useSession } from './useSession';

export function useProfile(): QueryResult<UserProfile | null> {
  return useEntity(getProfileQuery(useSession().userId));
}

export function useUpdateProfile(): (changes: ProfileChanges) => Promise<void> {
  const { userId, outbox } = useSession();
  return (changes) => outbox.enqueueMutation(updateProfileMutation, { userId, changes });
}
