import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostKey, PostKind } from '~/api/model/post';
import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useLastPresentValue } from '~/hooks/useLastPresentValue';
import { usePost, usePostMutations } from '~/hooks/usePosts';
import type { ScreenProps } from '~/navigation/routes';

import { PostForm } from './PostForm';

function NewPostForm({ groupId, kind }: { groupId: string; kind: PostKind }): ReactElement {
  const { createPost } = usePostMutations();
  const postId = useGeneratedId();
  return (
    <PostForm
      isNew
      initialInput={{ kind, title: '', body: '' }}
      onSave={(input) => createPost({ groupId, postId }, input)}
    />
  );
}

function ExistingPostForm(postKey: PostKey): ReactElement {
  const { t } = useTranslation();
  const { updatePost } = usePostMutations();
  const result = usePost(postKey);
  // The form keeps its text when the post is deleted on another device.
  const post = useLastPresentValue(result.data);

  if (post) {
    return (
      <PostForm
        initialInput={pick(post, ['kind', 'title', 'body'])}
        onSave={(input) => updatePost(post, input)}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title={t('board.postForm.editHeader')} />
      <QueryView result={result}>{() => null}</QueryView>
    </Screen>
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const { groupId, postId, kind = 'notice' } = route.params;
  return postId ? (
    <ExistingPostForm groupId={groupId} postId={postId} />
  ) : (
    <NewPostForm groupId={groupId} kind={kind} />
  );
}
