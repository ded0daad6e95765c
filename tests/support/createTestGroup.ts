import './admin';

import type { GroupType } from '~/api/model/group';
import { writeGroup } from '~/dev/seed/writeGroup';
import type { TestLogin } from '~/dev/testLogins';

import { generateTestId } from './generateTestId';

interface TestGroupOptions {
  admin: TestLogin;
  members?: TestLogin[];
  type?: GroupType;
  name?: string;
}

export interface TestGroup {
  groupId: string;
  name: string;
}

export async function createTestGroup({
  admin,
  members = [],
  type = 'project',
  name = 'Launch team',
}: TestGroupOptions): Promise<TestGroup> {
  const groupId = generateTestId('group');
  const memberIds = members.map((member) => member.userId);
  await writeGroup({ groupId, name, type, adminId: admin.userId, memberIds });
  return { groupId, name };
}
