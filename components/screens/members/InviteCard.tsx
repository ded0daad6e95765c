import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '~/api/model/group';
import { useCopyText } from '~/components/shared/useCopyText';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { useIsOnline, useServices } from '~/hooks/useRuntime';
import { createInviteUrl } from '~/navigation/linking';

import { RotateCodeButton } from './RotateCodeButton';

interface InviteCardProps {
  group: Group;
  inviteCode: string;
}

export function InviteCard({ group, inviteCode }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const url = createInviteUrl(inviteCode);
  const shareAction = useToastAction(() =>
    sharing.shareText(t('members.invite.message', { groupName: group.name, inviteCode, url }))
  );

  return (
    <Card className="gap-3 pb-2">
      <View className="rounded-chip bg-accent-tint py-4">
        <AppText
          testID="invite-code"
          // Spaces make a screen reader spell the code.
          accessibilityLabel={inviteCode.split('').join(' ')}
          variant="number"
          color="accent-text"
          maxScale={1.1}
          className="text-center tracking-[4px]">
          {inviteCode}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {t('members.invite.description')}
      </AppText>
      <Button
        icon="share-outline"
        label={t('members.invite.share')}
        onPress={shareAction.runAction}
      />
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="secondary"
            icon="copy-outline"
            label={t('members.invite.copyCode')}
            className="grow"
            onPress={() => copyText(inviteCode)}
          />
          <Button
            isCompact
            variant="secondary"
            icon="link"
            label={t('members.invite.copyLink')}
            className="grow"
            onPress={() => copyText(url)}
          />
        </View>
        <RotateCodeButton groupId={group.id} />
        {!isOnline && (
          <AppText variant="caption" color="muted" className="-mt-2 pb-2 text-center">
            {t('common.needsNetwork')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
