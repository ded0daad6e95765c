import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { chatMessageSchema } from '~/api/model/chat';
import { registerDeviceCallable, unregisterDeviceCallable } from '~/api/model/device';
import { markNotificationsReadCallable } from '~/api/model/notification';
import { commentSchema } from '~/api/model/post';

import type { ServiceClients } from '../clients/types';
import { createCallable } from '../common/createCallable';
import { parseSnapshot } from '../common/entities';
import type { FunctionExports } from '../common/types';
import {
  notifyChatMessage,
  notifyNewComment,
  notifyNewPoll,
  notifyNewPost,
} from './activityNotifications';
import { handleEventChange, handleRecordingChange, handleTaskChange } from './changeHandlers';
import { registerDevice, unregisterDevice } from './devices';
import { markNotificationsRead } from './markNotificationsRead';
import { sendDueNotifications } from './sendDueNotifications';

export function createNotificationFunctions(clients: ServiceClients): FunctionExports {
  return {
    registerDevice: createCallable(registerDeviceCallable, registerDevice),
    unregisterDevice: createCallable(unregisterDeviceCallable, unregisterDevice),
    markNotificationsRead: createCallable(markNotificationsReadCallable, markNotificationsRead),

    notifyRecordingChange: onDocumentUpdated(
      { document: 'groups/{groupId}/recordings/{recordingId}', retry: true },
      ({ data }) => handleRecordingChange(data, clients.getPushSender())
    ),
    notifyTaskChange: onDocumentWritten(
      { document: 'groups/{groupId}/tasks/{taskId}', retry: true },
      ({ data }) => handleTaskChange(data, clients.getPushSender())
    ),
    scheduleEventNotification: onDocumentWritten(
      { document: 'groups/{groupId}/events/{eventId}', retry: true },
      ({ data }) => handleEventChange(data)
    ),
    notifyNewPost: onDocumentCreated(
      { document: 'groups/{groupId}/posts/{postId}', retry: true },
      ({ params }) => notifyNewPost(params, clients.getPushSender())
    ),
    notifyNewPoll: onDocumentCreated(
      { document: 'groups/{groupId}/polls/{pollId}', retry: true },
      ({ params }) => notifyNewPoll(params, clients.getPushSender())
    ),
    notifyNewComment: onDocumentCreated(
      { document: 'groups/{groupId}/posts/{postId}/comments/{commentId}', retry: true },
      ({ data, params }) =>
        data &&
        notifyNewComment(
          params.groupId,
          parseSnapshot(data, commentSchema),
          clients.getPushSender()
        )
    ),
    notifyChatMessage: onDocumentCreated(
      { document: 'groups/{groupId}/messages/{messageId}', retry: true },
      ({ data, params }) =>
        data &&
        notifyChatMessage(
          params.groupId,
          parseSnapshot(data, chatMessageSchema),
          clients.getPushSender()
        )
    ),

    sendDueNotifications: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      sendDueNotifications(new Date(), clients.getPushSender())
    ),
  };
}
