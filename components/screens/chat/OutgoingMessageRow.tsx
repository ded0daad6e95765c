import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useChatSender } from '~/hooks/useChatSender';
import { useIsOnline } from '~/hooks/useRuntime';
import type { OutgoingMessage } from '~/stores/ChatSender';

import { MessageBubble } from './MessageBubble';

interface OutgoingMessageRowProps {
  groupId: string;
  message: OutgoingMessage;
}

export function OutgoingMessageRow({
  groupId,
  message: { localId, text, delivery },
}: OutgoingMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const isOnline = useIsOnline();
  const sender = useChatSender(groupId);
  const hasFailed = delivery.status === 'failed';
  useAnnouncement(hasFailed ? t('chat.failed') : null);

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('chat.discard.title'),
      message: t('chat.discard.message'),
    });
    if (isConfirmed) {
      sender.removeMessage(localId);
    }
  }

  return (
    <View className="gap-1 px-4 pt-2">
      <MessageBubble isOwn text={text} caption={hasFailed ? undefined : t('chat.sending')} />
      {hasFailed && (
        <>
          <AppText role="alert" variant="caption" color="danger" className="pl-11 text-right">
            {`${t('chat.failed')} ${t(`errors.${delivery.errorCode}`)}`}
          </AppText>
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <Button
              isCompact
              variant="secondary"
              label={t('common.delete')}
              onPress={() => void discardMessage()}
            />
            <Button
              isCompact
              variant="tinted"
              icon="refresh"
              label={t('common.retry')}
              disabled={!isOnline}
              onPress={() => void sender.retryMessage(localId)}
            />
          </View>
        </>
      )}
    </View>
  );
}
