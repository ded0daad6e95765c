import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closePollCallable, type PollKey } from '~/api/model/poll';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { useToastAction } from '~/components/shared/useToastAction';
import { Button } from '~/components/ui/Button';
import { useConfirm } from '~/components/ui/useConfirm';
import { useCallable } from '~/hooks/useCallable';
import { useIsOnline } from '~/hooks/useRuntime';

export function ClosePollButton({ groupId, pollId }: PollKey): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const closeAction = useToastAction(useCallable(closePollCallable));

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('board.poll.closeTitle'),
      message: t('board.poll.closeMessage'),
      confirmLabel: t('board.poll.closeConfirm'),
    });
    if (isConfirmed) {
      closeAction.runAction({ groupId, pollId });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="lock-closed-outline"
        label={t('board.poll.close')}
        isLoading={closeAction.isRunning}
        disabled={!isOnline}
        onPress={() => void confirmClosing()}
      />
      <NetworkRequiredNotice />
    </>
  );
}
