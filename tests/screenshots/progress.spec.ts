import { pressButton } from '../e2e/support/pressButton';
import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const CONTENT = {
  ko: {
    groupName: '알고리즘 스터디',
    memberNames: ['박지우', '이서연', '최도윤'],
    titles: ['정렬', '이진 탐색', '그래프 탐색', '동적 계획법과 메모이제이션으로 푸는 배낭 문제'],
  },
  en: {
    groupName: 'Algorithms club',
    memberNames: ['Jiwoo', 'Seoyeon', 'Alexandria Montgomery'],
    titles: [
      'Sorting',
      'Binary search',
      'Graph traversal',
      'Dynamic programming and the knapsack problem',
    ],
  },
};

test('study progress', async ({ openPhone, language, t }) => {
  const { groupName, memberNames, titles } = CONTENT[language];
  const [admin, ...members] = await Promise.all(
    memberNames.map((displayName) => createTestUser({ displayName }))
  );
  const { groupId } = await createTestGroup({ admin, members, type: 'study', name: groupName });
  const page = await openPhone(admin);
  const progressCard = page.getByRole('button', { name: `${t('progress.title')}, ` });
  await page.getByRole('button', { name: groupName }).click();
  await progressCard.click();
  await expect(page.getByText(t('progress.empty.title'))).toBeVisible();
  await captureScreen(page, 'progress-empty');

  await setOffline(page, true);
  await pressButton(page, t('progress.add.title'));
  await page.getByRole('textbox', { name: t('progress.add.label') }).fill(titles.join('\n'));
  await captureScreen(page, 'progress-add');

  await pressButton(page, t('common.add'));
  await page.getByRole('checkbox', { name: titles[0] }).click();
  await expect(page.getByRole('progressbar', { name: t('progress.ownProgress') })).toHaveText(
    '25%'
  );
  await captureScreen(page, 'progress-pending');

  await setOffline(page, false);
  await expect(page.getByTestId('unit-row').getByText(t('common.pending'))).toHaveCount(0);
  const units = await adminFirestore.collection(`groups/${groupId}/studyUnits`).listDocuments();
  await adminFirestore.doc(`groups/${groupId}/studyProgress/${members[0].userId}`).set({
    userId: members[0].userId,
    completedUnitIds: units.slice(0, 3).map(({ id }) => id),
  });
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 2_000);
  await expect(page.getByText('75%')).toBeVisible();
  await page.getByText(memberNames[2]).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress');

  await page.getByRole('button', { name: titles[3] }).click();
  await expect(page.getByRole('button', { name: t('progress.rename.title') })).toBeVisible();
  await captureScreen(page, 'progress-unit-actions');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('progress.reorder.title'));
  await pressButton(page, t('progress.reorder.moveDown', { title: titles[1] }));
  await captureScreen(page, 'progress-reorder');

  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.back'));
  await expect(progressCard).toContainText(t('progress.nextUnit', { title: titles[2] }));
  await captureScreen(page, 'progress-card');
});
