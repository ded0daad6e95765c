import { getCollectionPath, getDocumentSubcollectionPath } from '~/api/model/paths';

import { describeReads, describeServerOnlyWrites } from './support/accessSuites';
import { CollectionFixture } from './support/CollectionFixture';
import { GROUP_ID, MEMBER_ROLES, setUpRulesEnvironment } from './support/environment';

setUpRulesEnvironment();

describe.each([
  {
    name: 'projects',
    path: getCollectionPath(GROUP_ID, 'projects'),
    data: { groupId: GROUP_ID, name: '신제품' },
    changes: { name: '리뉴얼' },
  },
  {
    name: 'tags',
    path: getCollectionPath(GROUP_ID, 'tags'),
    data: { groupId: GROUP_ID, label: '예산' },
    changes: { label: '일정' },
  },
  {
    name: 'transcriptPages',
    path: getDocumentSubcollectionPath(GROUP_ID, 'document-1', 'transcriptPages'),
    data: { firstSegmentIndex: 0, segments: [] },
    changes: { firstSegmentIndex: 200 },
  },
  {
    name: 'links',
    path: getDocumentSubcollectionPath(GROUP_ID, 'document-1', 'links'),
    data: { fromId: 'document-1', toId: 'document-2', score: 0.8 },
    changes: { score: 1 },
  },
])('$name', ({ path, data, changes }) => {
  const fixture = new CollectionFixture(path, () => data);

  describeReads(fixture, MEMBER_ROLES);
  describeServerOnlyWrites(fixture, changes);
});
