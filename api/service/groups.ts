import {
  type Group,
  groupSchema,
  type Invite,
  inviteSchema,
  type Member,
  memberSchema,
} from '~/api/model/group';
import { getCollectionPath, getEntityPath, getGroupPath, getInvitePath } from '~/api/model/paths';
import type { QueryDefinition } from '~/database/query';

export function getMembershipsQuery(userId: string): QueryDefinition<Member> {
  return { collectionGroup: 'members', filters: [['userId', '==', userId]], schema: memberSchema };
}

export function getGroupQuery(groupId: string): QueryDefinition<Group> {
  return { documentPath: getGroupPath(groupId), schema: groupSchema };
}

export function getMemberQuery(groupId: string, userId: string): QueryDefinition<Member> {
  return { documentPath: getEntityPath(groupId, 'members', userId), schema: memberSchema };
}

export function getMembersQuery(groupId: string): QueryDefinition<Member> {
  return {
    collectionPath: getCollectionPath(groupId, 'members'),
    orderBy: [['joinedAt', 'asc']],
    schema: memberSchema,
  };
}

/** The rules allow this query only for admins. */
export function getInviteQuery(groupId: string): QueryDefinition<Invite> {
  return { documentPath: getInvitePath(groupId), schema: inviteSchema };
}
