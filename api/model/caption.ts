import { z } from 'zod';

import { defineCallable } from './callable';
import { idSchema } from './fields';
import { contentLanguageSchema, spokenLanguageSchema } from './language';
import { LIMITS } from './limits';

const MAX_BASE64_LENGTH = Math.ceil(LIMITS.captionChunkBytes / 3) * 4;

const captionSchema = z.object({ text: z.string(), translation: z.string().nullable() });
export type Caption = z.infer<typeof captionSchema>;

export const translateCaptionCallable = defineCallable(
  'translateCaption',
  z.object({
    groupId: idSchema,
    /** Complete ADTS frames. */
    audioBase64: z.base64().min(1).max(MAX_BASE64_LENGTH),
    language: spokenLanguageSchema,
    translateTo: contentLanguageSchema,
  }),
  z.object({ captions: z.array(captionSchema) })
);
