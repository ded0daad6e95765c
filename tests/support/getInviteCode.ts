import { getInvitePath } from '~/api/model/paths';

import { adminFirestore } from './admin';

export async function getInviteCode(groupId: string): Promise<string> {
  const invite = await adminFirestore.doc(getInvitePath(groupId)).get();
  return invite.get('inviteCode');
}
