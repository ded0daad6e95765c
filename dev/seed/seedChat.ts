import { addMinutes, addSeconds } from 'date-fns';
import { getFirestore } from 'firebase-admin/firestore';

import type { ChatMessage } from '~/api/model/chat';
import { getEntityPath, getUserCollectionPath } from '~/api/model/paths';

import { getSeedTime, type SeedTime } from './getSeedTime';
import { SEED_GROUPS, type SeedGroup } from './groups';

interface SeedConversation {
  start: SeedTime;
  lines: [minuteOffset: number, senderId: string, text: string][];
}

const SEED_CONVERSATIONS: [SeedGroup, SeedConversation[]][] = [
  [
    SEED_GROUPS.koreanTeam,
    [
      {
        start: [-2, 15],
        lines: [
          [2, 'jiwoo', '회의록 올라왔어요. 각자 할 일 한 번씩 확인해 주세요!'],
          [5, 'minsu', '확인했어요. 보고서는 금요일까지 보낼게요'],
          [9, 'doyun', '베타 신청 페이지도 열어 뒀어요 https://example.com/beta'],
        ],
      },
      {
        start: [-1, 17],
        lines: [
          [14, 'seoyeon', '가입 화면 시안 나왔어요'],
          [14, 'seoyeon', '두 가지라 내일 리뷰에서 같이 골라요'],
          [15, 'jiwoo', '좋아요. 미리 보고 갈게요'],
          [21, 'doyun', '베타 신청자가 방금 100명을 넘었어요!'],
          [22, 'minsu', '와, 생각보다 빠르네요'],
        ],
      },
    ],
  ],
  [
    SEED_GROUPS.studyGroup,
    [
      {
        start: [-2, 21],
        lines: [
          [14, 'seoyeon', '오늘 강의 노트 올라왔어요!'],
          [15, 'jiwoo', '봤어요. 요약이 깔끔하네요'],
          [17, 'doyun', '다음 주는 확률분포죠? 연습 문제는 제가 골라 둘게요.'],
          [17, 'seoyeon', '좋아요, 진도 체크도 잊지 마세요'],
          [18, 'jiwoo', '방금 했어요'],
        ],
      },
    ],
  ],
  [
    SEED_GROUPS.englishTeam,
    [
      {
        start: [-2, 15],
        lines: [
          [2, 'emma', 'The minutes are up. Please check your action items!'],
          [5, 'minsu', 'Got it. I will send the report by Friday'],
          [9, 'daniel', 'The beta page is live too: https://example.com/beta'],
        ],
      },
      {
        start: [-1, 17],
        lines: [
          [14, 'jiwoo', 'The sign-up drafts are ready'],
          [14, 'jiwoo', 'Shall we pick one tomorrow?'],
          [15, 'emma', 'Yes, I will look tonight'],
          [21, 'daniel', 'We just passed 100 beta sign-ups!'],
          [22, 'minsu', 'That was quick'],
        ],
      },
    ],
  ],
];

function createMessages({ start, lines }: SeedConversation): Omit<ChatMessage, 'id'>[] {
  return lines.map(([minuteOffset, senderId, text], index) => ({
    senderId,
    text,
    sentAt: addSeconds(addMinutes(getSeedTime(start), minuteOffset), index),
  }));
}

/** Each member has read up to their own last message. */
export async function seedChat(): Promise<void> {
  const firestore = getFirestore();
  const batch = firestore.batch();
  for (const [{ groupId, adminId, memberIds }, conversations] of SEED_CONVERSATIONS) {
    const messages = conversations.flatMap(createMessages);
    messages.forEach((message, index) => {
      batch.set(firestore.doc(getEntityPath(groupId, 'messages', `message-${index}`)), message);
    });
    for (const userId of [adminId, ...memberIds]) {
      const chatReadAt = messages.findLast(({ senderId }) => senderId === userId)?.sentAt ?? null;
      const readStates = firestore.collection(getUserCollectionPath(userId, 'readStates'));
      batch.set(readStates.doc(groupId), { chatReadAt }, { merge: true });
    }
  }
  await batch.commit();
}
