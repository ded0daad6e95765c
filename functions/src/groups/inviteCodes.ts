import { randomInt } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { INVITE_CODE_LENGTH, inviteSchema } from '~/api/model/group';
import { getInvitePath } from '~/api/model/paths';

import { requireEntity } from '../common/entities';

/** Omits 0, 1, I, L and O, which readers confuse. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function getInviteCodePath(inviteCode: string): string {
  return `inviteCodes/${inviteCode}`;
}

/** Gives the group a new code. A collision fails the transaction and takes no other group's code. */
export function issueInviteCode(transaction: Transaction, groupId: string): void {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length))
  ).join('');
  transaction.create(getFirestore().doc(getInviteCodePath(inviteCode)), { groupId });
  transaction.set(getFirestore().doc(getInvitePath(groupId)), { inviteCode });
}

/** Invalidates the group's code. Reads before it writes. */
export async function revokeInviteCode(transaction: Transaction, groupId: string): Promise<void> {
  const { inviteCode } = await requireEntity(getInvitePath(groupId), inviteSchema, transaction);
  transaction.delete(getFirestore().doc(getInviteCodePath(inviteCode)));
}

/** Reads before it writes. */
export async function replaceInviteCode(transaction: Transaction, groupId: string): Promise<void> {
  await revokeInviteCode(transaction, groupId);
  issueInviteCode(transaction, groupId);
}
