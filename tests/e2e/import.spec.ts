import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createSilentMp3 } from '../support/silentAudio';
import { expect, setOffline, test } from './support/fixtures';
import { chooseFile, importFile, openImportScreen, submitImport } from './support/importFile';
import { pressButton } from './support/pressButton';

const PROCESSING_TIMEOUT_MS = 120_000;
const WEB_VTT = `WEBVTT

00:00:01.000 --> 00:00:05.000
<v 박지우>출시는 3월로 결정했어요.</v>

00:00:06.000 --> 00:00:09.000
<v 김민수>제가 금요일까지 보고서를 보낼게요.</v>
`;

async function openEmptyGroup(openApp) {
  const admin = await createTestUser({ displayName: '김민수' });
  const { name } = await createTestGroup({ admin });
  const page = await openApp(admin);
  await page.getByRole('button', { name }).click();
  return page;
}

test("an imported transcript's deadline counts from the edited meeting date", async ({
  openApp,
}) => {
  const page = await openEmptyGroup(openApp);
  await openImportScreen(page);
  await chooseFile(page, { name: 'teams.vtt', buffer: Buffer.from(WEB_VTT) });

  await page.getByRole('button', { name: /^Meeting start date/ }).click();
  await page.getByLabel('date picker').fill('2020-01-07');
  await pressButton(page, 'OK');
  await submitImport(page);

  await expect(page.getByText(/Jan 10, 2020/)).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
});

test('misnamed audio that is imported offline gets minutes after reconnecting', async ({
  openApp,
}) => {
  const page = await openEmptyGroup(openApp);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await setOffline(page, true);

  await importFile(page, { name: 'meeting.txt', buffer: createSilentMp3(60_000) });
  await setOffline(page, false);

  await expect(page.getByTestId('summary')).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
});
