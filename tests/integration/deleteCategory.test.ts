import { range } from 'es-toolkit';

import { deleteCategory } from '~/functions/src/classification/categories';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { selectDatabaseWithoutTriggers } from '../support/search/selectDatabaseWithoutTriggers';

selectDatabaseWithoutTriggers();

it('clears a deleted tag from more documents than one batch holds', async () => {
  const admin = await createTestUser();
  const { groupId } = await createTestGroup({ admin });
  const documents = adminFirestore.collection(`groups/${groupId}/documents`);
  const batch = adminFirestore.batch();
  range(450).forEach(() => batch.create(documents.doc(), { tagIds: ['beta'] }));
  await batch.commit();

  await deleteCategory({ groupId, kind: 'tag', id: 'beta' }, admin.userId);

  expect((await documents.where('tagIds', '==', []).get()).size).toBe(450);
});
