import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { Spinner } from '~/components/ui/Spinner';
import type { ChatHistory } from '~/hooks/useChatMessages';
import { useIsOnline } from '~/hooks/useRuntime';

export function OlderMessagesStatus({ history }: { history: ChatHistory }): ReactElement {
  const { t } = useTranslation();
  const isLoading = useIsOnline() && history.hasMore && !history.error;
  return (
    <View className="px-4 pt-2">
      {isLoading ? (
        <Spinner />
      ) : (
        <NextPageStatus result={history} offlineMessage={t('chat.olderOffline')} />
      )}
    </View>
  );
}
