import { getFirestore } from 'firebase-admin/firestore';

import {
  getDocumentReference,
  getTombstoneReference,
} from '~/functions/src/common/recordingEntities';

import { getSeedTime } from './getSeedTime';
import { SEED_GROUPS } from './groups';
import { writeTypedDocument } from './writeTypedDocument';

type Replacement = [oldText: string, newText: string];

interface SeedNote {
  groupId: string;
  documentId: string;
  ownerId: string;
  editorId: string;
  title: string;
  body: string;
  /** The editor's change in version 2, and the owner's in version 3. */
  replacements: [Replacement, Replacement];
}

const SEED_NOTES: SeedNote[] = [
  {
    groupId: SEED_GROUPS.koreanTeam.groupId,
    documentId: 'ko-workshop',
    ownerId: 'jiwoo',
    editorId: 'minsu',
    title: '출시 기념 워크숍 준비',
    body: `## 요약

출시 다음 주에 양평으로 1박 2일 워크숍을 가요. 예산은 1인당 15만 원이에요.

## 안건

- 장소와 날짜
- 회고 진행 방식

## 논의 내용

- 회고는 3~5명씩 나눠서 10~12시에 진행
- 차량은 두 대면 충분

## 결정 사항

- 숙소는 서연 님이 예약`,
    replacements: [
      [
        '양평으로 1박 2일 워크숍을 가요. 예산은 1인당 15만',
        '강릉으로 1박 2일 워크숍을 가요. 예산은 1인당 18만',
      ],
      ['- 차량은 두 대면 충분\n\n## 결정 사항\n', '\n## 결정 사항\n\n- 이동은 KTX로'],
    ],
  },
  {
    groupId: SEED_GROUPS.englishTeam.groupId,
    documentId: 'en-offsite',
    ownerId: 'emma',
    editorId: 'daniel',
    title: 'Team offsite planning',
    body: `## Summary

We go to Yangpyeong for two days in the week after launch. The budget is $120 each.

## Agenda

- Venue and dates
- How to run the retrospective

## Discussion

- Hold the retrospective in groups of three to five
- Two cars are enough

## Decisions

- Jiwoo books the guesthouse`,
    replacements: [
      ['Yangpyeong', 'Gangneung'],
      ['- Two cars are enough\n\n## Decisions\n', '\n## Decisions\n\n- Travel by train'],
    ],
  },
];

async function seedNote(note: SeedNote): Promise<void> {
  const { groupId, documentId, ownerId, editorId, title, body, replacements } = note;
  const snapshots = await getFirestore().getAll(
    getDocumentReference(groupId, documentId),
    getTombstoneReference(groupId, documentId)
  );
  if (snapshots.some((snapshot) => snapshot.exists)) {
    return;
  }
  const secondBody = body.replace(...replacements[0]);
  const thirdBody = secondBody.replace(...replacements[1]);
  await writeTypedDocument({ groupId, documentId }, [
    { title, body, authorId: ownerId, createdAt: getSeedTime([-4, 14]) },
    { title, body: secondBody, authorId: editorId, createdAt: getSeedTime([-3, 10]) },
    { title, body: thirdBody, authorId: ownerId, createdAt: getSeedTime([-1, 17]) },
  ]);
}

/** Writes a typed document with three versions for each team. */
export async function seedVersions(): Promise<void> {
  for (const note of SEED_NOTES) {
    await seedNote(note);
  }
}
