import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the input with the accessible `label`, and replaces its text. */
export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
