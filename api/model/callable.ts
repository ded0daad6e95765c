import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast3';

/** The contract of one callable function, shared by the app and the server. */
export interface CallableContract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

/** The callable protocol sends `null` for a handler that returns nothing. */
export const emptyResponseSchema = z.null().transform((): void => undefined);

export function defineCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  name: string,
  requestSchema: RequestSchema,
  responseSchema: ResponseSchema
): CallableContract<RequestSchema, ResponseSchema> {
  return { name, requestSchema, responseSchema };
}
