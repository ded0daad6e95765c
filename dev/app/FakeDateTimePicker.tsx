import { format, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '~/components/ui/BottomSheet';
import { Button } from '~/components/ui/Button';
import type { DateTimePickerProps } from '~/platform/dateTimePicker/types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input, in a sheet. */
export function FakeDateTimePicker({
  mode,
  value,
  colorScheme,
  confirmLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, INPUT_PATTERNS[mode]));
  return (
    <BottomSheet isVisible onClose={onCancel}>
      <input
        type={mode}
        aria-label={`${mode} picker`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ colorScheme, fontSize: 20, padding: 12, borderRadius: 12, borderWidth: 1 }}
      />
      <Button
        label={confirmLabel}
        disabled={text === ''}
        onPress={() => onConfirm(parse(text, INPUT_PATTERNS[mode], value))}
      />
    </BottomSheet>
  );
}
