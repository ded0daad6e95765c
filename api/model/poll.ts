import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { createTextSchema, dateSchema, idSchema, titleSchema } from './fields';
import { LIMITS } from './limits';

export const MIN_POLL_OPTION_COUNT = 2;

/** `groups/{groupId}/polls/{id}`. `createdBy` creates and deletes it; only the server closes it. */
export const pollSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  question: z.string(),
  options: z.array(z.string()),
  multi: z.boolean(),
  closesAt: dateSchema,
  closed: z.boolean(),
  createdBy: idSchema,
  createdAt: dateSchema,
});
export type Poll = z.infer<typeof pollSchema>;

/** `groups/{groupId}/polls/{pollId}/votes/{uid}`. */
export const voteSchema = z.object({
  id: idSchema,
  pollId: idSchema,
  /** `null` after the voter has deleted their account. */
  userId: idSchema.nullable(),
  optionIndexes: z.array(z.int()),
});
export type Vote = z.infer<typeof voteSchema>;

const pollKeySchema = z.object({ groupId: idSchema, pollId: idSchema });
export type PollKey = z.infer<typeof pollKeySchema>;

/** Labels that differ only in letter case, spacing or Unicode composition are one option. */
function normalizeOptionLabel(label: string): string {
  return label.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

/** Each option is an object, as react-hook-form's field arrays require. */
const optionsInputSchema = z
  .array(z.object({ label: createTextSchema(LIMITS.pollOptionLength) }))
  .min(MIN_POLL_OPTION_COUNT)
  .max(LIMITS.pollOptionCount)
  .superRefine((options, context) => {
    const labels = options.map(({ label }) => normalizeOptionLabel(label));
    labels.forEach((label, index) => {
      if (label !== '' && labels.indexOf(label) < index) {
        context.addIssue({
          code: 'custom',
          path: [index, 'label'],
          params: { messageKey: 'board.pollForm.duplicateOption' },
        });
      }
    });
  })
  .transform((options) => options.map(({ label }) => label));

export const pollInputSchema = z.object({
  question: titleSchema,
  options: optionsInputSchema,
  multi: z.boolean(),
  closesAt: z.date().refine((closesAt) => closesAt > new Date(), {
    params: { messageKey: 'board.pollForm.closesInPast' },
  }),
});
export type PollFormValues = z.input<typeof pollInputSchema>;
export type PollInput = z.output<typeof pollInputSchema>;

/** Admins only. */
export const closePollCallable = defineCallable('closePoll', pollKeySchema, emptyResponseSchema);
