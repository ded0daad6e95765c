import { act, screen } from '@testing-library/react-native';
import { updateDoc } from 'firebase/firestore';

import { updateProfileMutation } from '~/api/service/profile';
import { i18n } from '~/locales/i18n';
import { pressControl } from '~/tests/unit/pressControl';
import { renderApp, TEST_USER_ID } from '~/tests/unit/renderApp';

beforeEach(async () => {
  updateDoc.mockRejectedValueOnce({ code: 'permission-denied' });
  const { session } = await renderApp();
  const payload = { userId: TEST_USER_ID, changes: { displayName: 'Refused name' } };
  await act(() => session.outbox.enqueueMutation(updateProfileMutation, payload));
  await pressControl("1 change couldn't be saved");
});

it("shows the error with the user's text", () => {
  expect(screen.getByText("You don't have permission to do this.")).toBeOnTheScreen();
  expect(screen.getByText('Refused name')).toBeOnTheScreen();
});

it('removes a change that succeeds on retry', async () => {
  updateDoc.mockResolvedValueOnce();

  await pressControl('Retry');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});

it('offers no retry once the target has been deleted', async () => {
  updateDoc.mockRejectedValueOnce({ code: 'not-found' });

  await pressControl('Retry');

  await screen.findByText(i18n.t('errors.not-found'));
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('keeps a change when its discard is cancelled', async () => {
  await pressControl('Discard');
  await pressControl('Cancel');

  expect(screen.getByText('Refused name')).toBeOnTheScreen();
});
