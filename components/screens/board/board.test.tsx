import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setDoc } from 'firebase/firestore';
import { Linking } from 'react-native';

import { LIMITS } from '~/api/model/limits';
import { pinPostCallable } from '~/api/model/post';
import {
  createCommentFields,
  createPollFields,
  createPostFields,
} from '~/tests/support/boardFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import {
  mockCallable,
  renderApp,
  setServerDocuments,
  TEST_GROUP_ID,
  TEST_USER_ID,
} from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const POST_KEY = { groupId: TEST_GROUP_ID, postId: 'post' };
const POST_PATH = `groups/${TEST_GROUP_ID}/posts/post`;

function renderBoard(documents) {
  return renderApp({
    route: 'GroupHome',
    params: { groupId: TEST_GROUP_ID, screen: 'Board' },
    documents,
  });
}

function renderPost({ post, comments = [], ...options } = {}) {
  const commentEntries = comments.map((fields, index) => [
    `${POST_PATH}/comments/comment-${index}`,
    createCommentFields(fields),
  ]);
  return renderApp({
    route: 'PostDetail',
    params: POST_KEY,
    role: 'member',
    documents: { [POST_PATH]: createPostFields(post), ...Object.fromEntries(commentEntries) },
    ...options,
  });
}

afterEach(() => jest.clearAllMocks());

describe('Board', () => {
  it('shows only the kind of the selected chip', async () => {
    await renderBoard({
      [POST_PATH]: createPostFields(),
      [`groups/${TEST_GROUP_ID}/polls/poll`]: createPollFields(),
    });

    await pressControl('Ideas');

    expect(await screen.findByText('A referral code')).toBeOnTheScreen();
    expect(screen.queryByText('Where is the party?')).toBeNull();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderBoard({ [POST_PATH]: createPostFields() });
    await pressControl('Notices');

    await pressControl('Show everything');

    expect(await screen.findByText('A referral code')).toBeOnTheScreen();
  });

  it('lists a new post as pending until the server confirms it', async () => {
    await renderBoard();
    await pressControl('Add the first post');
    await pressControl(/Share an idea/);

    await typeText('Title', 'Lunch talks');
    await pressControl('Post');

    expect(await screen.findByTestId('post-card')).toHaveTextContent(/Idea.*Pending.*Lunch talks/);
  });
});

describe('Edit post', () => {
  it('requires a title', async () => {
    await renderApp({ route: 'EditPost', params: { groupId: TEST_GROUP_ID } });

    await pressControl('Post');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  });

  it('shows the edit on Post detail', async () => {
    await renderPost({ post: { authorId: TEST_USER_ID } });
    await pressControl('Post options');
    await pressControl('Edit');

    await typeText('Title', 'Two referral codes');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Two referral codes' })).toBeOnTheScreen();
  });
});

describe('Post detail', () => {
  it('opens a web link', async () => {
    await renderPost({ post: { body: 'https://example.com/agenda에 적어 주세요' } });

    await pressControl('https://example.com/agenda', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/agenda');
  });

  it("offers a member no change to another member's post", async () => {
    await renderPost();

    await pressControl('Post options');

    expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Edit|Delete|Pin/ })).toEqual([]);
  });

  it('lets an admin pin the post', async () => {
    const pinPost = mockCallable(pinPostCallable);
    await renderPost({ role: 'admin' });

    await pressControl('Post options');
    await pressControl('Pin to top');

    await waitFor(() => expect(pinPost).toHaveBeenCalledWith({ ...POST_KEY, pinned: true }));
  });

  it('removes a deleted post from the feed', async () => {
    await renderBoard({ [POST_PATH]: createPostFields({ authorId: TEST_USER_ID }) });
    await pressControl(/A referral code/);
    await pressControl('Post options');
    await pressControl('Delete');
    await screen.findByText('Delete this post?');

    await pressControl('Delete');

    expect(await screen.findByText('Nothing on the board yet')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  it('shows a new comment as pending', async () => {
    await renderPost();

    await typeText('Write a comment', 'Count me in');
    await pressControl('Send');

    expect(await screen.findByTestId('comment-row')).toHaveTextContent(/Pending.*Count me in/);
  });

  it('does not send a comment that is too long', async () => {
    await renderPost();

    await typeText('Write a comment', 'a'.repeat(LIMITS.commentLength + 1));
    await pressControl('Send');

    expect(screen.getByText(/Use at most/)).toBeOnTheScreen();
    expect(setDoc).not.toHaveBeenCalled();
  });

  it('keeps the draft when the post is deleted elsewhere', async () => {
    await renderPost();
    await typeText('Write a comment', 'Count me in');

    await act(async () => setServerDocuments({ [POST_PATH]: null }));

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Count me in')).toBeOnTheScreen();
  });

  it("has no menu on another member's comment", async () => {
    await renderPost({ comments: [{}] });

    expect(await screen.findByText('Good idea')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Comment options' })).toBeNull();
  });

  it('lets the author edit a comment', async () => {
    await renderPost({ comments: [{ authorId: TEST_USER_ID }] });
    await pressControl('Comment options');
    await pressControl('Edit');

    await typeText('Comment', 'Great idea');
    await pressControl('Save');

    expect(await screen.findByText('Great idea')).toBeOnTheScreen();
  });

  it('lets the author delete a comment', async () => {
    await renderPost({ comments: [{ authorId: TEST_USER_ID }] });
    await pressControl('Comment options');
    await pressControl('Delete');
    await screen.findByText('Delete this comment?');

    await pressControl('Delete');

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });

  it('loads earlier comments on request', async () => {
    const comments = range(51).map((index) => ({
      body: `Comment ${index}`,
      createdAt: new Date(index),
    }));
    await renderPost({ comments });

    await pressControl('Show earlier comments');

    expect(await screen.findByText('Comment 0')).toBeOnTheScreen();
  });
});
