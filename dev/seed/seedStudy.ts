import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import type { StudyProgress, StudyUnit } from '~/api/model/study';

import { SEED_GROUPS } from './groups';

const SEED_UNITS = [
  { id: 'data-types', title: '자료의 종류와 그래프', createdBy: 'seoyeon' },
  { id: 'mean-and-median', title: '평균과 중앙값', createdBy: 'seoyeon' },
  { id: 'deviation', title: '분산과 표준편차', createdBy: 'seoyeon' },
  { id: 'quartiles', title: '사분위수와 이상치', createdBy: 'seoyeon' },
  { id: 'normal-distribution', title: '확률과 정규분포', createdBy: 'doyun' },
  { id: 'past-exams', title: '기출문제 풀이', createdBy: 'jiwoo' },
];

const COMPLETED_COUNT_BY_USER_ID = { seoyeon: 5, doyun: 3, jiwoo: 2, minsu: 1 };

export async function seedStudy(): Promise<void> {
  const { groupId } = SEED_GROUPS.studyGroup;
  const firestore = getFirestore();
  const batch = firestore.batch();
  SEED_UNITS.forEach(({ id, title, createdBy }, index) => {
    batch.set(firestore.doc(getEntityPath(groupId, 'studyUnits', id)), {
      groupId,
      title,
      order: index,
      createdBy,
    } satisfies Omit<StudyUnit, 'id'>);
  });
  for (const [userId, completedCount] of Object.entries(COMPLETED_COUNT_BY_USER_ID)) {
    batch.set(firestore.doc(getEntityPath(groupId, 'studyProgress', userId)), {
      userId,
      completedUnitIds: SEED_UNITS.slice(0, completedCount).map(({ id }) => id),
    } satisfies Omit<StudyProgress, 'id'>);
  }
  await batch.commit();
}
