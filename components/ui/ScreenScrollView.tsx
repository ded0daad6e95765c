import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CARD_GAP, LIST_CONTENT_STYLE } from './theme/layout';

/** Space under the caret for the bottom of its field and a line of error text. */
const CARET_CLEARANCE = 56;

type ScreenScrollViewProps = Omit<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'className' | 'contentContainerClassName'
>;

export function ScreenScrollView({
  bottomOffset = 0,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        LIST_CONTENT_STYLE,
        { flexGrow: 1, gap: CARD_GAP, paddingBottom: CARD_GAP },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
