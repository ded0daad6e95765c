import type { MutationDefinition } from '~/database/mutation';

import { deletedDocumentDraftMutation } from './drafts';
import { EVENT_MUTATIONS } from './events';
import { markNotificationsReadMutation } from './notifications';
import { POLL_MUTATIONS } from './polls';
import { POST_MUTATIONS } from './posts';
import { updateProfileMutation } from './profile';
import { markReadMutation } from './readStates';
import { STUDY_MUTATIONS } from './study';
import { TASK_MUTATIONS } from './tasks';
import { VERSION_MUTATIONS } from './versions';

/** These hold nothing that the user entered, so sign-out does not warn about them. */
export const READ_MARK_MUTATIONS: MutationDefinition[] = [
  markNotificationsReadMutation,
  markReadMutation,
];

/** Every mutation that the outbox can queue and restore after a restart. */
export const MUTATIONS: MutationDefinition[] = [
  updateProfileMutation,
  ...READ_MARK_MUTATIONS,
  ...VERSION_MUTATIONS,
  deletedDocumentDraftMutation,
  ...TASK_MUTATIONS,
  ...EVENT_MUTATIONS,
  ...POST_MUTATIONS,
  ...POLL_MUTATIONS,
  ...STUDY_MUTATIONS,
];
