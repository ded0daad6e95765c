import { addDays } from 'date-fns';

export function createPostFields(overrides = {}) {
  return {
    groupId: 'team',
    authorId: 'minsu',
    kind: 'idea',
    title: 'A referral code',
    body: 'One free month for each friend.',
    pinned: false,
    createdAt: new Date(),
    editedAt: null,
    commentCount: 0,
    ...overrides,
  };
}

export function createCommentFields(overrides = {}) {
  return {
    postId: 'post',
    authorId: 'minsu',
    body: 'Good idea',
    createdAt: new Date(),
    editedAt: null,
    ...overrides,
  };
}

export function createPollFields(overrides = {}) {
  return {
    groupId: 'team',
    question: 'Where is the party?',
    options: ['Rooftop', 'Office', 'Park'],
    multi: false,
    closesAt: addDays(new Date(), 1),
    closed: false,
    createdBy: 'minsu',
    createdAt: new Date(),
    ...overrides,
  };
}
