import type { Page } from '@playwright/test';

import { pressButton } from '../e2e/support/pressButton';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const INPUTS = {
  ko: {
    bodyQuery: '베타',
    transcriptQuery: '좋',
    missingQuery: '회식 장소',
    question: '회식 장소는 누가 예약하나요?',
  },
  en: {
    bodyQuery: 'beta',
    transcriptQuery: 'thank',
    missingQuery: 'venue booking',
    question: 'Who waters the office plants?',
  },
};

async function openGroup(page: Page, groupName: string): Promise<Page> {
  await page.getByRole('button', { name: groupName }).click();
  return page;
}

test('search results and related documents', async ({ openPhone, seed, language, t }) => {
  const { bodyQuery, transcriptQuery, missingQuery } = INPUTS[language];
  const page = await openGroup(await openPhone(seed.admin), seed.group.name);
  const searchField = page.getByRole('searchbox');
  const firstResult = page.getByTestId('search-result').first();

  await searchField.fill(transcriptQuery);
  await expect(
    page.getByText(t('search.results.sources.transcript'), { exact: true }).first()
  ).toBeVisible();
  await captureScreen(page, 'search-transcript');

  await searchField.fill(missingQuery);
  await expect(page.getByText(t('search.noMatch.description'))).toBeVisible();
  await captureScreen(page, 'search-no-match');

  await setOffline(page, true);
  await searchField.fill(bodyQuery);
  await expect(firstResult).toBeVisible();
  await captureScreen(page, 'search-offline');

  await setOffline(page, false);
  await firstResult.click();
  await page.getByText(t('search.related.title')).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'search-related-documents');
});

test('Ask', async ({ openPhone, seed, language, t }) => {
  const page = await openGroup(await openPhone(seed.admin), seed.group.name);
  await pressButton(page, t('documents.ask'));
  const suggestion = page.getByTestId('suggested-questions').getByRole('button').first();
  await expect(suggestion).toBeVisible();
  await captureScreen(page, 'ask-empty');

  await suggestion.click();
  const citation = page.getByRole('button', {
    name: t('search.ask.citation', { citationNumber: 1 }),
  });
  await expect(citation).toBeVisible();
  await captureScreen(page, 'ask-answer');
  await citation.scrollIntoViewIfNeeded();
  await captureScreen(page, 'ask-citation');

  const interceptedRoute = new Promise(
    (resolve) => void page.route('**/askQuestion', resolve, { times: 1 })
  );
  await page
    .getByRole('textbox', { name: t('search.ask.placeholder') })
    .fill(INPUTS[language].question);
  await pressButton(page, t('ui.send'));
  await captureScreen(page, 'ask-loading');

  await (await interceptedRoute).abort();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen(page, 'ask-error');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('search.ask.noAnswer.title'))).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'ask-no-answer-offline');
});
