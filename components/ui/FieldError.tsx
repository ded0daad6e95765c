import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | null | undefined;
}

/** The validation message under a field. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger" className="px-1">
      {message}
    </AppText>
  );
}
