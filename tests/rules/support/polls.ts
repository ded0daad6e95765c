import { addDays } from 'date-fns';
import { serverTimestamp } from 'firebase/firestore';

import { getCollectionPath } from '~/api/model/paths';

import { CollectionFixture } from './CollectionFixture';
import { GROUP_ID } from './environment';

export function buildOptions(optionCount: number): string[] {
  return Array.from({ length: optionCount }, (_, index) => `${index + 1}안`);
}

export const polls = new CollectionFixture(getCollectionPath(GROUP_ID, 'polls'), (userId) => ({
  groupId: GROUP_ID,
  question: '어느 안이 좋을까요?',
  options: buildOptions(3),
  multi: false,
  closesAt: addDays(new Date(), 1),
  closed: false,
  createdBy: userId,
  createdAt: serverTimestamp(),
}));
