import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with the accessible `name`, and presses the one that is drawn last. */
export async function pressControl(name, role = 'button') {
  await fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1));
}
