import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { StackHeader } from '~/components/shared/StackHeader';
import { Button } from '~/components/ui/Button';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useAction } from '~/hooks/useAction';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';
import { useDeleteAccount } from '~/hooks/useSignOut';

import { ExplanationCard } from './ExplanationCard';

const TOPICS = [
  { name: 'removed', icon: 'trash' },
  { name: 'anonymized', icon: 'eye-off' },
  { name: 'groups', icon: 'people' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession();
  const isOnline = useIsOnline();
  const confirmDeletion = useConfirmDeletion();
  const deleteAction = useAction(useDeleteAccount());

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('account.delete.question'),
      message: t('account.delete.message', { email }),
    });
    if (isConfirmed) {
      deleteAction.runAction();
    }
  }

  return (
    <Screen>
      <StackHeader title={t('account.delete.title')} />
      <ScreenScrollView>
        <FormIntroduction
          title={t('account.delete.heading')}
          description={t('account.delete.description')}
        />
        {TOPICS.map(({ name, icon }) => (
          <ExplanationCard
            key={name}
            icon={icon}
            title={t(`account.delete.${name}.title`)}
            text={t(`account.delete.${name}.text`)}
          />
        ))}
        <View className="mt-auto gap-3 pt-3">
          <NetworkRequiredNotice />
          {deleteAction.errorMessage && (
            <InlineNotice tone="error" message={deleteAction.errorMessage} />
          )}
          <Button
            variant="danger"
            label={t('account.delete.title')}
            disabled={!isOnline}
            isLoading={deleteAction.isRunning}
            onPress={() => void requestDeletion()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
