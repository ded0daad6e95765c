import type { ContentLanguage } from '~/api/model/language';

import { SEED_GROUPS } from './groups';

export interface SeedMeeting {
  /** The id of a sample script with audio, which is also the id of the document. */
  scriptId: string;
  groupId: string;
  ownerId: string;
  projectId: string;
  daysAgo: number;
  startHour: number;
  translateTo: ContentLanguage | null;
  /** Element `n` is the member who is speaker `n`, or `null` for a guest. The rest stay unnamed. */
  speakerUserIds: (string | null)[];
  bookmarkedSegmentIndexes: number[];
}

const { koreanTeam, studyGroup, englishTeam } = SEED_GROUPS;

export const SEED_MEETINGS: SeedMeeting[] = [
  {
    scriptId: 'ko-interview',
    groupId: koreanTeam.groupId,
    ownerId: 'seoyeon',
    projectId: 'research',
    daysAgo: 34,
    startHour: 15,
    translateTo: null,
    speakerUserIds: ['seoyeon', null],
    bookmarkedSegmentIndexes: [3],
  },
  {
    scriptId: 'ko-brainstorm',
    groupId: koreanTeam.groupId,
    ownerId: 'minsu',
    projectId: 'onboarding',
    daysAgo: 12,
    startHour: 14,
    translateTo: null,
    speakerUserIds: ['jiwoo', 'minsu', 'seoyeon'],
    bookmarkedSegmentIndexes: [],
  },
  {
    scriptId: 'ko-minutes',
    groupId: koreanTeam.groupId,
    ownerId: 'jiwoo',
    projectId: 'launch',
    daysAgo: 4,
    startHour: 10,
    translateTo: 'en',
    speakerUserIds: ['jiwoo', 'minsu'],
    bookmarkedSegmentIndexes: [4, 8],
  },
  {
    scriptId: 'ko-follow-up',
    groupId: koreanTeam.groupId,
    ownerId: 'jiwoo',
    projectId: 'launch',
    daysAgo: 1,
    startHour: 11,
    translateTo: 'en',
    speakerUserIds: ['jiwoo', 'minsu'],
    bookmarkedSegmentIndexes: [5],
  },
  {
    scriptId: 'ko-lecture',
    groupId: studyGroup.groupId,
    ownerId: 'seoyeon',
    projectId: 'textbook',
    daysAgo: 2,
    startHour: 19,
    translateTo: null,
    speakerUserIds: ['seoyeon', 'minsu'],
    bookmarkedSegmentIndexes: [2],
  },
  {
    scriptId: 'en-interview',
    groupId: englishTeam.groupId,
    ownerId: 'daniel',
    projectId: 'research',
    daysAgo: 16,
    startHour: 16,
    translateTo: null,
    speakerUserIds: ['daniel', null],
    bookmarkedSegmentIndexes: [3],
  },
  {
    scriptId: 'en-minutes',
    groupId: englishTeam.groupId,
    ownerId: 'emma',
    projectId: 'launch',
    daysAgo: 5,
    startHour: 10,
    translateTo: 'ko',
    speakerUserIds: ['emma', 'minsu'],
    bookmarkedSegmentIndexes: [4, 8],
  },
  {
    scriptId: 'en-follow-up',
    groupId: englishTeam.groupId,
    ownerId: 'emma',
    projectId: 'launch',
    daysAgo: 1,
    startHour: 15,
    translateTo: 'ko',
    speakerUserIds: ['emma', 'minsu'],
    bookmarkedSegmentIndexes: [5],
  },
];
