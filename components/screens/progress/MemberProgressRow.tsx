import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberLabel } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

interface MemberProgressRowProps {
  member: MemberLabel;
  isCurrentUser: boolean;
  percentage: number;
}

export function MemberProgressRow({
  member: { name, color },
  isCurrentUser,
  percentage,
}: MemberProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const barProps = { progress: percentage / 100, label: t('progress.memberProgress', { name }) };

  return (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} color={color} size={28} />
        <AppText numberOfLines={2} className="min-w-0 flex-1">
          {isCurrentUser ? t('common.you') : name}
        </AppText>
        {!isLargeText && <ProgressBar {...barProps} className="w-[38%]" />}
        <AppText variant="caption" color="muted" className="min-w-10 text-right">
          {percentage}%
        </AppText>
      </View>
      {isLargeText && <ProgressBar {...barProps} className="mb-1" />}
    </View>
  );
}
