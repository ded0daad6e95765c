import { act } from '@testing-library/react-native';

import { pressControl } from './pressControl';

/** Picks the date and then the time of the `DateTimeField` with `label`. */
export async function pickDateTime({ DateTimePicker }, label, value) {
  for (const mode of ['date', 'time']) {
    await pressControl(new RegExp(`^${label} ${mode}`));
    const [{ onConfirm }] = DateTimePicker.mock.lastCall;
    await act(async () => onConfirm(value));
  }
}
