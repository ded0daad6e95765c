import { differenceInMinutes } from 'date-fns';

import type { ChatMessage } from '~/api/model/chat';
import { documentSchema } from '~/api/model/document';
import { getEntityPath } from '~/api/model/paths';
import { type PollKey, pollSchema } from '~/api/model/poll';
import { type PostComment, type PostKey, postSchema } from '~/api/model/post';
import type { Recording } from '~/api/model/recording';
import { type Task, taskSchema } from '~/api/model/task';

import type { PushSender } from '../clients/types';
import { findEntity } from '../common/entities';
import { getTaskSubject } from './getTaskSubject';
import { sendNotification } from './sendNotification';

/** After an outage, older messages appear only as unread counts and not as a burst of pushes. */
const MAX_CHAT_DELAY_MINUTES = 5;

/** Call it when `state` has changed. Minutes go to every member, and a failure to the owner. */
export async function notifyRecordingState(
  { id, groupId, ownerId, state }: Recording,
  changedAt: Date,
  pushSender: PushSender
): Promise<void> {
  if (state !== 'done' && state !== 'failed') {
    return;
  }
  const document = await findEntity(getEntityPath(groupId, 'documents', id), documentSchema);
  if (!document) {
    return;
  }
  const hasMinutes = state === 'done' && document.speakers.length > 0;
  await sendNotification(
    {
      kind: state === 'done' ? 'minutesReady' : 'processingFailed',
      target: { subjectType: 'document', groupId, subjectId: id },
      actorId: ownerId,
      recipientId: hasMinutes ? undefined : ownerId,
      subjectTitle: document.title,
      isTitleFromTranscript: true,
      createdAt: changedAt,
      occurrenceKey: changedAt.toISOString(),
    },
    pushSender
  );
}

/** Call it when `assigneeId` has changed. `changedAt` is the time of that commit. */
export async function notifyTaskAssignee(
  { id, groupId, assigneeId, assignedBy }: Task,
  changedAt: Date,
  pushSender: PushSender
): Promise<void> {
  if (assigneeId === null) {
    return;
  }
  // Triggers can arrive late and out of order.
  const currentTask = await findEntity(getEntityPath(groupId, 'tasks', id), taskSchema);
  if (currentTask?.assigneeId !== assigneeId || currentTask.done) {
    return;
  }
  await sendNotification(
    {
      ...getTaskSubject(currentTask),
      kind: 'taskAssigned',
      actorId: assignedBy,
      recipientId: assigneeId,
      createdAt: changedAt,
      occurrenceKey: `${assigneeId}/${changedAt.toISOString()}`,
      // A meeting's tasks are assigned in one commit, and their pushes would have the same text.
      sharesPush: currentTask.documentId !== null,
    },
    pushSender
  );
}

/** Reads the post, because a retried trigger can arrive after its deletion. */
export async function notifyNewPost(
  { groupId, postId }: PostKey,
  pushSender: PushSender
): Promise<void> {
  const post = await findEntity(getEntityPath(groupId, 'posts', postId), postSchema);
  if (post?.kind !== 'notice') {
    return;
  }
  await sendNotification(
    {
      kind: 'noticePosted',
      target: { subjectType: 'post', groupId, subjectId: postId },
      actorId: post.authorId,
      subjectTitle: post.title,
      createdAt: post.createdAt,
    },
    pushSender
  );
}

export async function notifyNewPoll(
  { groupId, pollId }: PollKey,
  pushSender: PushSender
): Promise<void> {
  const poll = await findEntity(getEntityPath(groupId, 'polls', pollId), pollSchema);
  if (!poll) {
    return;
  }
  await sendNotification(
    {
      kind: 'pollOpened',
      target: { subjectType: 'poll', groupId, subjectId: pollId },
      actorId: poll.createdBy,
      subjectTitle: poll.question,
      createdAt: poll.createdAt,
    },
    pushSender
  );
}

export async function notifyNewComment(
  groupId: string,
  { id, postId, authorId, createdAt }: PostComment,
  pushSender: PushSender
): Promise<void> {
  const post = await findEntity(getEntityPath(groupId, 'posts', postId), postSchema);
  if (!post) {
    return;
  }
  await sendNotification(
    {
      kind: 'commentPosted',
      target: { subjectType: 'post', groupId, subjectId: postId },
      actorId: authorId,
      recipientId: post.authorId,
      subjectTitle: post.title,
      createdAt,
      occurrenceKey: id,
    },
    pushSender
  );
}

export async function notifyChatMessage(
  groupId: string,
  { id, senderId, text, sentAt }: ChatMessage,
  pushSender: PushSender
): Promise<void> {
  if (differenceInMinutes(new Date(), sentAt) >= MAX_CHAT_DELAY_MINUTES) {
    return;
  }
  await sendNotification(
    {
      kind: 'chatMessage',
      target: { subjectType: 'chat', groupId, subjectId: groupId },
      actorId: senderId,
      subjectTitle: text,
      createdAt: sentAt,
      occurrenceKey: id,
    },
    pushSender
  );
}
