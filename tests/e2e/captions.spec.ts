import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { expect, setOffline, test } from './support/fixtures';
import {
  installClock,
  openRecordTab,
  selectRecordingOption,
  startRecording,
  waitForCaptions,
} from './support/recorder';

test('hides live captions offline and continues them on reconnect', async ({ openApp }) => {
  const admin = await createTestUser();
  const group = await createTestGroup({ admin });
  const page = await openApp(admin);
  const captions = page.getByTestId('caption');
  await installClock(page, admin.userId);
  await openRecordTab(page, group.name);
  await selectRecordingOption(page, 'Translate to', 'English');
  await startRecording(page);
  await waitForCaptions(page, 1);
  await expect(captions.first(), 'the translation precedes the original').toHaveText(
    /^[A-Z].*[가-힣]/
  );

  await setOffline(page, true);
  await expect(page.getByText('Captions return when you are back online.')).toBeVisible();
  await expect(captions).toHaveCount(0);

  await setOffline(page, false);
  await expect(captions.first()).toBeVisible();
  await waitForCaptions(page, (await captions.count()) + 1);
});
