import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';

import { getCommentsPath, getVotesPath } from '~/api/model/paths';
import { closePollCallable } from '~/api/model/poll';
import { pinPostCallable } from '~/api/model/post';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { closePoll } from './closePoll';
import { pinPost } from './pinPost';
import { updateCommentCount } from './updateCommentCount';

function deleteCollection(collectionPath: string): Promise<void> {
  const firestore = getFirestore();
  return firestore.recursiveDelete(firestore.collection(collectionPath));
}

export function createBoardFunctions(_clients: ServiceClients): FunctionExports {
  return {
    pinPost: createCallable(pinPostCallable, pinPost),
    closePoll: createCallable(closePollCallable, closePoll),

    updateCommentCount: onDocumentWritten(
      { document: 'groups/{groupId}/posts/{postId}/comments/{commentId}', retry: true },
      ({ params }) => updateCommentCount(params)
    ),
    deletePostComments: onDocumentDeleted(
      { document: 'groups/{groupId}/posts/{postId}', retry: true },
      ({ params }) => deleteCollection(getCommentsPath(params.groupId, params.postId))
    ),
    deletePollVotes: onDocumentDeleted(
      { document: 'groups/{groupId}/polls/{pollId}', retry: true },
      ({ params }) => deleteCollection(getVotesPath(params.groupId, params.pollId))
    ),
  };
}
