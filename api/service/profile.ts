import { doc, updateDoc } from 'firebase/firestore';
import { z } from 'zod';

import { idSchema } from '~/api/model/fields';
import { interfaceLanguageSchema } from '~/api/model/language';
import { getUserPath } from '~/api/model/paths';
import {
  displayNameSchema,
  notificationPreferencesSchema,
  type UserProfile,
  userProfileSchema,
} from '~/api/model/user';
import { defineMutation } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';

const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    language: interfaceLanguageSchema,
    notificationPreferences: notificationPreferencesSchema,
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export function getProfileQuery(userId: string): QueryDefinition<UserProfile> {
  return { documentPath: getUserPath(userId), schema: userProfileSchema };
}

export const updateProfileMutation = defineMutation({
  name: 'updateProfile',
  payloadSchema: z.object({ userId: idSchema, changes: profileChangesSchema }),
  getOrderingKey: ({ userId }) => getUserPath(userId),
  getLocalChanges: ({ userId, changes }) => [
    { kind: 'update', path: getUserPath(userId), fields: changes },
  ],
  getUserText: ({ changes }) => changes.displayName ?? '',
  sendMutation: ({ firestore }, { userId, changes }) =>
    updateDoc(doc(firestore, getUserPath(userId)), changes),
});
