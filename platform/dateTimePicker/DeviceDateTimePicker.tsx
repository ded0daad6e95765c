import type { ReactElement } from 'react';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './types';

export function DeviceDateTimePicker({
  mode,
  value,
  language,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return (
    <ModalDateTimePicker
      isVisible
      mode={mode}
      date={value}
      locale={language}
      is24Hour
      isDarkModeEnabled={colorScheme === 'dark'}
      themeVariant={colorScheme}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
