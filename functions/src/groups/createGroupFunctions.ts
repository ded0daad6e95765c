import { onDocumentUpdated } from 'firebase-functions/firestore';

import { createGroupCallable, joinGroupCallable } from '~/api/model/group';
import {
  deleteGroupCallable,
  leaveGroupCallable,
  removeMemberCallable,
  renameGroupCallable,
  rotateInviteCodeCallable,
  setMemberAliasesCallable,
  setMemberRoleCallable,
} from '~/api/model/membership';

import { createCallable } from '../common/createCallable';
import { enforceRateLimit } from '../common/rateLimit';
import type { FunctionExports } from '../common/types';
import { copyDisplayName } from './copyDisplayName';
import { createGroup } from './createGroup';
import { deleteGroup } from './deleteGroup';
import { leaveGroup, removeMember } from './endMembership';
import { joinGroup } from './joinGroup';
import { renameGroup, rotateInviteCode } from './updateGroup';
import { setMemberAliases, setMemberRole } from './updateMember';

export function createGroupFunctions(): FunctionExports {
  return {
    createGroup: createCallable(createGroupCallable, async (request, userId) => {
      await enforceRateLimit('createGroup', userId);
      return createGroup(request, userId);
    }),
    joinGroup: createCallable(joinGroupCallable, joinGroup),
    renameGroup: createCallable(renameGroupCallable, renameGroup),
    rotateInviteCode: createCallable(rotateInviteCodeCallable, rotateInviteCode),
    setMemberRole: createCallable(setMemberRoleCallable, setMemberRole),
    setMemberAliases: createCallable(setMemberAliasesCallable, setMemberAliases),
    removeMember: createCallable(removeMemberCallable, removeMember),
    leaveGroup: createCallable(leaveGroupCallable, leaveGroup),
    deleteGroup: createCallable(deleteGroupCallable, deleteGroup),
    copyDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') !== data?.after.get('displayName')) {
          await copyDisplayName(params.userId);
        }
      }
    ),
  };
}
