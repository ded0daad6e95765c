import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { getFieldBorderClass } from './getFieldBorderClass';
import { joinClassNames } from './joinClassNames';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage?: string | null;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorMessage);

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <AppTextInput
        aria-label={label}
        aria-invalid={isInvalid}
        accessibilityHint={errorMessage ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClassNames(
          'rounded-card border bg-surface px-4 py-3.5',
          inputProps.multiline ? 'min-h-32' : 'min-h-[52px]',
          inputProps.editable === false && 'opacity-60',
          getFieldBorderClass({ isFocused, isInvalid }),
          className
        )}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint && !isInvalid ? (
        <AppText variant="caption" color="muted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
