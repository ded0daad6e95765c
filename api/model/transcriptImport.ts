import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { documentKeySchema } from './document';
import { dateSchema } from './fields';
import { interfaceLanguageSchema } from './language';
import { LIMITS } from './limits';
import { recordingOptionsSchema } from './recording';

/** Allows for a phone whose clock is ahead of the server's. */
const CLOCK_TOLERANCE_MS = 60 * 60_000;

function isPastDate(date: Date): boolean {
  return date.getTime() >= 0 && date.getTime() <= Date.now() + CLOCK_TOLERANCE_MS;
}

/** What the user enters about an imported audio file or transcript. */
export const importDetailsSchema = z.object({
  /** Empty for a generated title. */
  title: z.string().trim().max(LIMITS.titleLength),
  startedAt: z.date().refine(isPastDate, { params: { messageKey: 'transfer.import.futureDate' } }),
});
export type ImportDetails = z.infer<typeof importDetailsSchema>;

/** The client generates `documentId`, so a repeated request creates one document. */
export const importTranscriptCallable = defineCallable(
  'importTranscript',
  documentKeySchema.extend({
    text: z.string().min(1).max(LIMITS.transcriptFileBytes),
    title: importDetailsSchema.shape.title,
    startedAt: dateSchema.pipe(importDetailsSchema.shape.startedAt),
    timeZone: z.string().min(1).max(LIMITS.timeZoneLength),
    interfaceLanguage: interfaceLanguageSchema,
    options: recordingOptionsSchema,
  }),
  emptyResponseSchema
);
