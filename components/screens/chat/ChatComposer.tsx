import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { messageTextSchema } from '~/api/model/chat';
import { Composer } from '~/components/ui/Composer';
import { useChatSender } from '~/hooks/useChatSender';
import { useIsOnline } from '~/hooks/useRuntime';
import { useTypingReporter } from '~/hooks/useTyping';
import { useValidator } from '~/hooks/useValidatedForm';

interface ChatComposerProps {
  groupId: string;
  onSend: () => void;
}

export function ChatComposer({ groupId, onSend }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sender = useChatSender(groupId);
  const draft = useStore(sender.store, (state) => state.draft);
  const reportTyping = useTypingReporter(groupId);
  const findTextError = useValidator(messageTextSchema);

  function handleChangeText(text: string): void {
    sender.setDraft(text);
    reportTyping(isOnline && text.trim() !== '');
  }

  function handleSend(text: string): void {
    if (!findTextError(text)) {
      void sender.sendMessage(text);
      reportTyping(false);
      onSend();
    }
  }

  return (
    <Composer
      value={draft}
      placeholder={t('chat.placeholder')}
      disabledReason={isOnline ? null : t('chat.offline')}
      errorMessage={draft.trim() === '' ? null : findTextError(draft)}
      onChangeText={handleChangeText}
      onSend={handleSend}
    />
  );
}
