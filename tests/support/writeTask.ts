import { adminFirestore } from './admin';
import { createTaskFields } from './taskFixtures';

/** Stores a task under a new id in `fields.groupId`, and returns its reference. */
export function writeTask(fields) {
  return adminFirestore.collection(`groups/${fields.groupId}/tasks`).add(createTaskFields(fields));
}
