import { sortBy } from 'es-toolkit';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '~/api/model/errors';
import { type Member, memberSchema } from '~/api/model/group';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';

import { findEntity, listEntities } from './entities';

export function findMember(
  groupId: string,
  userId: string,
  transaction?: Transaction
): Promise<Member | null> {
  return findEntity(getEntityPath(groupId, 'members', userId), memberSchema, transaction);
}

export async function requireMember(
  groupId: string,
  userId: string,
  transaction?: Transaction
): Promise<Member> {
  const member = await findMember(groupId, userId, transaction);
  if (!member) {
    throw new AppError('not-member', `userId=${userId} is not a member of groupId=${groupId}`);
  }
  return member;
}

export async function requireAdmin(
  groupId: string,
  userId: string,
  transaction?: Transaction
): Promise<Member> {
  const member = await requireMember(groupId, userId, transaction);
  if (member.role !== 'admin') {
    throw new AppError('admin-required', `userId=${userId} is not an admin of groupId=${groupId}`);
  }
  return member;
}

export function assertOwnerOrAdmin(member: Member, ownerId: string): void {
  if (member.userId !== ownerId && member.role !== 'admin') {
    throw new AppError(
      'permission-denied',
      `userId=${member.userId} is neither ownerId=${ownerId} nor an admin`
    );
  }
}

export function findLongestStandingAdmin(members: Member[]): Member | undefined {
  return sortBy(members, ['joinedAt']).find(({ role }) => role === 'admin');
}

export function listMembers(groupId: string, transaction?: Transaction): Promise<Member[]> {
  const members = getFirestore().collection(getCollectionPath(groupId, 'members'));
  return listEntities(members, memberSchema, transaction);
}

/** Returns the user's member record in each of their groups. */
export function listMemberships(userId: string, transaction?: Transaction): Promise<Member[]> {
  const memberships = getFirestore().collectionGroup('members').where('userId', '==', userId);
  return listEntities(memberships, memberSchema, transaction);
}
