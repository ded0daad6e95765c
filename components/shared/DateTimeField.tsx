import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { FieldError } from '~/components/ui/FieldError';
import { FieldLabel } from '~/components/ui/FieldLabel';
import { getFieldBorderClass } from '~/components/ui/getFieldBorderClass';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';
import { TABULAR_DIGITS } from '~/components/ui/theme/typography';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useTheme } from '~/components/ui/theme/useTheme';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useLanguage, useServices } from '~/hooks/useRuntime';
import { combineDayAndTime } from '~/lib/time/combineDayAndTime';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  hasTime?: boolean;
  errorMessage?: string;
}

/** A date button and a time button, each of which opens the system's picker. */
export function DateTimeField({
  label,
  value,
  onChange,
  onClear,
  hasTime = true,
  errorMessage,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const modes: PickerMode[] = hasTime ? ['date', 'time'] : ['date'];

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode);
  }

  function applySelection(selection: Date): void {
    setOpenMode(null);
    onChange(
      openMode === 'date'
        ? combineDayAndTime(selection, value)
        : combineDayAndTime(value, selection)
    );
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View className="flex-row flex-wrap items-center gap-2">
        {modes.map((mode) => {
          const text = formatDate(value, mode === 'date' ? 'weekdayDate' : 'time');
          return (
            <PressableBox
              key={mode}
              aria-label={t(`common.dateField.${mode}`, { label, text })}
              onPress={() => openPicker(mode)}
              className={joinClassNames(
                'max-w-full flex-row items-center gap-2 rounded-card border bg-surface px-4 py-3.5',
                (mode === 'date' || isLargeText) && 'grow',
                getFieldBorderClass({
                  isFocused: openMode === mode,
                  isInvalid: Boolean(errorMessage),
                })
              )}>
              <Icon name={mode === 'date' ? 'calendar' : 'time'} size={18} color="gradient" />
              <AppText className="shrink" style={mode === 'time' && TABULAR_DIGITS}>
                {text}
              </AppText>
            </PressableBox>
          );
        })}
        {onClear && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.dateField.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
      {openMode && (
        <DateTimePicker
          mode={openMode}
          value={value}
          language={language}
          colorScheme={colorScheme}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={applySelection}
          onCancel={() => setOpenMode(null)}
        />
      )}
    </View>
  );
}
