import { addHours, addMinutes, subHours } from 'date-fns';

import { setDevSetting } from '../e2e/support/devMenu';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { writeNotificationRecord } from '../support/writeNotificationRecord';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const NOW = new Date();
const UNREAD_COUNT = 3;

/** Kind, subject type, Korean title, English title and subject date. Newest first. */
const RECORDS = [
  ['eventStarting', 'event', '주간 출시 회의', 'Weekly launch sync', addMinutes(NOW, 30)],
  [
    'minutesReady',
    'document',
    '3월 출시 계획과 광고 예산',
    'March launch plan and ad budget',
    null,
  ],
  ['taskAssigned', 'task', '베타 결과 보고서 보내기', 'Send the beta report', addHours(NOW, 70)],
  ['commentPosted', 'post', '첫 주문 쿠폰 어때요?', 'How about a first-order coupon?', null],
  ['taskDue', 'task', '포장 업체 견적 받기', 'Get the packaging quotes', addHours(NOW, 4)],
  ['pollOpened', 'poll', '회식은 언제가 좋을까요?', 'Which day suits the team dinner?', null],
  ['noticePosted', 'post', '사무실 이전 안내', 'We are moving offices', null],
  ['processingFailed', 'document', '', '', null],
];

test('notifications', async ({ openPhone, language, t }) => {
  const isKorean = language === 'ko';
  const user = await createTestUser({ language });
  const actor = await createTestUser({ displayName: isKorean ? '김민수' : 'Daniel Reed' });
  const { groupId, name } = await createTestGroup({
    admin: user,
    members: [actor],
    name: isKorean ? '오늘반찬 출시팀' : 'Supper Box',
  });
  const page = await openPhone(user);
  await page.getByRole('button', { name }).click();
  await pressButton(page, t('notifications.title'));
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await page.getByRole('button', { name: t('notifications.permission.turnOn') }).click();
  for (const [
    index,
    [kind, subjectType, koreanTitle, englishTitle, subjectDate],
  ] of RECORDS.entries()) {
    await writeNotificationRecord(user.userId, {
      kind,
      subjectType,
      groupId,
      actorId: actor.userId,
      subjectTitle: isKorean ? koreanTitle : englishTitle,
      subjectDate,
      isRead: index >= UNREAD_COUNT,
      createdAt: subHours(NOW, index * 6),
    });
  }
  await expect(page.getByText(t('notifications.kinds.minutesReady'))).toBeVisible();
  await captureScreen(page, 'notifications-list');

  await setDevSetting(page, 'Deny notifications', true);
  await setOffline(page, true);
  await expect(page.getByText(t('notifications.permission.pushes.denied'))).toBeVisible();
  await captureScreen(page, 'notifications-denied-offline');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'notifications-bell');
});
