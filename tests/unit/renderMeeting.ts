import { createPlaybackUrlCallable } from '~/api/model/recording';

import { createMeetingData } from '../support/meetingData';
import { mockCallable, renderApp, TEST_GROUP_ID, TEST_USER_ID } from './renderApp';

export const MEETING_KEY = { groupId: TEST_GROUP_ID, documentId: 'meeting' };

/** Renders Document detail for a processed meeting with audio. */
export function renderMeeting({ segments, document, recording, params, ...appOptions } = {}) {
  mockCallable(createPlaybackUrlCallable, () => ({
    url: 'https://media.example.com/meeting.m4a',
    expiresAt: '2100-01-01T00:00:00Z',
  }));
  return renderApp({
    route: 'DocumentDetail',
    params: { ...MEETING_KEY, ...params },
    documents: createMeetingData({
      ...MEETING_KEY,
      ownerId: TEST_USER_ID,
      segments,
      document,
      recording: { remoteKey: 'audio/meeting.m4a', ...recording },
    }),
    ...appOptions,
  });
}
