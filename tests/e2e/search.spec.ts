import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import {
  type SearchDocumentFields,
  writeIndexedDocument,
} from '../support/search/writeSearchDocument';
import { expect, type OpenApp, restartApp, setOffline, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import {
  installClock,
  openRecordTab,
  selectRecordingOption,
  startRecording,
  waitForCaptions,
} from './support/recorder';

const DECISION = 'We decided to hire Hanbit as the agency.';

const MEETING = {
  title: 'Vendor review',
  transcript: [
    ...range(48).map((index) => `This is line ${index}.`),
    DECISION,
    '광고예산을 줄여요.',
  ],
};

const TYPED_DOCUMENTS = [
  { title: 'Launch plan', body: '## Decisions\n\n- Cap the ad **Budget** until March' },
  { title: 'Onboarding ideas', body: 'Shorten the sign-up form' },
  { title: 'Team picnic', body: 'Meet at the river park' },
];

/** Opens the Documents tab of a new group that has `documents`. */
async function openGroup(openApp: OpenApp, documents: SearchDocumentFields[]): Promise<Page> {
  const admin = await createTestUser();
  const { groupId, name } = await createTestGroup({ admin });
  for (const fields of documents) {
    await writeIndexedDocument(groupId, { ownerId: admin.userId, ...fields });
  }
  const page = await openApp(admin);
  await page.getByRole('button', { name }).click();
  return page;
}

async function askQuestion(page: Page, question: string): Promise<void> {
  await pressButton(page, 'Ask');
  await page.getByRole('textbox', { name: 'Ask about past meetings' }).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('acceptance 5: Ask in a group without documents finds no answer', async ({ openApp }) => {
  const page = await openGroup(openApp, []);

  await askQuestion(page, 'What is the budget?');

  await expect(page.getByText('No answer found')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Source/ })).toHaveCount(0);
});

test('a cited answer opens the document at its line', async ({ openApp }) => {
  const page = await openGroup(openApp, [MEETING]);
  await askQuestion(page, 'Which agency did we hire?');

  await page.getByRole('button', { name: /^Source 1, Vendor review, .*04:00/ }).click();

  await expect(page.getByTestId('active-line')).toHaveText(DECISION);
  await expect(page.getByTestId('active-line')).toBeInViewport();
});

test('acceptance 6: search lists only the matching document, with the match highlighted', async ({
  openApp,
}) => {
  const page = await openGroup(openApp, TYPED_DOCUMENTS);

  await page.getByRole('searchbox').fill('budget');

  await expect(page.getByRole('heading', { name: '1 document' })).toBeVisible();
  await expect(page.getByTestId('search-result')).toHaveText([/Launch plan/]);
  await expect(page.getByTestId('highlight')).toHaveText('Budget');
});

test('a transcript match opens the document at its line', async ({ openApp }) => {
  const page = await openGroup(openApp, [MEETING]);
  await page.getByRole('searchbox').fill('예산');

  await page.getByTestId('search-result').click();

  await expect(page.getByTestId('active-line')).toHaveText('광고예산을 줄여요.');
  await expect(page.getByTestId('active-line')).toBeInViewport();
});

test('search finds a cached document after a restart offline', async ({ openApp }) => {
  const page = await openGroup(openApp, TYPED_DOCUMENTS);
  await page.getByRole('searchbox').fill('picnic');
  await expect(page.getByRole('heading', { name: '1 document' })).toBeVisible();
  await setOffline(page, true);
  await restartApp(page);
  await page.getByRole('button', { name: 'Launch team' }).click();

  await page.getByRole('searchbox').fill('budg');

  await expect(page.getByTestId('search-result')).toHaveText([/Launch plan/]);
});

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
