import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPostText, pinPostCallable, type Post } from '~/api/model/post';
import { useCopyText } from '~/components/shared/useCopyText';
import { useToastAction } from '~/components/shared/useToastAction';
import { ActionSheet, type SheetAction } from '~/components/ui/ActionSheet';
import { IconButton } from '~/components/ui/IconButton';
import { Spinner } from '~/components/ui/Spinner';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useIsAdmin } from '~/hooks/useGroups';
import { usePostMutations } from '~/hooks/usePosts';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';

export function PostMenu({ post }: { post: Post }): ReactElement {
  const { groupId, id: postId, title, pinned } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAuthor = useSession().userId === post.authorId;
  const isAdmin = useIsAdmin(groupId);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const copyText = useCopyText();
  const confirmDeletion = useConfirmDeletion();
  const pinPost = useCallable(pinPostCallable);
  const { deletePost } = usePostMutations();
  const [isOpen, setIsOpen] = useState(false);

  const pinAction = useToastAction(async () => {
    await pinPost({ groupId, postId, pinned: !pinned });
    showToast({ message: t(pinned ? 'board.post.unpinnedToast' : 'board.post.pinnedToast') });
  });
  const deleteAction = useToastAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('board.post.deleteTitle'),
      message: t('board.post.deleteMessage', { title }),
    });
    if (isConfirmed) {
      navigation.goBack();
      await deletePost(post);
    }
  });

  const actions = compact<SheetAction | false>([
    isAdmin && {
      label: t(pinned ? 'board.post.unpin' : 'board.post.pin'),
      icon: 'pin',
      disabled: !isOnline,
      description: isOnline ? undefined : t('common.needsNetwork'),
      onPress: pinAction.runAction,
    },
    isAuthor && {
      label: t('common.edit'),
      icon: 'create',
      onPress: () => navigation.navigate('EditPost', { groupId, postId }),
    },
    { label: t('common.copy'), icon: 'copy', onPress: () => copyText(getPostText(post)) },
    isAuthor && {
      label: t('common.delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: deleteAction.runAction,
    },
  ]);

  return (
    <>
      {pinAction.isRunning ? (
        <View className="h-11 w-11 items-center justify-center">
          <Spinner />
        </View>
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('board.post.actions')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        isVisible={isOpen}
        title={t('board.post.actions')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
