import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Poll } from '~/api/model/poll';
import { useToastAction } from '~/components/shared/useToastAction';
import { IconButton } from '~/components/ui/IconButton';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { usePollMutations } from '~/hooks/usePolls';

export function DeletePollButton({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { deletePoll } = usePollMutations();
  const deleteAction = useToastAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('board.poll.deleteTitle'),
      message: t('board.poll.deleteMessage', { question: poll.question }),
    });
    if (isConfirmed) {
      navigation.goBack();
      await deletePoll(poll);
    }
  });

  return (
    <IconButton icon="trash" label={t('board.poll.delete')} onPress={deleteAction.runAction} />
  );
}
