import fc from 'fast-check';

import { createPollFields, createPostFields } from '~/tests/support/boardFixtures';

import { mergeFeed } from './feed';

function createPost(timeMs, overrides) {
  return createPostFields({ id: `post-${timeMs}`, createdAt: new Date(timeMs), ...overrides });
}

function createPoll(timeMs) {
  return createPollFields({ id: `poll-${timeMs}`, createdAt: new Date(timeMs) });
}

function listIds(sources, filter = 'all') {
  return mergeFeed(sources, filter).map(({ id }) => id);
}

it('interleaves posts and polls, newest first', () => {
  const sources = [{ data: [createPost(3), createPost(1)] }, { data: [createPoll(2)] }];

  expect(listIds(sources)).toEqual(['post-3', 'poll-2', 'post-1']);
});

it('puts a pinned post first, also when it is older than the loaded page', () => {
  const sources = [
    { data: [createPost(1, { pinned: true })] },
    { data: [createPost(5)], hasMore: true },
  ];

  expect(listIds(sources)).toEqual(['post-1', 'post-5']);
});

it('lists a post once when two sources hold it', () => {
  const post = createPost(1, { pinned: true });

  expect(listIds([{ data: [post] }, { data: [post] }])).toEqual(['post-1']);
});

it('lists a post once when only one source has seen its pin', () => {
  const sources = [{ data: [createPost(1, { pinned: true })] }, { data: [createPost(1)] }];

  expect(listIds(sources)).toEqual(['post-1']);
});

it('applies the filter to pinned posts', () => {
  const data = [createPost(2, { kind: 'notice', pinned: true }), createPost(1, { kind: 'idea' })];

  expect(listIds([{ data }], 'idea')).toEqual(['post-1']);
});

it('withholds a poll that posts of the next page could precede', () => {
  const sources = [
    { data: [createPost(5)], hasMore: true },
    { data: [createPoll(6), createPoll(1)] },
  ];

  expect(listIds(sources)).toEqual(['poll-6', 'post-5']);
});

it('returns a prefix of the complete feed, of at least one page, for any page size', () => {
  const isPollFlags = fc.array(fc.boolean(), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(isPollFlags, fc.integer({ min: 1, max: 30 }), (flags, pageSize) => {
      const items = flags.map((isPoll, index) => (isPoll ? createPoll : createPost)(100 - index));
      const sources = [true, false].map((isPoll) => {
        const data = items.filter((_item, index) => flags[index] === isPoll).slice(0, pageSize);
        return { data, hasMore: data.length === pageSize };
      });

      const feed = mergeFeed(sources, 'all');

      expect(feed).toEqual(items.slice(0, Math.max(feed.length, pageSize)));
    })
  );
});
