import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { questionSchema } from '~/api/model/ask';
import { StackHeader } from '~/components/shared/StackHeader';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { Chip } from '~/components/ui/Chip';
import { Composer } from '~/components/ui/Composer';
import { Screen } from '~/components/ui/Screen';
import { useAskConversation } from '~/hooks/useAskConversation';
import { useGroup } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';
import { useValidator } from '~/hooks/useValidatedForm';
import type { ScreenProps } from '~/navigation/routes';

import { AskIntroduction } from './AskIntroduction';
import { Conversation } from './Conversation';

export function AskScreen({ route }: ScreenProps<'Ask'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: group } = useGroup(route.params.groupId);
  const { exchanges, isAsking, askQuestion } = useAskConversation();
  const validateQuestion = useValidator(questionSchema);
  const [isAllGroups, setIsAllGroups] = useState(false);
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  const groupId = isAllGroups ? null : route.params.groupId;
  useDiscardGuard(hasDraft);

  function sendDraft(question: string): void {
    if (!validateQuestion(question)) {
      askQuestion({ question, groupId });
      setDraft('');
    }
  }

  return (
    <Screen edges={['top']}>
      <StackHeader title={t('search.ask.title')} />
      <View className="flex-row justify-center gap-2 px-4 pt-1">
        <View className="shrink">
          <Chip
            label={group?.name ?? t('search.ask.thisGroup')}
            isSelected={!isAllGroups}
            onPress={() => setIsAllGroups(false)}
          />
        </View>
        <Chip
          label={t('search.ask.allGroups')}
          isSelected={isAllGroups}
          onPress={() => setIsAllGroups(true)}
        />
      </View>
      {exchanges.length === 0 ? (
        <AskIntroduction
          groupId={groupId}
          onAsk={(question) => askQuestion({ question, groupId })}
        />
      ) : (
        <Conversation exchanges={exchanges} onRetry={askQuestion} />
      )}
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        placeholder={t('search.ask.placeholder')}
        disabledReason={isOnline ? null : t('common.needsNetwork')}
        errorMessage={hasDraft ? validateQuestion(draft) : null}
        isSending={isAsking}
      />
    </Screen>
  );
}
