import { z } from 'zod';

import { idSchema } from './fields';

const transcriptSegmentSchema = z.object({
  index: z.int().min(0),
  speakerLabel: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
  translation: z.string().nullable(),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;

/** A segment as a transcriber or a transcript file provides it. */
export type SpeechSegment = Omit<TranscriptSegment, 'index' | 'translation'>;

/**
 * `groups/{groupId}/documents/{documentId}/transcriptPages/{pageIndex}`. Server-written.
 * A page holds at most 200 segments, and fewer when their text is long.
 */
export const transcriptPageSchema = z.object({
  id: idSchema,
  firstSegmentIndex: z.int().min(0),
  segments: z.array(transcriptSegmentSchema),
});
export type TranscriptPage = z.infer<typeof transcriptPageSchema>;
