import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import { getValidationMessage } from '~/locales/getValidationMessage';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField } from './TextField';
import { useConfirmDiscard } from './useConfirmDiscard';

interface TextPromptSheetProps {
  isVisible: boolean;
  title: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  hint?: string;
  multiline?: boolean;
  submitLabel?: string;
  schema: ZodType<string>;
  /** Receives the parsed text. The sheet closes if it resolves, and shows the error if it rejects. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

export function TextPromptSheet({
  isVisible,
  title,
  initialValue = '',
  submitLabel,
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const getErrorMessage = useErrorMessage();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const text = draft ?? initialValue;

  function updateDraft(nextDraft: string | null): void {
    setDraft(nextDraft);
    setErrorMessage(undefined);
  }

  async function submitText(): Promise<void> {
    const result = schema.safeParse(text, { error: (issue) => getValidationMessage(issue, t) });
    setErrorMessage(result.error?.issues[0]?.message);
    if (!result.success || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(result.data);
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSubmitting(false);
    }
  }

  async function requestClose(): Promise<void> {
    const canClose = text === initialValue || (await confirmDiscard());
    if (canClose) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={() => void requestClose()}
      onShown={() => inputRef.current?.focus()}
      onDismissed={() => updateDraft(null)}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          onPress={() => void submitText()}
        />
      }>
      <TextField
        ref={inputRef}
        value={text}
        errorMessage={errorMessage}
        onChangeText={updateDraft}
        onSubmitEditing={fieldProps.multiline ? undefined : () => void submitText()}
        {...fieldProps}
      />
    </BottomSheet>
  );
}
