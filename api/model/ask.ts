import { z } from 'zod';

import { defineCallable } from './callable';
import { documentKeySchema } from './document';
import { createTextSchema, dateSchema, idSchema } from './fields';
import { interfaceLanguageSchema } from './language';
import { LIMITS } from './limits';

/** The time that the server allows for the embedding and the model's answer together. */
export const ANSWER_TIMEOUT_MS = 100_000;

/** Exceeds `ANSWER_TIMEOUT_MS`, so a slow model is reported as such and not as a network error. */
export const ASK_REQUEST_TIMEOUT_MS = 120_000;

export const questionSchema = createTextSchema(LIMITS.questionLength);

const citationSchema = documentKeySchema.extend({
  documentTitle: z.string(),
  meetingDate: dateSchema,
  quote: z.string(),
  /** `speakerName` and `segmentIndex` are `null` for a line of the body. */
  speakerName: z.string().nullable(),
  segmentIndex: z.int().nullable(),
  startMs: z.number().nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

const answerSchema = z.object({
  /** `citationIndexes` are indexes in `citations`; each sentence has at least one. */
  sentences: z.array(z.object({ text: z.string(), citationIndexes: z.array(z.int()) })),
  citations: z.array(citationSchema),
});
export type Answer = z.infer<typeof answerSchema>;

/** A `null` `groupId` asks in all the user's groups. A `null` `answer` means that none was found. */
export const askQuestionCallable = defineCallable(
  'askQuestion',
  z.object({
    groupId: idSchema.nullable(),
    question: questionSchema,
    /** The language of the names of unnamed speakers. */
    language: interfaceLanguageSchema,
  }),
  z.object({ answer: answerSchema.nullable() })
);
