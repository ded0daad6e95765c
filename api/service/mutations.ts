import type { MutationDefinition } from '~/database/mutation';

import { EVENT_MUTATIONS } from './events';
import { markNotificationsReadMutation } from './notifications';
import { POLL_MUTATIONS } from './polls';
import { POST_MUTATIONS } from './posts';
import { updateProfileMutation } from './profile';
import { STUDY_MUTATIONS } from './study';
import { TASK_MUTATIONS } from './tasks';
import { VERSION_MUTATIONS } from './versions';

/** Every mutation that the outbox can queue and restore after a restart. */
export const MUTATIONS: MutationDefinition[] = [
  updateProfileMutation,
  markNotificationsReadMutation,
  ...VERSION_MUTATIONS,
  ...TASK_MUTATIONS,
  ...EVENT_MUTATIONS,
  ...POST_MUTATIONS,
  ...POLL_MUTATIONS,
  ...STUDY_MUTATIONS,
];
