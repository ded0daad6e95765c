import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { usePost } from '~/hooks/usePosts';
import type { ScreenProps } from '~/navigation/routes';

import { CommentComposer } from './CommentComposer';
import { PostMenu } from './PostMenu';
import { PostThread } from './PostThread';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { groupId, postId } = route.params;
  const { t } = useTranslation();
  const result = usePost({ groupId, postId });

  return (
    <Screen edges={['top']}>
      <StackHeader
        title={result.data ? t(`board.kinds.${result.data.kind}`) : undefined}
        right={result.data && <PostMenu post={result.data} />}
      />
      <QueryView result={result}>
        {(post) => <PostThread post={post} isPending={result.pendingIds.has(postId)} />}
      </QueryView>
      <CommentComposer groupId={groupId} postId={postId} hasPost={Boolean(result.data)} />
    </Screen>
  );
}
