import { FakeObjectStorage } from '~/dev/functions/clients/FakeObjectStorage';
import { deleteNotifications } from '~/functions/src/notifications/deleteNotifications';
import { deleteDocumentData } from '~/functions/src/recordings/deleteDocument';

import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import { writeNotificationRecord } from '../../support/writeNotificationRecord';
import { createTeam, listRecords } from './support';

selectDatabaseWithoutTriggers();

let team;
let target;

beforeEach(async () => {
  team = await createTeam();
  target = { groupId: team.groupId, subjectType: 'document', subjectId: 'document-1' };
  await writeNotificationRecord(team.daniel.userId, target);
});

it('deletes the records about a deleted document', async () => {
  await deleteDocumentData(team.groupId, 'document-1', new FakeObjectStorage());

  expect(await listRecords(team.daniel)).toEqual([]);
});

it.each([{ groupId: 'other-group' }, { subjectType: 'post' }, { subjectId: 'document-2' }])(
  'keeps the record when the deleted subject has %j',
  async (fields) => {
    await deleteNotifications({ ...target, ...fields });

    expect(await listRecords(team.daniel)).toHaveLength(1);
  }
);
