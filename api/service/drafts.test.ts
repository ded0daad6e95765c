import { openStorage } from '~/database/migrations';
import { createStorageServices } from '~/tests/unit/createStorageServices';

import { getDocumentDraftKey, getTemplateDraftKey, retainGroupDrafts } from './drafts';

it('removes only the drafts of groups that the user has left', async () => {
  const storage = await openStorage('account.a', createStorageServices());
  const retainedKey = getDocumentDraftKey({ groupId: 'team', documentId: 'plan' });
  await storage.writeValue(retainedKey, {});
  await storage.writeValue(getDocumentDraftKey({ groupId: 'club', documentId: 'plan' }), {});
  await storage.writeValue(getTemplateDraftKey('club', 'minutes'), {});

  await retainGroupDrafts(storage, ['team']);

  expect(storage.listKeys('documentDrafts/')).toEqual([retainedKey]);
});
