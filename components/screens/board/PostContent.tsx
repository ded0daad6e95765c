import type { ReactElement } from 'react';

import type { Post } from '~/api/model/post';
import { Byline } from '~/components/shared/Byline';
import { LinkedText } from '~/components/shared/LinkedText';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { PendingBadge } from '~/components/ui/PendingBadge';

import { PinnedBadge } from './PinnedBadge';

export function PostContent({ post, isPending }: { post: Post; isPending: boolean }): ReactElement {
  const { groupId, authorId, createdAt, editedAt } = post;
  return (
    <Card className="gap-3">
      <Byline
        groupId={groupId}
        authorId={authorId}
        createdAt={createdAt}
        isEdited={editedAt !== null}>
        {post.pinned && <PinnedBadge />}
        {isPending && <PendingBadge />}
      </Byline>
      <AppText role="heading" variant="title">
        {post.title}
      </AppText>
      {post.body !== '' && <LinkedText text={post.body} selectable />}
    </Card>
  );
}
