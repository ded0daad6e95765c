import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { LIMITS } from '~/api/model/limits';
import { MIN_POLL_OPTION_COUNT, type PollFormValues, type PollInput } from '~/api/model/poll';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { FormTextField } from '~/components/ui/FormTextField';
import { IconButton } from '~/components/ui/IconButton';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

interface OptionFieldsProps {
  form: UseFormReturn<PollFormValues, unknown, PollInput>;
}

export function OptionFields({ form }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const lastIndex = fields.length - 1;

  function focusNextOption(index: number): void {
    if (index < lastIndex) {
      form.setFocus(`options.${index + 1}.label`);
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-1">
          <View className="flex-1">
            <FormTextField
              control={form.control}
              name={`options.${index}.label`}
              label={t('board.pollForm.option', { number: index + 1 })}
              returnKeyType={index < lastIndex ? 'next' : 'done'}
              submitBehavior="submit"
              onSubmitEditing={() => focusNextOption(index)}
            />
          </View>
          {fields.length > MIN_POLL_OPTION_COUNT && (
            <IconButton
              icon="remove-circle-outline"
              color="muted"
              label={t('board.pollForm.removeOption', { number: index + 1 })}
              onPress={() => remove(index)}
              className={isLargeText ? 'mt-12' : 'mt-7'}
            />
          )}
        </View>
      ))}
      {fields.length < LIMITS.pollOptionCount ? (
        <Button
          variant="tinted"
          icon="add"
          isCompact
          label={t('board.pollForm.addOption')}
          onPress={() => append({ label: '' })}
        />
      ) : (
        <AppText variant="caption" color="muted" className="px-1">
          {t('board.pollForm.optionLimit', { maximum: LIMITS.pollOptionCount })}
        </AppText>
      )}
    </>
  );
}
