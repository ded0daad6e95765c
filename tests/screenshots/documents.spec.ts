import { chooseFile, openImportScreen, submitImport } from '../e2e/support/importFile';
import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createSilentAdts } from '../support/silentAudio';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

async function closeSheet(page, t) {
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('document list, filters, export and classification', async ({ openPhone, seed, t }) => {
  test.slow();
  const page = await openPhone(seed.admin);
  await page.getByRole('button', { name: seed.group.name }).click();
  const firstCard = page.getByTestId('document-card').first();
  await expect(firstCard).toBeVisible();
  await captureScreen(page, 'documents-list');

  await pressButton(page, t('documents.filter.project'));
  await captureScreen(page, 'documents-project-filter');
  await page.getByRole('radio', { name: seed.group.projectNameById.research }).click();
  await pressButton(page, t('documents.filter.date'));
  await page.getByRole('radio', { name: t('documents.filter.custom.title') }).click();
  await expect(
    page.getByRole('button', { name: t('documents.filter.custom.apply') })
  ).toBeVisible();
  await captureScreen(page, 'documents-day-range');
  await closeSheet(page, t);
  await pressButton(page, t('documents.filter.date'));
  await page.getByRole('radio', { name: t('documents.filter.presets.today') }).click();
  await expect(page.getByText(t('documents.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'documents-no-match');

  await pressButton(page, t('documents.noMatch.clear'));
  await firstCard.click();
  await pressButton(page, t('documentDetail.actions.share'));
  await captureScreen(page, 'documents-export');
  await closeSheet(page, t);
  await page.getByTestId('document-classification').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-classification');
  await pressButton(page, t('classification.document.editTags'));
  await captureScreen(page, 'documents-tags');

  await pressButton(page, t('classification.manage'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('button', { name: t('classification.vocabulary.add') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-management');
});

test('empty list and import', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const { name } = await createTestGroup({ admin, type: 'study' });
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
  await captureScreen(page, 'documents-empty');

  await openImportScreen(page, t);
  await expect(page.getByText(t('transfer.import.introTitle'))).toBeVisible();
  await captureScreen(page, 'import-introduction');
  await chooseFile(
    page,
    { name: '주간 회의.txt', buffer: Buffer.from('\ufeff민수: 네.', 'utf16le') },
    t
  );
  await expect(page.getByText(t('transfer.import.rejections.not-utf8'))).toBeVisible();
  await captureScreen(page, 'import-rejection');

  await setOffline(page, true);
  await chooseFile(
    page,
    { name: 'GMT20270105-010000_Recording_주간회의.aac', buffer: createSilentAdts(18 * 60_000) },
    t
  );
  await expect(page.getByText(t('transfer.import.dateHint'))).toBeAttached();
  await captureScreen(page, 'import-form');
  await submitImport(page, t);
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('groups.tabs.Documents') }).click();
  await expect(page.getByTestId('document-card')).toContainText(t('common.pending'));
  await captureScreen(page, 'documents-pending');
});
