import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { useAgeText } from '~/hooks/useAgeText';

import { useMemberLookup } from './useMemberLookup';

interface BylineProps {
  groupId: string;
  authorId: string;
  createdAt: Date;
  isEdited?: boolean;
  /** Badges, which wrap below the name when the row is narrow. */
  children?: ReactNode;
}

export function Byline({
  groupId,
  authorId,
  createdAt,
  isEdited,
  children,
}: BylineProps): ReactElement {
  const { t } = useTranslation();
  const author = useMemberLookup(groupId)(authorId);
  const ageText = useAgeText(createdAt);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar {...author} size={36} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow">
          <AppText weight="semibold">{author.name}</AppText>
          <AppText variant="caption" color="muted">
            {compact([ageText, isEdited && t('board.edited')]).join(' · ')}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
