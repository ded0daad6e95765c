import { getFirestore } from 'firebase-admin/firestore';

import { getEntityPath } from '~/api/model/paths';
import type { Task } from '~/api/model/task';

import { getSeedTime, type SeedTime } from './getSeedTime';
import { SEED_GROUPS, type SeedGroup } from './groups';

interface SeedTask {
  title: string;
  assigneeId: string | null;
  dueTime?: SeedTime;
  done?: boolean;
}

const SEED_TASKS: [SeedGroup, SeedTask[]][] = [
  [
    SEED_GROUPS.koreanTeam,
    [
      { title: '스토어 스크린샷 확정하기', assigneeId: 'jiwoo', dueTime: [-1, 18] },
      { title: '보도자료 초안 검토하기', assigneeId: 'jiwoo', dueTime: [2, 18] },
      { title: '베타 초대 메일 문구 다듬기', assigneeId: 'jiwoo', dueTime: [-3, 18], done: true },
      { title: '고객센터 자주 묻는 질문 정리하기', assigneeId: 'seoyeon', dueTime: [5, 18] },
      { title: '결제 오류 재현하기', assigneeId: 'doyun', dueTime: [0, 18] },
      { title: '출시 파티 장소 알아보기', assigneeId: null },
    ],
  ],
  [
    SEED_GROUPS.studyGroup,
    [
      { title: '4장 확률분포 발표 자료 만들기', assigneeId: 'jiwoo', dueTime: [4, 18] },
      { title: '다음 달 스터디룸 예약하기', assigneeId: null, dueTime: [10, 18] },
    ],
  ],
  [
    SEED_GROUPS.englishTeam,
    [
      { title: 'Confirm the store screenshots', assigneeId: 'emma', dueTime: [-1, 18] },
      { title: 'Review the press release', assigneeId: 'emma', dueTime: [2, 18] },
      { title: 'Draft the beta invitation', assigneeId: 'emma', dueTime: [-3, 18], done: true },
      { title: 'Reproduce the checkout error', assigneeId: 'daniel', dueTime: [0, 18] },
      { title: 'Find a venue for the launch party', assigneeId: null },
    ],
  ],
];

/** Writes tasks that each group's admin typed. `seedDocuments` produces the extracted ones. */
export async function seedTasks(): Promise<void> {
  const firestore = getFirestore();
  const batch = firestore.batch();
  for (const [{ groupId, adminId }, tasks] of SEED_TASKS) {
    tasks.forEach(({ title, assigneeId, dueTime, done = false }, index) => {
      batch.set(firestore.doc(getEntityPath(groupId, 'tasks', `${groupId}-task-${index}`)), {
        groupId,
        title,
        dueAt: dueTime ? getSeedTime(dueTime) : null,
        remindAt: null,
        done,
        ownerId: assigneeId ?? adminId,
        createdBy: adminId,
        createdAt: getSeedTime([-6, 10]),
        assigneeId,
        assignedBy: assigneeId === null ? null : adminId,
      } satisfies Partial<Task>);
    });
  }
  await batch.commit();
}
