import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Poll } from '~/api/model/poll';
import { useToastAction } from '~/components/shared/useToastAction';
import { IconButton } from '~/components/ui/IconButton';
import { usePollMutations } from '~/hooks/usePolls';

import { useConfirmDeletion } from '../board/useConfirmDeletion';

export function DeletePollButton({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { deletePoll } = usePollMutations();
  const deleting = useToastAction(async () => {
    const message = t('board.poll.deleteMessage', { question: poll.question });
    if (await confirmDeletion(t('board.poll.deleteTitle'), message)) {
      navigation.goBack();
      await deletePoll(poll);
    }
  });

  return <IconButton icon="trash" label={t('board.poll.delete')} onPress={deleting.runAction} />;
}
