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
import { useConfirm } from '~/components/ui/useConfirm';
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
  const confirm = useConfirm();
  const deletion = useAction(useDeleteAccount());

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.delete.question'),
      message: t('account.delete.message', { email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.runAction();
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
          {deletion.errorMessage && <InlineNotice tone="error" message={deletion.errorMessage} />}
          <Button
            variant="danger"
            label={t('account.delete.title')}
            disabled={!isOnline}
            isLoading={deletion.isRunning}
            onPress={() => void confirmDeletion()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
