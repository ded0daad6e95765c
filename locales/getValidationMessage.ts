import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Returns the text for a failed zod check. A check that has its own message never reaches it. */
export function getValidationMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.required');
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { maximum: issue.maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return t('validation.tooFew', { minimum: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return t('validation.tooMany', { maximum: issue.maximum });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  // A refinement names its text as `{ params: { messageKey } }`.
  const messageKey: unknown = issue.code === 'custom' ? issue.params?.messageKey : undefined;
  const defaultValue = t('validation.invalid');
  return typeof messageKey === 'string' ? t(messageKey, { defaultValue }) : defaultValue;
}
