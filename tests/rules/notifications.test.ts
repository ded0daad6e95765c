import { getUserCollectionPath } from '~/api/model/paths';

import { describeReads, describeServerOnlyWrites } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, setUpRulesEnvironment, USER_IDS } from './support/environment';

setUpRulesEnvironment();

const notifications = new CollectionFixture(
  getUserCollectionPath(USER_IDS.owner, 'notifications'),
  () => ({ groupId: GROUP_ID, subjectType: 'task', subjectId: 'task-1' })
);

describeReads(notifications, ['owner']);
describeServerOnlyWrites(notifications, { subjectId: 'task-2' });
