import { countDrafts } from '~/api/service/drafts';
import { openStorage } from '~/database/migrations';
import { createStorageServices } from '~/tests/unit/createStorageServices';

import { ChatSender } from './ChatSender';

async function countDraftsAfterTyping(texts) {
  const storage = await openStorage('account.a', createStorageServices());
  const sender = new ChatSender({ groupId: 'team', userId: 'a', storage, reportError: jest.fn() });
  await sender.restoreDraft();
  texts.forEach((text) => sender.setDraft(text));
  // Storage runs its writes in order, so this one settles after the sender's.
  await storage.writeValue('unrelated', true);
  return countDrafts(storage);
}

it('stores typed text as a draft', async () => {
  expect(await countDraftsAfterTyping(['Hello'])).toBe(1);
});

it('stores no draft for a chat that was only opened', async () => {
  expect(await countDraftsAfterTyping([])).toBe(0);
});

it('removes the stored draft when the text is cleared', async () => {
  expect(await countDraftsAfterTyping(['Hello', ''])).toBe(0);
});
