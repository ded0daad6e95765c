import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '~/components/ui/AppTextInput';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { FONT_FAMILIES, getTextScaling, TEXT_VARIANTS } from '~/components/ui/theme/typography';
import { useTheme } from '~/components/ui/theme/useTheme';
import type { FocusRequest } from '~/lib/editor/types';

interface EditorInputProps extends AppTextInputProps {
  ref?: RefObject<TextInput | null>;
  variant: 'title' | 'rowTitle' | 'body';
  focusRequest?: FocusRequest | null;
}

/** A frameless input that wraps and grows with its text. */
export function EditorInput({
  ref,
  variant,
  focusRequest,
  className,
  ...inputProps
}: EditorInputProps): ReactElement {
  const { textScale } = useTheme();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const { fontSize, lineHeight, weight, maxScale } = TEXT_VARIANTS[variant];
  const { scale, maxFontSizeMultiplier } = getTextScaling(textScale, maxScale);

  useEffect(() => {
    if (focusRequest) {
      inputRef.current?.focus();
    }
  }, [focusRequest, inputRef]);

  return (
    <AppTextInput
      ref={inputRef}
      multiline
      scrollEnabled={false}
      selection={
        focusRequest ? { start: focusRequest.caretIndex, end: focusRequest.caretIndex } : undefined
      }
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={joinClassNames('min-h-11 min-w-0 px-0 py-[11px]', className)}
      style={{
        fontFamily: FONT_FAMILIES.pretendard[weight],
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
      }}
      {...inputProps}
    />
  );
}
