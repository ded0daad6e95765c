import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { rotateInviteCodeCallable } from '~/api/model/membership';
import { useToastAction } from '~/components/shared/useToastAction';
import { Button } from '~/components/ui/Button';
import { useConfirm } from '~/components/ui/useConfirm';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useIsOnline } from '~/hooks/useRuntime';

export function RotateCodeButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const rotateInviteCode = useCallable(rotateInviteCodeCallable);
  const rotateAction = useToastAction(async () => {
    await rotateInviteCode({ groupId });
    showToast({ message: t('members.rotate.done'), tone: 'success' });
  });

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.rotate.question'),
      message: t('members.rotate.message'),
      confirmLabel: t('members.rotate.confirm'),
    });
    if (isConfirmed) {
      rotateAction.runAction();
    }
  }

  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('members.rotate.title')}
      disabled={!isOnline}
      isLoading={rotateAction.isRunning}
      onPress={() => void confirmRotation()}
    />
  );
}
