import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';

import { closePollCallable } from '~/api/model/poll';
import { pinPostCallable } from '~/api/model/post';

import { createCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { cleanUpPoll, cleanUpPost } from './cleanup';
import { closePoll } from './closePoll';
import { pinPost } from './pinPost';
import { updateCommentCount } from './updateCommentCount';

export function createBoardFunctions(): FunctionExports {
  return {
    pinPost: createCallable(pinPostCallable, pinPost),
    closePoll: createCallable(closePollCallable, closePoll),

    updateCommentCount: onDocumentWritten(
      { document: 'groups/{groupId}/posts/{postId}/comments/{commentId}', retry: true },
      ({ params }) => updateCommentCount(params)
    ),
    cleanUpPost: onDocumentDeleted(
      { document: 'groups/{groupId}/posts/{postId}', retry: true },
      ({ params }) => cleanUpPost(params)
    ),
    cleanUpPoll: onDocumentDeleted(
      { document: 'groups/{groupId}/polls/{pollId}', retry: true },
      ({ params }) => cleanUpPoll(params)
    ),
  };
}
