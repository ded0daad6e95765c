import { getEntityPath, getGroupPath, getInvitePath } from '~/api/model/paths';

import { describeAccess } from './support/accessSuites';
import {
  deleteEntityAsServer,
  GROUP_ID,
  MEMBER_ROLES,
  seedEntity,
  setUpRulesEnvironment,
  USER_IDS,
} from './support/environment';
import { deleteEntity, getEntity, listEntities, setEntity, updateEntity } from './support/requests';

setUpRulesEnvironment();

describe('the group', () => {
  const path = getGroupPath(GROUP_ID);

  describeAccess('get', MEMBER_ROLES, (role) => getEntity(role, path));
  describeAccess('list', [], (role) => listEntities(role, 'groups'));
  describeAccess('create', [], (role) =>
    setEntity(role, getGroupPath('new-group'), {
      name: '새 모임',
      type: 'club',
      createdBy: USER_IDS[role],
    })
  );
  describeAccess('update', [], (role) => updateEntity(role, path, { name: '새 이름' }));
  describeAccess('delete', [], (role) => deleteEntity(role, path));
});

describe('private/invite', () => {
  const path = getInvitePath(GROUP_ID);
  const newInvite = { inviteCode: 'WXYZ6789' };

  beforeEach(() => seedEntity(path, { inviteCode: 'ABCD2345' }));

  describeAccess('get', ['admin'], (role) => getEntity(role, path));
  describeAccess('create', [], async (role) => {
    await deleteEntityAsServer(path);
    await setEntity(role, path, newInvite);
  });
  describeAccess('update', [], (role) => updateEntity(role, path, newInvite));
  describeAccess('delete', [], (role) => deleteEntity(role, path));
});

describeAccess('get of another private document', [], (role) =>
  getEntity(role, getEntityPath(GROUP_ID, 'private', 'other'))
);
