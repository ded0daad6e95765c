import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '~/api/model/post';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useAgeText } from '~/hooks/useAgeText';

import { PinnedBadge } from './PinnedBadge';

/** More than two lines hold. A screen reader would otherwise read the whole body. */
const PREVIEW_LENGTH = 300;

interface PostCardProps {
  post: Post;
  isPending: boolean;
}

export const PostCard = memo(function PostCard({ post, isPending }: PostCardProps): ReactElement {
  const { groupId, id: postId, pinned, commentCount } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const author = useMemberLookup(groupId)(post.authorId);
  const ageText = useAgeText(post.createdAt);
  const preview = post.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <Card
      testID="post-card"
      className="mb-3 gap-1"
      onPress={() => navigation.navigate('PostDetail', { groupId, postId })}>
      <View className="mb-1 flex-row flex-wrap items-center gap-2">
        {pinned && <PinnedBadge />}
        <View className="max-w-full flex-row items-center gap-2">
          {!pinned && <Avatar {...author} size={22} />}
          <AppText variant="caption" color="muted" className="shrink">
            {compact([t(`board.kinds.${post.kind}`), author.name, ageText]).join(' · ')}
          </AppText>
        </View>
        {isPending && <PendingBadge />}
      </View>
      <AppText variant="rowTitle" weight="semibold" numberOfLines={3}>
        {post.title}
      </AppText>
      {preview !== '' && (
        <AppText color="muted" numberOfLines={2}>
          {preview}
        </AppText>
      )}
      {commentCount > 0 && (
        <View className="mt-1 flex-row items-center gap-1.5">
          <Icon name="chatbubble-outline" size={14} color="muted" />
          <AppText variant="caption" color="muted">
            {t('board.comments.count', { count: commentCount })}
          </AppText>
        </View>
      )}
    </Card>
  );
});
