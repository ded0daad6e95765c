import { act } from '@testing-library/react-native';

import { getMembersQuery } from '~/api/service/groups';
import { updateProfileMutation } from '~/api/service/profile';
import { renderApp, TEST_GROUP_ID, TEST_USER_ID } from '~/tests/unit/renderApp';

import { useQuery } from './useQuery';

function MemberQuery({ onRender }) {
  onRender(useQuery(getMembersQuery(TEST_GROUP_ID)));
  return null;
}

it('does not render for a queued write to another collection', async () => {
  const onRender = jest.fn();
  const { session } = await renderApp({ children: <MemberQuery onRender={onRender} /> });
  onRender.mockClear();

  const payload = { userId: TEST_USER_ID, changes: { displayName: 'Hana' } };
  await act(() => session.outbox.enqueueMutation(updateProfileMutation, payload));

  expect(onRender).not.toHaveBeenCalled();
});
