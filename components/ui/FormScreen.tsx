import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import type { IconName } from './Icon';
import { InlineNotice } from './InlineNotice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { ScrollToErrorContext, useScrollToFieldError } from './useScrollToFieldError';

interface FormScreenProps {
  title: string;
  onClose?: () => void;
  closeIcon?: IconName;
  submitLabel: string;
  onSubmit: () => void | Promise<void>;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  errorMessage?: string | null;
  children: ReactNode;
}

/** A full-screen form whose submit button and error stay above the keyboard. */
export function FormScreen({
  title,
  onClose,
  closeIcon = 'close',
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  errorMessage,
  children,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, footerRef, handleScroll, scrollToError } = useScrollToFieldError();

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onClose} backIcon={closeIcon} />
      <ScreenScrollView ref={scrollViewRef} bottomOffset={footerHeight} onScroll={handleScroll}>
        <ScrollToErrorContext value={scrollToError}>{children}</ScrollToErrorContext>
      </ScreenScrollView>
      {/* The keyboard covers the bottom inset, so the footer rises by that much less. */}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          ref={footerRef}
          className="gap-3 bg-background px-4 py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {errorMessage ? <InlineNotice tone="error" message={errorMessage} /> : null}
          <Button
            label={submitLabel}
            onPress={() => void onSubmit()}
            isLoading={isSubmitting}
            disabled={isSubmitDisabled}
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
