import { z } from 'zod';

import { idSchema } from './fields';

/** `groups/{groupId}/studyUnits/{id}`. `createdBy` updates `title`; only the server reorders. */
export const studyUnitSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  order: z.int(),
  createdBy: idSchema,
});
export type StudyUnit = z.infer<typeof studyUnitSchema>;

/** `groups/{groupId}/studyProgress/{uid}`. */
export const studyProgressSchema = z.object({
  id: idSchema,
  userId: idSchema,
  completedUnitIds: z.array(idSchema),
});
export type StudyProgress = z.infer<typeof studyProgressSchema>;
