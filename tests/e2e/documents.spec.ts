import { saveVersion } from '~/api/service/versionWrites';
import { requireDocument } from '~/functions/src/common/recordingEntities';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createNoteBody, createNoteSave, NOTE_SUMMARY, NOTE_TITLE } from '../support/noteFixtures';
import { writeNote } from '../support/writeNote';
import { expect, restartApp, setOffline, test } from './support/fixtures';
import { importFile } from './support/importFile';
import { pressButton } from './support/pressButton';

const PROCESSING_TIMEOUT_MS = 120_000;
const TRANSCRIPT = `박지우 00:01
오늘은 출시 일정을 이야기할게요.

김민수 00:12
출시는 3월로 결정했어요.
`;

function getSummaryInput(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

function getPendingBadge(page) {
  return page.getByText('Pending', { exact: true }).filter({ visible: true });
}

async function createTeam() {
  const [admin, member] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Minsu' }),
  ]);
  const { groupId, name: groupName } = await createTestGroup({ admin, members: [member] });
  const documentKey = await writeNote(groupId, admin.userId);
  return {
    admin,
    member,
    groupName,
    documentKey,
    readNote: () => requireDocument(groupId, documentKey.documentId),
  };
}

async function openNote(page, groupName) {
  await page.getByRole('button', { name: groupName }).click();
  await page.getByRole('button', { name: NOTE_TITLE }).click();
}

async function typeSummary(page, summary) {
  await pressButton(page, 'Edit');
  await getSummaryInput(page).fill(summary);
}

async function saveSummary(page, summary) {
  await typeSummary(page, summary);
  await pressButton(page, 'Save');
  await expect(page.getByTestId('summary').getByText(summary)).toBeVisible();
}

async function waitForStorageKey(page, keyPattern) {
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join('\n')))
    .toMatch(keyPattern);
}

test('acceptance 4: restoring version 1 after two saves creates version 4 with its body', async ({
  openApp,
}) => {
  const { member, groupName, readNote } = await createTeam();
  const page = await openApp(member);
  await openNote(page, groupName);
  await saveSummary(page, 'First edit');
  await saveSummary(page, 'Second edit');

  await pressButton(page, 'History');
  await pressButton(page, /Version 1/);
  await pressButton(page, 'Restore this version');
  await pressButton(page, 'Restore');

  await expect(page.getByTestId('summary')).toHaveText([new RegExp(NOTE_SUMMARY)]);
  await pressButton(page, 'History');
  await expect(
    page.getByRole('button', { name: /Version 4 Current Minsu.*Restored from version 1/ })
  ).toBeVisible();
  await expect.poll(readNote).toMatchObject({ currentVersion: 4, body: createNoteBody() });
});

test("a stale save shows the other member's change and can be kept", async ({ openApp }) => {
  const { admin, member, groupName, readNote } = await createTeam();
  const adminPage = await openApp(admin);
  await openNote(adminPage, groupName);
  await typeSummary(adminPage, 'Launch stays on March 9.');
  const memberPage = await openApp(member);
  await openNote(memberPage, groupName);
  await saveSummary(memberPage, 'Launch stays on April 2.');
  await expect(adminPage.getByText('A newer version has been saved.')).toBeVisible();

  await pressButton(adminPage, 'Save');
  await expect(adminPage.getByText(/^Minsu · /)).toBeVisible();
  await expect(adminPage.getByLabel('(Removed: March)(Added: April)')).toBeVisible();
  await pressButton(adminPage, 'Keep mine as new version');

  await expect(memberPage.getByTestId('summary')).toContainText('March 9');
  expect(await readNote()).toMatchObject({ currentVersion: 3 });
});

test('offline edits survive a restart and sync as consecutive versions', async ({ openApp }) => {
  const { admin, groupName, readNote } = await createTeam();
  const page = await openApp(admin);
  await openNote(page, groupName);
  await waitForStorageKey(page, /documents\?/);
  await setOffline(page, true);
  await saveSummary(page, 'Written offline');

  await restartApp(page);
  await openNote(page, groupName);
  await expect(page.getByTestId('summary')).toContainText('Written offline');
  await expect(getPendingBadge(page)).toBeVisible();
  await saveSummary(page, 'Written offline again');
  await setOffline(page, false);

  await expect(getPendingBadge(page)).toBeHidden();
  expect(await readNote()).toMatchObject({ currentVersion: 3, summary: 'Written offline again' });
});

test('an offline edit that conflicts on reconnecting can be discarded', async ({ openApp }) => {
  const { admin, member, groupName, documentKey } = await createTeam();
  const page = await openApp(admin);
  await openNote(page, groupName);
  await expect(page.getByTestId('summary')).toBeVisible();
  await setOffline(page, true);
  await saveSummary(page, 'Mine');
  await saveVersion(
    member.backend,
    createNoteSave(documentKey, member.userId, 'Theirs'),
    'other-save'
  );

  await setOffline(page, false);
  await pressButton(page, 'Discard mine');
  await pressButton(page, 'Discard');

  await expect(page.getByTestId('summary').getByText('Theirs')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a draft survives a restart', async ({ openApp }) => {
  const { admin, groupName } = await createTeam();
  const page = await openApp(admin);
  await openNote(page, groupName);
  await typeSummary(page, '3~5명 <b>x</b> [12:58]');
  await waitForStorageKey(page, /documentDrafts/);

  await restartApp(page);
  await openNote(page, groupName);
  await pressButton(page, 'Edit');

  await expect(getSummaryInput(page)).toHaveValue('3~5명 <b>x</b> [12:58]');
});

test('composed Hangul, Return and Backspace edit a list of points', async ({ openApp }) => {
  const { admin, groupName } = await createTeam();
  const page = await openApp(admin);
  const devTools = await page.context().newCDPSession(page);
  const points = page.getByRole('textbox', { name: 'Point' });
  await openNote(page, groupName);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add a point to Decisions');

  for (const text of ['ㅎ', '하', '한']) {
    await devTools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await page.keyboard.insertText('한');
  await page.keyboard.press('Enter');
  await expect(points.nth(3)).toBeFocused();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('글날');

  await expect(points).toHaveCount(3);
  await expect(points.last()).toHaveValue('한글날');
});

test("an imported transcript's point keeps its time when it is edited", async ({ openApp }) => {
  const { admin, groupName } = await createTeam();
  const page = await openApp(admin);
  await page.getByRole('button', { name: groupName }).click();
  await importFile(page, { name: 'meeting.txt', buffer: Buffer.from(TRANSCRIPT) });
  await expect(page.getByTestId('summary')).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Point' }).last().fill('출시는 4월로 미뤘어요.');
  await pressButton(page, 'Save');

  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - text: 출시는 4월로 미뤘어요.
    - button "Play from 00:12"
  `);
});
