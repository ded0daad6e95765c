import { addMessage, writeTypingStatus } from '~/api/service/chat';
import { DEV_PORTS } from '~/dev/config';

import { openGroupTab } from '../e2e/support/openGroupTab';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const FIRESTORE_URL_PATTERN = new RegExp(`:${DEV_PORTS.firestore}/`);
const LONG_TEXT = `다음 모임 준비물이에요.\nhttps://example.com/${'checklist'.repeat(8)}${'\n- 헬멧과 장갑'.repeat(30)}`;

test('conversation', async ({ openPhone, seed, t }) => {
  const page = await openPhone(seed.admin);
  await openGroupTab(page, seed.group.name, t('groups.tabs.Chat'));
  await expect(page.getByText('https://example.com/beta')).toBeVisible();
  await expect(
    page.getByText('김민수', { exact: true }).filter({ visible: true }).first()
  ).toBeVisible();
  await captureScreen(page, 'chat-conversation');
});

test('empty, typing, scrolled, rejected and offline', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const member = await createTestUser({ displayName: '알렉산드라 Alexandra Montgomery' });
  const { groupId, name } = await createTestGroup({ admin, members: [member] });
  const participant = { groupId, userId: member.userId };
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: t('groups.tabs.Chat') }).click();
  await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await addMessage(member.backend, participant, LONG_TEXT);
  await writeTypingStatus(member.backend, participant, true);
  await expect(
    page.getByText(t('chat.typing.onePerson', { name: member.displayName }))
  ).toBeVisible();
  await captureScreen(page, 'chat-typing');

  await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(page.getByRole('button', { name: t('chat.jumpToLatest') })).toBeVisible();
  await addMessage(member.backend, participant, '빠진 게 있을까요?');
  await expect(page.getByText(t('chat.newMessages', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'chat-scrolled');

  // The rules reject a message without senderId.
  await page.route(FIRESTORE_URL_PATTERN, (route) =>
    route.continue({ postData: route.request().postData()?.replace('senderId', 'authorId') })
  );
  await page.getByRole('textbox', { name: t('chat.placeholder') }).fill('물도 챙겨요');
  await pressButton(page, t('ui.send'));
  await expect(page.getByText(t('chat.failed'))).toBeVisible();
  await captureScreen(page, 'chat-rejected');

  await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  await pressButton(page, t('common.retry'));
  await setOffline(page, true);
  await expect(page.getByText(t('chat.offline'))).toBeVisible();
  await expect(page.getByText(t('chat.sending'))).toBeInViewport();
  await captureScreen(page, 'chat-offline');
});
