import { type ReactElement, useContext, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { ScrollToErrorContext } from './useScrollToFieldError';

interface FieldErrorProps {
  message: string | null | undefined;
}

/** The validation message under a field. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const viewRef = useRef<View>(null);
  const scrollToError = useContext(ScrollToErrorContext);
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && scrollToError?.(viewRef.current)}>
      <AppText role="alert" variant="caption" color="danger" className="px-1">
        {message}
      </AppText>
    </View>
  );
}
