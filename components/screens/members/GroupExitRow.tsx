import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToastAction } from '~/components/shared/useToastAction';
import type { IconName } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Spinner } from '~/components/ui/Spinner';
import { useConfirm } from '~/components/ui/useConfirm';
import { useToast } from '~/components/ui/useToast';
import { useIsOnline } from '~/hooks/useRuntime';

interface GroupExitRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  successMessage: string;
  onConfirm: () => Promise<void>;
}

/** A confirmed action that ends the user's access to the group, and returns to Group list. */
export function GroupExitRow({
  confirmation,
  successMessage,
  onConfirm,
  ...rowProps
}: GroupExitRowProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning } = useToastAction(async () => {
    await onConfirm();
    navigation.navigate('GroupList', undefined, { pop: true });
    showToast({ message: successMessage, tone: 'success' });
  });

  async function confirmAction(): Promise<void> {
    if (await confirm({ ...confirmation, isDestructive: true })) {
      runAction();
    }
  }

  return (
    <ListRow
      tone="danger"
      disabled={!isOnline || isRunning}
      trailing={isRunning ? <Spinner /> : null}
      onPress={() => void confirmAction()}
      {...rowProps}
    />
  );
}
