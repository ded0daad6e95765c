import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { writeSearchDocument } from '../support/search/writeSearchDocument';
import { writeCategories } from '../support/writeCategories';
import { writeTask } from '../support/writeTask';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

async function createClassifiedGroup() {
  const [admin, member] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Minsu' }),
  ]);
  const group = await createTestGroup({ admin, members: [member] });
  await writeCategories(group.groupId, {
    projects: { launch: 'App launch' },
    tags: { budget: 'budget' },
  });
  return { ...group, admin, member };
}

async function selectFilter(page, chipName, optionName) {
  await pressButton(page, chipName);
  await page.getByRole('radio', { name: optionName }).click();
}

async function pickDay(page, label, day) {
  await pressButton(page, new RegExp(`^${label} date`));
  await page.getByLabel('date picker').fill(day);
  await pressButton(page, 'OK');
}

test('filter chips combine over documents beyond the first page', async ({ openApp }) => {
  const { groupId, name, member } = await createClassifiedGroup();
  const matchingFields = {
    projectId: 'launch',
    tagIds: ['budget'],
    createdAt: new Date(2020, 0, 31, 23),
  };
  for (const fields of [
    { ...matchingFields, title: 'Matching plan' },
    { ...matchingFields, projectId: null },
    { ...matchingFields, tagIds: [] },
    { ...matchingFields, createdAt: new Date(2020, 1, 1) },
    ...range(29).map(() => ({})),
  ]) {
    await writeSearchDocument(groupId, fields);
  }
  const page = await openApp(member);
  await page.getByRole('button', { name }).click();

  await selectFilter(page, 'Project', 'App launch');
  await selectFilter(page, 'Tag', '#budget');
  await selectFilter(page, 'Date', 'Custom range');
  await pickDay(page, 'From', '2020-01-01');
  await pickDay(page, 'To', '2020-01-31');
  await pressButton(page, 'Apply');

  await expect(page.getByTestId('document-card')).toHaveText([/Matching plan/]);
});

test("a member files a document under an admin's new tag", async ({ openApp }) => {
  const { groupId, name, admin, member } = await createClassifiedGroup();
  await writeSearchDocument(groupId, { ownerId: admin.userId });
  const adminPage = await openApp(admin);
  await adminPage.getByRole('button', { name }).click();
  await pressButton(adminPage, 'Tag');
  await pressButton(adminPage, 'Manage projects and tags');
  await pressButton(adminPage, 'Add tag');
  await adminPage.getByRole('textbox', { name: 'Tag name' }).fill('#베타');
  await pressButton(adminPage, 'Save');
  await pressButton(adminPage, 'Back');

  const page = await openApp(member);
  await page.getByRole('button', { name }).click();
  await page.getByTestId('document-card').click();
  await pressButton(page, 'No project, change project');
  await page.getByRole('radio', { name: 'App launch' }).click();
  await pressButton(page, 'Add tags');
  await page.getByRole('checkbox', { name: '#베타' }).click();
  await pressButton(page, 'Save');

  await expect(adminPage.getByTestId('document-card')).toHaveText(/App launch#베타$/);
});

test('exported text holds the body, the action items and the transcript', async ({ openApp }) => {
  const { groupId, name, member } = await createClassifiedGroup();
  const documentKey = await writeSearchDocument(groupId, {
    body: '## Summary\n\n3~5명 10~12시 **예산(안)**을 <b>x</b>',
    transcript: ['Shall we start?'],
  });
  await writeTask({ ...documentKey, ownerId: member.userId, dueAt: new Date(2020, 0, 10, 18) });
  const page = await openApp(member);
  await page.getByRole('button', { name }).click();
  await page.getByTestId('document-card').click();

  await pressButton(page, 'Share');
  await page.getByRole('switch', { name: 'Include transcript' }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Text/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain(`■ Summary
3~5명 10~12시 예산(안)을 <b>x</b>

■ Action items
☐ Send the report — Minsu · due Fri, Jan 10, 2020, 18:00

■ Transcript
Speaker 1 (00:00): Shall we start?`);
});
