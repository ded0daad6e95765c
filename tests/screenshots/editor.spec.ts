import { saveVersion } from '~/api/service/versionWrites';
import { requireDocument } from '~/functions/src/common/recordingEntities';

import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { createNoteSave, NOTE_TITLE } from '../support/noteFixtures';
import { writeNote } from '../support/writeNote';
import { captureScreen, expect, setOffline, test } from './support/fixtures';

function pressLastButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('editor, draft and history', async ({ openPhone, seed, language, t }) => {
  const { groupId, name } = seed.group;
  const meeting = await requireDocument(groupId, `${language}-minutes`);
  const note = await requireDocument(groupId, language === 'ko' ? 'ko-workshop' : 'en-offsite');
  const page = await openPhone(seed.admin);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: meeting.title }).first().click();

  await pressLastButton(page, t('common.edit'));
  await captureScreen(page, 'editor');
  const point = page.getByRole('textbox', { name: t('editor.point.label') }).nth(3);
  await point.fill(`${await point.inputValue()} (3~5)`);
  await point.evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'editor-point');
  await pressLastButton(page, t('editor.section.add'));
  await captureScreen(page, 'editor-new-section');
  await pressLastButton(
    page,
    t('editor.section.options', { section: t('editor.section.untitled') })
  );
  await captureScreen(page, 'editor-section-menu');
  await pressLastButton(page, t('editor.section.delete'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressLastButton(page, t('common.close'));
  await captureScreen(page, 'editor-close');
  await page.getByRole('button', { name: t('editor.draft.keep') }).click();
  await pressLastButton(page, t('common.edit'));
  await expect(page.getByText(t('editor.draft.restored'))).toBeVisible();
  await captureScreen(page, 'editor-draft');
  await pressLastButton(page, t('common.close'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('editor.draft.discard') })
    .click();
  await pressLastButton(page, t('common.back'));

  await page.getByRole('button', { name: note.title }).first().click();
  await pressLastButton(page, t('documentDetail.actions.history'));
  await expect(page.getByText(t('editor.history.current'))).toBeVisible();
  await captureScreen(page, 'version-history');
  await page.getByRole('button', { name: t('editor.history.version', { version: 2 }) }).click();
  await expect(page.getByText(t('editor.diff.added'), { exact: true })).toBeVisible();
  await captureScreen(page, 'version-changes');
  await page.getByRole('tab', { name: t('editor.version.fullText') }).click();
  await pressLastButton(page, t('editor.restore.action'));
  await captureScreen(page, 'version-restore');
});

test('conflict and new document', async ({ openPhone, t }) => {
  const [admin, member] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: '김민수' }),
  ]);
  const { groupId, name } = await createTestGroup({ admin, members: [member] });
  const documentKey = await writeNote(groupId, admin.userId);
  const page = await openPhone(admin);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: NOTE_TITLE }).click();

  await pressLastButton(page, t('common.edit'));
  await page
    .getByRole('textbox', { name: t('editor.point.label') })
    .last()
    .fill('Book the venue');
  await saveVersion(
    member.backend,
    createNoteSave(documentKey, member.userId, 'Launch stays on April 9.'),
    'other-save'
  );
  await expect(page.getByText(t('editor.stale'))).toBeVisible();
  await captureScreen(page, 'editor-stale');
  await pressLastButton(page, t('common.save'));
  await expect(page.getByRole('button', { name: t('editor.conflict.keep') })).toBeEnabled();
  await captureScreen(page, 'conflict');
  await pressLastButton(page, t('common.close'));
  await captureScreen(page, 'conflict-notice');
  await pressLastButton(page, t('sync.refused.banner', { count: 1 }));
  await captureScreen(page, 'refused-changes');
  await pressLastButton(page, t('common.back'));
  await pressLastButton(page, t('common.edit'));
  await captureScreen(page, 'conflict-blocks-editing');
  await pressLastButton(page, t('common.close'));
  await pressLastButton(page, t('common.back'));

  await setOffline(page, true);
  await pressLastButton(page, t('documents.add.title'));
  await page.getByRole('button', { name: t('documents.add.template') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.templates.lecture') })
    .click();
  await captureScreen(page, 'editor-template');
  await page
    .getByRole('textbox', { name: t('editor.text.label'), exact: true })
    .fill('3~5명 10~12시\n<b>x</b>');
  await pressLastButton(page, t('common.save'));
  await captureScreen(page, 'editor-invalid');
  await page
    .getByRole('textbox', { name: t('editor.title') })
    .fill('기초 통계 4주차: Variance, standard deviation and outliers');
  await pressLastButton(page, t('common.save'));
  await captureScreen(page, 'document-created-offline');
  await pressLastButton(page, t('documentDetail.actions.history'));
  await captureScreen(page, 'version-history-pending');
});
