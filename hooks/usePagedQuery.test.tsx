import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { deletePostMutation, getPostsQuery } from '~/api/service/posts';
import { createPostFields } from '~/tests/support/boardFixtures';
import { renderApp, TEST_GROUP_ID } from '~/tests/unit/renderApp';

import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 2;

function PostQuery({ onRender }) {
  onRender(usePagedQuery(getPostsQuery(TEST_GROUP_ID), PAGE_SIZE));
  return null;
}

/** Queues the deletion of the newest of three posts. Returns a getter of the latest result. */
async function renderWithQueuedDeletion() {
  const onRender = jest.fn();
  const documents = Object.fromEntries(
    range(3).map((index) => [
      `groups/${TEST_GROUP_ID}/posts/post-${index}`,
      createPostFields({ createdAt: new Date(index) }),
    ])
  );
  const children = <PostQuery onRender={onRender} />;
  const { session } = await renderApp({ documents, isOnline: false, children });

  function getResult() {
    return onRender.mock.lastCall[0];
  }

  await act(() => session.outbox.enqueueMutation(deletePostMutation, getResult().data[0]));
  return getResult;
}

it('reports a next page while the deletion of a row is queued', async () => {
  const getResult = await renderWithQueuedDeletion();

  expect(getResult().hasMore).toBe(true);
});

it('loads the next page while the deletion of a row is queued', async () => {
  const getResult = await renderWithQueuedDeletion();

  await act(async () => getResult().loadMore());

  expect(getResult().data.map(({ id }) => id)).toEqual(['post-1', 'post-0']);
});
