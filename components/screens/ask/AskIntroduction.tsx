import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Illustration } from '~/components/ui/Illustration';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSuggestedQuestions } from '~/hooks/useSuggestedQuestions';

interface AskIntroductionProps {
  /** `null` for all the user's groups. */
  groupId: string | null;
  onAsk: (question: string) => void;
}

export function AskIntroduction({ groupId, onAsk }: AskIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { questions, hasNoDocuments } = useSuggestedQuestions(groupId);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-3 p-4">
      <View className="w-full max-w-[300px] grow items-center justify-center gap-1.5 self-center">
        {!isLargeText && <Illustration name="ask" />}
        <AppText role="heading" variant="header" weight="semibold" className="w-full text-center">
          {t('search.ask.empty.title')}
        </AppText>
        <AppText color="muted" className="w-full text-center">
          {t(hasNoDocuments ? 'search.ask.empty.noDocuments' : 'search.ask.empty.description')}
        </AppText>
      </View>
      {questions.length > 0 && (
        <>
          <SectionHeader title={t('search.ask.suggestions.title')} />
          <ListCard testID="suggested-questions">
            {questions.map((question) => (
              <ListRow
                key={question}
                icon="sparkles"
                title={question}
                trailing={null}
                disabled={!isOnline}
                onPress={() => onAsk(question)}
              />
            ))}
          </ListCard>
        </>
      )}
    </ScrollView>
  );
}
