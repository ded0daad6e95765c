import type { Page } from '@playwright/test';

import { getDocumentReference, requireDocument } from '~/functions/src/common/recordingEntities';

import { pressButton } from '../e2e/support/pressButton';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createNumberedSegments } from '../support/meetingData';
import { writeMeeting } from '../support/writeMeeting';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

const TYPED_TITLE =
  '2027 상반기 워크숍 준비 Workshop planning notes, venue and budget (second draft)';
const TYPED_BODY = `## 요약

**예산(안)**을 확정했고, 3~5명 10~12시에 모여요.
<b>x</b>는 그대로 보여요.

## 안건

1. 장소 후보
  - 양평 펜션
  - 강릉 [게스트하우스](https://example.com)
2. 교통편

### 준비물
> 작년에는 멀티탭이 모자랐어요.

- [x] 빔 프로젝터
- [ ] 멀티탭

## 결정 사항`;

/** Every transcript line and speaker has a button of the same name. */
function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('minutes, transcript and player', async ({ openPhone, seed, language, t }) => {
  const { title } = await requireDocument(seed.group.groupId, `${language}-minutes`);
  const page = await openPhone(seed.admin);

  await page.getByRole('button', { name: seed.group.name }).click();
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'document-minutes');

  await page
    .getByText(t('documentDetail.sections.sources'))
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'document-sources');

  await pressFirstButton(page, t('documentDetail.player.bookmarks'));
  await captureScreen(page, 'document-bookmarks');
  await pressFirstButton(page, t('common.close'));

  await page.getByRole('slider').tap();
  await page.getByRole('tab', { name: t('documentDetail.tabs.transcript') }).click();
  await expect(page.getByTestId('active-line')).toBeInViewport();
  await captureScreen(page, 'document-transcript');

  await pressFirstButton(page, t('documentDetail.transcript.lineActions'));
  await captureScreen(page, 'document-line-actions');
  await pressFirstButton(page, t('documentDetail.transcript.correctText'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'document-correct-line');
  await pressFirstButton(page, t('common.close'));

  await pressFirstButton(page, /\d+%/);
  await captureScreen(page, 'document-speaker');
  await pressFirstButton(page, t('common.close'));

  await setOffline(page, true);
  await pressFirstButton(page, t('documentDetail.find.open'));
  await page.getByRole('searchbox').fill(language === 'ko' ? '예산' : 'budget');
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await captureScreen(page, 'document-find-offline');
});

test('typed, silent, failed and deleted documents', async ({ openPhone, t }) => {
  const admin = await createTestUser();
  const { groupId, name } = await createTestGroup({ admin });
  const owner = { groupId, ownerId: admin.userId };
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();

  const typedFields = { recordingId: null, segmentCount: null, durationSec: null, keywords: [] };
  await writeMeeting({
    ...owner,
    segments: [],
    document: { ...typedFields, title: TYPED_TITLE, body: TYPED_BODY },
  });
  await page.getByRole('button', { name: TYPED_TITLE }).click();
  await captureScreen(page, 'document-typed');
  await pressButton(page, t('common.back'));

  await writeMeeting({
    ...owner,
    segments: [],
    audioDurationMs: 60_000,
    document: { title: 'Sound check', body: '## Summary', keywords: [] },
  });
  await page.getByRole('button', { name: 'Sound check' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'document-no-speech');
  await pressButton(page, t('common.back'));

  await writeMeeting({
    ...owner,
    segments: [],
    document: { title: 'Pricing review', body: '', currentVersion: 0, segmentCount: null },
    recording: { state: 'transcribing', stage: 'transcribe', audioFormat: 'aac' },
  });
  const processingCard = page.getByRole('button', { name: 'Pricing review' });
  await expect(processingCard).toBeVisible();
  await captureScreen(page, 'documents-processing');
  await processingCard.click();
  await captureScreen(page, 'document-processing');
  await pressButton(page, t('common.back'));

  const { documentId } = await writeMeeting({
    ...owner,
    segments: createNumberedSegments(5).map((segment) => ({ ...segment, startMs: 0, endMs: 0 })),
    document: {
      title: 'Imported call',
      body: '',
      currentVersion: 0,
      hasTimestamps: false,
      durationSec: null,
    },
    recording: { state: 'failed', stage: 'minutes', error: 'minutes-failed' },
  });
  await page.getByRole('button', { name: 'Imported call' }).click();
  await expect(page.getByRole('button', { name: t('common.retry'), exact: true })).toBeVisible();
  await captureScreen(page, 'document-minutes-failed');
  await page.getByRole('tab', { name: t('documentDetail.tabs.transcript') }).click();
  await expect(page.getByText('Line 1.')).toBeVisible();
  await captureScreen(page, 'document-transcript-untimed');

  await getDocumentReference(groupId, documentId).delete();
  await expect(page.getByText(t('sync.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'document-deleted');
});
