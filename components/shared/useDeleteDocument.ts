import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDocumentCallable, type GroupDocument } from '~/api/model/document';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsAdmin } from '~/hooks/useGroups';
import { useSession } from '~/hooks/useSession';

export interface DocumentDeletion {
  canDelete: (document: GroupDocument) => boolean;
  /** Asks for confirmation, and reports the result in a toast. */
  deleteDocument: (document: GroupDocument) => void;
  isDeleting: boolean;
}

/** Deletes a document from the server, and its audio from this phone. */
export function useDeleteDocument(groupId: string, onDeleted?: () => void): DocumentDeletion {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { userId, recording } = useSession();
  const isAdmin = useIsAdmin(groupId);
  const deleteFromServer = useCallable(deleteDocumentCallable);
  const [isDeleting, setIsDeleting] = useState(false);

  // Reads the store at each call, because the upload can start while the confirmation is open.
  function isLocalOnly(documentId: string): boolean {
    return recording.localRecordingStore.getState()[documentId]?.isOnServer === false;
  }

  async function confirmAndDelete({ id: documentId, recordingId }: GroupDocument): Promise<void> {
    const serverMessageKey = recordingId === null ? 'typedMessage' : 'recordedMessage';
    const isConfirmed = await confirmDeletion({
      title: t('documentDetail.delete.title'),
      message: t(
        `documentDetail.delete.${isLocalOnly(documentId) ? 'localMessage' : serverMessageKey}`
      ),
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      if (!isLocalOnly(documentId)) {
        await deleteFromServer({ groupId, documentId });
      }
      await recording.deleteRecording(documentId);
      showToast({ message: t('documentDetail.delete.done') });
      onDeleted?.();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } finally {
      setIsDeleting(false);
    }
  }

  return {
    canDelete: ({ ownerId }) => ownerId === userId || isAdmin,
    deleteDocument: (document) => void confirmAndDelete(document),
    isDeleting,
  };
}
