import { z } from 'zod';

import { defineCallable, emptyResponseSchema } from './callable';
import { interfaceLanguageSchema } from './language';
import { LIMITS } from './limits';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).pipe(z.email());

export const requestSignInCodeCallable = defineCallable(
  'requestSignInCode',
  z.object({ email: emailSchema, language: interfaceLanguageSchema }),
  emptyResponseSchema
);

export const verifySignInCodeCallable = defineCallable(
  'verifySignInCode',
  z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
    language: interfaceLanguageSchema,
  }),
  z.object({ customToken: z.string() })
);
