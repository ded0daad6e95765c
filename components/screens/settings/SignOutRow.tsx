import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '~/components/shared/useToastAction';
import { ListRow } from '~/components/ui/ListRow';
import { Spinner } from '~/components/ui/Spinner';
import { useConfirm } from '~/components/ui/useConfirm';
import { useSignOut } from '~/hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { unsentRecordingCount, unsentChangeCount, signOut } = useSignOut();
  const signOutAction = useToastAction(signOut);

  async function confirmSignOut(): Promise<void> {
    const paragraphs = compact([
      unsentRecordingCount > 0 &&
        t('account.signOut.unsentRecordings', { count: unsentRecordingCount }),
      unsentChangeCount > 0 && t('account.signOut.unsentChanges', { count: unsentChangeCount }),
      t('account.signOut.message'),
    ]);
    const isConfirmed = await confirm({
      title: t('account.signOut.question'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('account.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOutAction.runAction();
    }
  }

  return (
    <ListRow
      icon="log-out"
      title={t('account.signOut.title')}
      disabled={signOutAction.isRunning}
      trailing={signOutAction.isRunning ? <Spinner /> : undefined}
      onPress={() => void confirmSignOut()}
    />
  );
}
