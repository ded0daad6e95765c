import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostComment } from '~/api/model/post';
import { Byline } from '~/components/shared/Byline';
import { LinkedText } from '~/components/shared/LinkedText';
import { Card } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { PendingBadge } from '~/components/ui/PendingBadge';
import { useSession } from '~/hooks/useSession';

interface CommentRowProps {
  groupId: string;
  comment: PostComment;
  isPending: boolean;
  onOpenMenu: (comment: PostComment) => void;
}

export const CommentRow = memo(function CommentRow({
  groupId,
  comment,
  isPending,
  onOpenMenu,
}: CommentRowProps): ReactElement {
  const { authorId, createdAt, editedAt } = comment;
  const { t } = useTranslation();
  const { userId } = useSession();

  return (
    <Card testID="comment-row" className="mb-2 gap-2 py-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Byline
            groupId={groupId}
            authorId={authorId}
            createdAt={createdAt}
            isEdited={editedAt !== null}>
            {isPending && <PendingBadge />}
          </Byline>
        </View>
        {authorId === userId && (
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            color="muted"
            label={t('board.comments.actions')}
            onPress={() => onOpenMenu(comment)}
            className="-mr-2.5"
          />
        )}
      </View>
      <LinkedText text={comment.body} selectable />
    </Card>
  );
});
