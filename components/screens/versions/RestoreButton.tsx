import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import { type DocumentVersion, getCurrentContent } from '~/api/model/version';
import { useToastAction } from '~/components/shared/useToastAction';
import { Button } from '~/components/ui/Button';
import { useConfirm } from '~/components/ui/useConfirm';
import { useToast } from '~/components/ui/useToast';
import { useVersionWriter } from '~/hooks/useVersions';

interface RestoreButtonProps {
  document: GroupDocument;
  version: DocumentVersion;
}

export function RestoreButton({
  document,
  version: { version, title, body },
}: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { saveVersion } = useVersionWriter();

  const restoreAction = useToastAction(async () => {
    const isConfirmed = await confirm({
      title: t('editor.restore.title'),
      message: t('editor.restore.message'),
      confirmLabel: t('editor.restore.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    const documentKey = { groupId: document.groupId, documentId: document.id };
    const base = getCurrentContent(document);
    await saveVersion({ ...documentKey, title, body, base, restoredFromVersion: version });
    showToast({ message: t('editor.restore.done', { version }), tone: 'success' });
    navigation.dispatch(StackActions.popTo('DocumentDetail', documentKey));
  });

  return (
    <Button
      icon="arrow-undo"
      label={t('editor.restore.action')}
      onPress={restoreAction.runAction}
    />
  );
}
