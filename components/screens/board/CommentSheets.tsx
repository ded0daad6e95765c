import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commentBodySchema, type PostComment } from '~/api/model/post';
import { useToastAction } from '~/components/shared/useToastAction';
import { ActionSheet, type SheetAction } from '~/components/ui/ActionSheet';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useCommentMutations } from '~/hooks/usePosts';

interface CommentSheetsProps {
  groupId: string;
  /** The comment whose menu is open. */
  menuComment: PostComment | null;
  onCloseMenu: () => void;
}

/** The menu of the user's own comment, and the editor that it opens. */
export function CommentSheets({
  groupId,
  menuComment,
  onCloseMenu,
}: CommentSheetsProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const { updateComment, deleteComment } = useCommentMutations(groupId);
  const [editedComment, setEditedComment] = useState<PostComment | null>(null);

  const deleteAction = useToastAction(async (comment: PostComment) => {
    const isConfirmed = await confirmDeletion({
      title: t('board.comments.deleteTitle'),
      message: t('board.comments.deleteMessage'),
    });
    if (isConfirmed) {
      await deleteComment(comment);
    }
  });

  async function saveBody(body: string): Promise<void> {
    if (editedComment && body !== editedComment.body) {
      await updateComment(editedComment, body);
    }
  }

  function getActions(comment: PostComment): SheetAction[] {
    return [
      { label: t('common.edit'), icon: 'create', onPress: () => setEditedComment(comment) },
      {
        label: t('common.delete'),
        icon: 'trash',
        tone: 'danger',
        onPress: () => deleteAction.runAction(comment),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={menuComment !== null}
        title={t('board.comments.actions')}
        actions={menuComment ? getActions(menuComment) : []}
        onClose={onCloseMenu}
      />
      <TextPromptSheet
        isVisible={editedComment !== null}
        title={t('board.comments.edit')}
        label={t('board.comments.label')}
        initialValue={editedComment?.body}
        multiline
        schema={commentBodySchema}
        onSubmit={saveBody}
        onClose={() => setEditedComment(null)}
      />
    </>
  );
}
