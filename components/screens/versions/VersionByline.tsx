import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentVersion } from '~/api/model/version';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { Badge } from '~/components/ui/Badge';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDateFormatter } from '~/hooks/useDateFormatter';

export interface VersionBylineProps {
  groupId: string;
  version: DocumentVersion;
  isCurrent?: boolean;
  isPending?: boolean;
}

/** A version's number, author and time. */
export function VersionByline({
  groupId,
  version: { version, authorId, createdAt },
  isCurrent = false,
  isPending = false,
}: VersionBylineProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isLargeText = useIsLargeText();
  const author = useMemberLookup(groupId)(authorId);

  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <Avatar name={author.name} color={author.color} size={40} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="rowTitle">{t('editor.history.version', { version })}</AppText>
          {isCurrent && !isPending && <Badge label={t('editor.history.current')} />}
          {isPending && <PendingBadge />}
        </View>
        <AppText variant="caption" color="muted">
          {`${author.name} · ${formatDate(createdAt, 'weekdayDateTime')}`}
        </AppText>
      </View>
    </View>
  );
}
