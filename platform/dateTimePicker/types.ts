import type { InterfaceLanguage } from '~/api/model/language';

/** The props of the system's date or time dialog, which is visible while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  language: InterfaceLanguage;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
