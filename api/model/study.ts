import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';

/** `groups/{groupId}/studyUnits/{id}`. `createdBy` updates `title`; only the server reorders. */
export const studyUnitSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  order: z.int(),
  createdBy: idSchema,
});
export type StudyUnit = z.infer<typeof studyUnitSchema>;

/** `groups/{groupId}/studyProgress/{uid}`. `completedUnitIds` can hold ids of deleted units. */
export const studyProgressSchema = z.object({
  id: idSchema,
  userId: idSchema,
  completedUnitIds: z.array(idSchema),
});
export type StudyProgress = z.infer<typeof studyProgressSchema>;

export function splitUnitTitles(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((title) => title !== '');
}

/** Returns a schema for text with one new title a line, in a group of `existingUnitCount` units. */
export function createUnitTitlesSchema(existingUnitCount: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => z.array(titleSchema).safeParse(splitUnitTitles(text)).success, {
      params: { messageKey: 'progress.add.titleTooLong' },
    })
    .refine((text) => existingUnitCount + splitUnitTitles(text).length <= LIMITS.studyUnitCount, {
      params: { messageKey: 'progress.add.tooManyUnits' },
    });
}

/** Members who add units offline can together exceed `LIMITS.studyUnitCount`. */
const MAX_REORDERED_UNIT_COUNT = 2 * LIMITS.studyUnitCount;

/** Any member can call it. Unknown ids are ignored, and units that are not listed come last. */
export const reorderStudyUnitsCallable = defineCallable(
  'reorderStudyUnits',
  z.object({ groupId: idSchema, unitIds: z.array(idSchema).max(MAX_REORDERED_UNIT_COUNT) }),
  emptyResponseSchema
);

/** Renames or deletes any member's unit. Only admins can call it. */
export const moderateStudyUnitCallable = defineCallable(
  'moderateStudyUnit',
  z.object({
    groupId: idSchema,
    unitId: idSchema,
    change: z.discriminatedUnion('action', [
      z.object({ action: z.literal('rename'), title: titleSchema }),
      z.object({ action: z.literal('delete') }),
    ]),
  }),
  emptyResponseSchema
);
