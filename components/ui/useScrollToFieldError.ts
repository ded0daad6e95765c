import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CARD_GAP } from './theme/layout';

/** The height of a date and time field at the largest text size, which has two rows. */
const MAX_FIELD_HEIGHT = 160;

type ScrollToError = (errorView: View) => void;

/** Provided by a form, and called by a `FieldError` on layout. */
export const ScrollToErrorContext = createContext<ScrollToError | null>(null);

interface FieldErrorScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  footerRef: RefObject<View | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToError: ScrollToError;
}

/**
 * Scrolls a form until its footer does not cover the error of a visible field. An error further
 * down is ignored, because scrolling to it could hide the field that has the focus.
 */
export function useScrollToFieldError(): FieldErrorScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const footerRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const scrollToError = useCallback<ScrollToError>((errorView) => {
    footerRef.current?.measureInWindow((_footerX, footerTop) => {
      errorView.measureInWindow((_errorX, errorTop, _errorWidth, errorHeight) => {
        const coveredHeight = errorTop + errorHeight - footerTop;
        if (coveredHeight > 0 && errorTop - MAX_FIELD_HEIGHT < footerTop) {
          const y = scrollOffsetRef.current + coveredHeight + CARD_GAP;
          scrollViewRef.current?.scrollTo({ y, animated: false });
        }
      });
    });
  }, []);

  return {
    scrollViewRef,
    footerRef,
    handleScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    scrollToError,
  };
}
