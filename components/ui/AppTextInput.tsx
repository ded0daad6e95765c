import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES, getTextScaling, TEXT_VARIANTS } from './theme/typography';
import { useTheme } from './theme/useTheme';

/** Omits `maxLength`, which breaks Hangul composition on iOS. Validate the length instead. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the theme's font and colours, and no frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, colorScheme, textScale } = useTheme();
  const { scale, maxFontSizeMultiplier } = getTextScaling(textScale);
  const textStyle: TextStyle = {
    color: colors.foreground,
    fontFamily: FONT_FAMILIES.pretendard.regular,
    fontSize: TEXT_VARIANTS.body.fontSize * scale,
    includeFontPadding: false,
    textAlignVertical: inputProps.multiline ? 'top' : 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  };

  return (
    <TextInput
      cursorColor={colors['accent-text']}
      keyboardAppearance={colorScheme}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.muted}
      selectionColor={colors.selection}
      selectionHandleColor={colors.accent}
      style={[textStyle, style]}
      {...inputProps}
    />
  );
}
