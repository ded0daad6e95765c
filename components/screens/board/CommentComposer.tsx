import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commentBodySchema, type PostKey } from '~/api/model/post';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { Composer } from '~/components/ui/Composer';
import { useAction } from '~/hooks/useAction';
import { useCommentMutations } from '~/hooks/usePosts';
import { useValidator } from '~/hooks/useValidatedForm';

interface CommentComposerProps extends PostKey {
  hasPost: boolean;
}

/** Stays visible after the post is deleted if it holds a draft, so that the text can be copied. */
export function CommentComposer({
  groupId,
  postId,
  hasPost,
}: CommentComposerProps): ReactElement | null {
  const { t } = useTranslation();
  const { createComment } = useCommentMutations(groupId);
  const validateBody = useValidator(commentBodySchema);
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  const validationMessage = hasDraft ? validateBody(draft) : undefined;
  useDiscardGuard(hasDraft);

  const sendAction = useAction(async (body: string) => {
    if (validateBody(body) === undefined) {
      await createComment(postId, body);
      setDraft('');
    }
  });

  if (!hasPost && !hasDraft) {
    return null;
  }
  return (
    <Composer
      value={draft}
      onChangeText={setDraft}
      onSend={sendAction.runAction}
      placeholder={t('board.comments.placeholder')}
      disabledReason={hasPost ? null : t('board.comments.postDeleted')}
      errorMessage={validationMessage ?? sendAction.errorMessage}
    />
  );
}
