import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getValidationMessage } from '~/locales/getValidationMessage';

import { useAction } from './useAction';

interface FormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

interface ValidatedForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Spread these on `FormScreen`. */
  submitProps: { onSubmit: () => void; isSubmitting: boolean; errorMessage: string | undefined };
}

/** A form that validates with a model schema, and explains errors in the user's language. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => getValidationMessage(issue, t) }),
  });
  const { runAction, isRunning, errorMessage } = useAction(() => form.handleSubmit(onSubmit)());
  return { form, submitProps: { onSubmit: runAction, isSubmitting: isRunning, errorMessage } };
}

/** Returns a function that gives the first error of a single value, or `undefined` if it is valid. */
export function useValidator(schema: z.ZodType): (value: unknown) => string | undefined {
  const { t } = useTranslation();
  return (value) =>
    schema.safeParse(value, { error: (issue) => getValidationMessage(issue, t) }).error?.issues[0]
      ?.message;
}
