import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { KeyboardSpacer } from './KeyboardSpacer';
import { RoundButton } from './RoundButton';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the final, trimmed text. The parent clears `value`. */
  onSend: (text: string) => void;
  /** Also the accessible name of the input. */
  placeholder: string;
  /** Disables sending and says why. The draft stays editable. */
  disabledReason?: string | null;
  errorMessage?: string | null;
  isSending?: boolean;
}

/** A bottom toolbar that keeps itself above the keyboard and the home indicator. */
export function Composer({
  value,
  onChangeText,
  onSend,
  placeholder,
  disabledReason,
  errorMessage,
  isSending = false,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // The last change event can arrive in the same batch as the send, before `value` updates.
  const latestTextRef = useRef(value);
  const [isEndingComposition, setIsEndingComposition] = useState(false);
  const canSend = value.trim() !== '' && !disabledReason;

  useLayoutEffect(() => {
    latestTextRef.current = value;
  }, [value]);

  function handleChangeText(text: string): void {
    latestTextRef.current = text;
    onChangeText(text);
  }

  function sendText(): void {
    inputRef.current?.focus();
    setIsEndingComposition(false);
    onSend(latestTextRef.current.trim());
  }

  // An IME holds the last Hangul syllable until its input loses focus, and would insert it again
  // after `value` is cleared. Focusing a temporary input commits it without closing the keyboard.
  function handleSendPress(): void {
    if (inputRef.current?.isFocused() && !isEndingComposition) {
      setIsEndingComposition(true);
    } else {
      sendText();
    }
  }

  return (
    <View className="rounded-t-3xl bg-toolbar">
      <View className="gap-1 px-4 py-3">
        {disabledReason ? (
          <AppText variant="caption" color="muted" maxScale={1.4} className="px-1">
            {disabledReason}
          </AppText>
        ) : null}
        <FieldError message={errorMessage} />
        <View className="flex-row items-end gap-3">
          <AppTextInput
            ref={inputRef}
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={handleChangeText}
            className="max-h-36 min-h-11 min-w-0 flex-1 px-1 py-3"
          />
          <RoundButton
            icon="arrow-up"
            label={t('ui.send')}
            size={44}
            isLoading={isSending}
            disabled={!canSend}
            onPress={handleSendPress}
          />
        </View>
      </View>
      {isEndingComposition && (
        <AppTextInput
          autoFocus
          multiline
          aria-hidden
          testID="composition-end-input"
          onFocus={sendText}
          className="absolute h-px w-px opacity-0"
        />
      )}
      <KeyboardSpacer />
    </View>
  );
}
