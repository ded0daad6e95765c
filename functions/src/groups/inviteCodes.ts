import { randomInt } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { INVITE_CODE_LENGTH } from '~/api/model/group';
import { getInvitePath } from '~/api/model/paths';

/** Omits 0, 1, I, L and O, which readers confuse. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function getInviteCodePath(inviteCode: string): string {
  return `inviteCodes/${inviteCode}`;
}

/** Gives the group a new code. A collision fails the transaction and takes no other group's code. */
export function issueInviteCode(transaction: Transaction, groupId: string): string {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length))
  ).join('');
  transaction.create(getFirestore().doc(getInviteCodePath(inviteCode)), { groupId });
  transaction.set(getFirestore().doc(getInvitePath(groupId)), { inviteCode });
  return inviteCode;
}
