import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { documentKeySchema } from '~/api/model/document';
import { useCopyText } from '~/components/shared/useCopyText';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useConfirm } from '~/components/ui/useConfirm';
import type { OutboxEntry } from '~/database/Outbox';
import { useSession } from '~/hooks/useSession';

export function RefusedChangeCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useSession();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const userText = entry.mutation.getUserText(entry.payload);

  const retryAction = useToastAction(() => outbox.retryEntry(entry));
  const discardAction = useToastAction(async () => {
    const isConfirmed = await confirm({
      title: t('sync.refused.discardTitle'),
      message: t('sync.refused.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardEntries([entry.id]);
    }
  });

  return (
    <Card className="gap-3">
      <InlineNotice tone="error" message={t(`errors.${entry.errorCode ?? 'unknown'}`)} />
      {userText !== '' && <AppText numberOfLines={8}>{userText}</AppText>}
      <View className="flex-row flex-wrap justify-end gap-2">
        {userText !== '' && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.copy')}
            onPress={() => copyText(userText)}
          />
        )}
        {entry.errorCode === 'version-conflict' ? (
          <Button
            isCompact
            variant="tinted"
            label={t('sync.refused.review')}
            onPress={() =>
              navigation.navigate('ResolveConflict', documentKeySchema.parse(entry.payload))
            }
          />
        ) : (
          <>
            <Button
              isCompact
              variant="danger"
              label={t('common.discard')}
              onPress={discardAction.runAction}
            />
            {entry.errorCode !== 'not-found' && (
              <Button
                isCompact
                variant="tinted"
                label={t('common.retry')}
                onPress={retryAction.runAction}
              />
            )}
          </>
        )}
      </View>
    </Card>
  );
}
