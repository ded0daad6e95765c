import { getFirestore } from 'firebase-admin/firestore';

import type { CalendarEvent } from '~/api/model/event';
import { getEntityPath } from '~/api/model/paths';

import { getSeedTime, type SeedTime } from './getSeedTime';
import { SEED_GROUPS, type SeedGroup } from './groups';

interface SeedEvent {
  title: string;
  start: SeedTime;
  end: SeedTime;
  note?: string;
  /** Defaults to the group's admin. */
  createdBy?: string;
}

const SEED_EVENTS: [SeedGroup, SeedEvent[]][] = [
  [
    SEED_GROUPS.koreanTeam,
    [
      { title: '주간 회의', start: [-4, 10], end: [-4, 11] },
      { title: '주간 회의', start: [3, 10], end: [3, 11] },
      { title: '주간 회의', start: [10, 10], end: [10, 11] },
      {
        title: '디자인 리뷰',
        start: [0, 14],
        end: [0, 15],
        note: '3층 회의실 B\n가입 화면 시안 두 가지를 비교해요. 미리 보고 와 주세요.',
      },
      { title: '한빛기획 광고 미팅', start: [1, 16], end: [1, 17], createdBy: 'minsu' },
      { title: '출시 준비 워크숍', start: [5, 10], end: [6, 15], note: '양평에서 1박 2일' },
    ],
  ],
  [
    SEED_GROUPS.studyGroup,
    [
      { title: '3장 대푯값과 산포도', start: [-2, 19], end: [-2, 21] },
      { title: '4장 확률분포', start: [5, 19], end: [5, 21], note: '발표: 지우' },
    ],
  ],
  [
    SEED_GROUPS.englishTeam,
    [
      { title: 'Weekly sync', start: [-5, 10], end: [-5, 11] },
      { title: 'Weekly sync', start: [2, 10], end: [2, 11] },
      { title: 'Weekly sync', start: [9, 10], end: [9, 11] },
      {
        title: 'Design review',
        start: [0, 14],
        end: [0, 15],
        note: 'Room B, third floor\nWe compare the two sign-up drafts. Please look at them first.',
      },
      { title: 'Ad agency call', start: [1, 16], end: [1, 17], createdBy: 'daniel' },
      { title: 'Launch offsite', start: [5, 10], end: [6, 15], note: 'One night in Yangpyeong' },
    ],
  ],
];

export async function seedEvents(): Promise<void> {
  const firestore = getFirestore();
  const batch = firestore.batch();
  for (const [{ groupId, adminId }, events] of SEED_EVENTS) {
    events.forEach(({ title, start, end, note = null, createdBy = adminId }, index) => {
      batch.set(firestore.doc(getEntityPath(groupId, 'events', `${groupId}-event-${index}`)), {
        groupId,
        title,
        startAt: getSeedTime(start),
        endAt: getSeedTime(end),
        note,
        createdBy,
      } satisfies Omit<CalendarEvent, 'id'>);
    });
  }
  await batch.commit();
}
