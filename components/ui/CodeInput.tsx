import type { ReactElement } from 'react';
import { Platform, type TextInputProps, View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

import { AppText } from './AppText';
import type { AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { getFieldBorderClass } from './getFieldBorderClass';
import { joinClassNames } from './joinClassNames';
import { useTheme } from './theme/useTheme';

type CodeFormat = 'numeric' | 'alphanumeric';

const CODE_FORMATS: Record<CodeFormat, { ignoredPattern: RegExp; keyboardProps: TextInputProps }> =
  {
    numeric: {
      ignoredPattern: /\D/g,
      keyboardProps: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
    },
    alphanumeric: {
      ignoredPattern: /[^A-Z\d]/g,
      keyboardProps: {
        // Both types open a Latin layout when the user's default keyboard is Korean.
        keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
        autoComplete: 'off',
      },
    },
  };

interface CodeInputProps extends Omit<AppTextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  /** Receives at most `cellCount` upper-case characters, without spaces or punctuation. */
  onChangeText: (code: string) => void;
  cellCount: number;
  format?: CodeFormat;
  errorMessage?: string | null;
}

export function CodeInput({
  label,
  onChangeText,
  cellCount,
  format = 'alphanumeric',
  errorMessage,
  ...inputProps
}: CodeInputProps): ReactElement {
  const { colorScheme } = useTheme();
  const { ignoredPattern, keyboardProps } = CODE_FORMATS[format];
  const isInvalid = Boolean(errorMessage);

  function handleChangeText(text: string): void {
    onChangeText(text.toUpperCase().replace(ignoredPattern, '').slice(0, cellCount));
  }

  function renderCell({ index, symbol, isFocused }: RenderCellOptions): ReactElement {
    return (
      <View
        key={index}
        aria-hidden
        className={joinClassNames(
          'min-h-14 flex-1 items-center justify-center rounded-chip bg-surface',
          isFocused ? 'border-2' : 'border',
          getFieldBorderClass({ isFocused, isInvalid })
        )}>
        <AppText variant="number" weight="medium" maxScale={1}>
          {symbol}
        </AppText>
      </View>
    );
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <CodeField
        aria-label={label}
        aria-invalid={isInvalid}
        cellCount={cellCount}
        keyboardAppearance={colorScheme}
        // The default, `cellCount`, would truncate a pasted code that contains separators.
        maxLength={undefined}
        onChangeText={handleChangeText}
        renderCell={renderCell}
        rootStyle={{ gap: 6 }}
        textInputStyle={{ color: 'transparent' }}
        {...keyboardProps}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
