import { useTranslation } from 'react-i18next';

import { toAppError } from '~/platform/toAppError';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${toAppError(error).code}`);
}
