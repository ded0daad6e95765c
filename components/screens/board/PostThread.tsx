import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Post, PostComment } from '~/api/model/post';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { CARD_GAP, LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useComments } from '~/hooks/usePosts';

import { CommentRow } from './CommentRow';
import { CommentsHeader } from './CommentsHeader';
import { CommentSheets } from './CommentSheets';
import { PostContent } from './PostContent';

const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingBottom: CARD_GAP };

/** A post, followed by its comments from oldest to newest. */
export function PostThread({ post, isPending }: { post: Post; isPending: boolean }): ReactElement {
  const { groupId, id: postId } = post;
  const result = useComments({ groupId, postId });
  const { data, pendingIds } = result;
  const comments = useMemo(() => [...(data ?? [])].reverse(), [data]);
  const [menuComment, setMenuComment] = useState<PostComment | null>(null);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const newestId = comments.at(-1)?.id;
  const pendingNewestId = newestId && pendingIds.has(newestId) ? newestId : null;

  // Shows the comment that the user has just written.
  useEffect(() => {
    if (pendingNewestId) {
      listRef.current?.scrollToEnd();
    }
  }, [pendingNewestId]);

  return (
    <View className="flex-1">
      <RecyclingList
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CommentRow
            groupId={groupId}
            comment={item}
            isPending={pendingIds.has(item.id)}
            onOpenMenu={setMenuComment}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <PostContent post={post} isPending={isPending} />
            <CommentsHeader comments={result} serverCount={post.commentCount} />
          </View>
        }
        // Earlier comments appear in place of the button that loads them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      <CommentSheets
        groupId={groupId}
        menuComment={menuComment}
        onCloseMenu={() => setMenuComment(null)}
      />
    </View>
  );
}
