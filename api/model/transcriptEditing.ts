import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { documentKeySchema } from './document';
import { createTextSchema, idSchema } from './fields';
import { LIMITS } from './limits';

export const speakerNameSchema = createTextSchema(LIMITS.speakerNameLength);
export const segmentTextSchema = createTextSchema(LIMITS.segmentTextLength);

/** Empty for an imported transcript that names no speaker. */
const speakerLabelSchema = z.string().max(LIMITS.speakerNameLength);
const speakerKeySchema = documentKeySchema.extend({ speakerLabel: speakerLabelSchema });
const segmentKeySchema = documentKeySchema.extend({ segmentIndex: z.int().min(0) });

export const renameSpeakerCallable = defineCallable(
  'renameSpeaker',
  speakerKeySchema.extend({ name: speakerNameSchema }),
  emptyResponseSchema
);

/** A `memberId` of `null` removes the link and the name. */
export const linkSpeakerCallable = defineCallable(
  'linkSpeaker',
  speakerKeySchema.extend({ memberId: idSchema.nullable() }),
  emptyResponseSchema
);

export const correctSegmentTextCallable = defineCallable(
  'correctSegmentText',
  segmentKeySchema.extend({ text: segmentTextSchema }),
  emptyResponseSchema
);

/** A `speakerLabel` of `null` adds a speaker whom the transcriber did not distinguish. */
export const correctSegmentSpeakerCallable = defineCallable(
  'correctSegmentSpeaker',
  segmentKeySchema.extend({ speakerLabel: speakerLabelSchema.nullable() }),
  emptyResponseSchema
);
