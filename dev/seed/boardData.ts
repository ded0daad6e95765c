import type { PostKind } from '~/api/model/post';

import type { SeedTime } from './getSeedTime';
import { SEED_GROUPS } from './groups';

export interface SeedPost {
  authorId: string;
  kind: PostKind;
  title: string;
  body: string;
  ageHours: number;
  pinned?: boolean;
  comments?: [authorId: string, body: string][];
}

export interface SeedPoll {
  createdBy: string;
  question: string;
  options: string[];
  multi?: boolean;
  ageHours: number;
  closingTime: SeedTime;
  optionIndexesByUserId: Record<string, number[]>;
}

export const SEED_BOARDS: { groupId: string; posts: SeedPost[]; polls: SeedPoll[] }[] = [
  {
    groupId: SEED_GROUPS.koreanTeam.groupId,
    posts: [
      {
        authorId: 'jiwoo',
        kind: 'notice',
        title: '주간 회의를 화요일로 옮겨요',
        body: '다음 주부터 오전 10시에 3층 B 회의실에서 만나요.\n\n안건은 전날까지 https://example.com/agenda에 적어 주세요.',
        ageHours: 30,
        pinned: true,
        comments: [
          ['minsu', '좋아요. 월요일 배포랑 안 겹쳐서 다행이에요.'],
          ['seoyeon', '첫 주는 외근이라 화상으로 들어갈게요.'],
          ['jiwoo', '네, 회의는 녹음해서 올려 둘게요.'],
        ],
      },
      {
        authorId: 'seoyeon',
        kind: 'idea',
        title: '베타 사용자에게 추천 코드를 주면 어떨까요?',
        body: '친구 한 명을 초대할 때마다 배송비를 한 달 동안 면제해 주는 거예요.',
        ageHours: 20,
        comments: [['doyun', '가입 완료 화면에 넣으면 눈에 잘 띄겠어요.']],
      },
    ],
    polls: [
      {
        createdBy: 'jiwoo',
        question: '출시 파티는 어디에서 할까요?',
        options: ['성수동 루프톱', '우리 사무실', '한강 공원'],
        ageHours: 3,
        closingTime: [1, 18],
        optionIndexesByUserId: { jiwoo: [0], minsu: [0], seoyeon: [1], doyun: [2] },
      },
      {
        createdBy: 'doyun',
        question: '첫 주 추천 반찬을 골라 주세요',
        options: ['소고기 장조림', '멸치볶음', '깻잎무침'],
        multi: true,
        ageHours: 120,
        closingTime: [-2, 18],
        optionIndexesByUserId: { jiwoo: [0, 2], minsu: [0], doyun: [0, 1, 2] },
      },
    ],
  },
  {
    groupId: SEED_GROUPS.studyGroup.groupId,
    posts: [
      {
        authorId: 'seoyeon',
        kind: 'notice',
        title: '모임 전에 연습 문제를 풀어 오세요',
        body: '막힌 문제는 댓글로 남겨 주시면 모임에서 먼저 다룰게요.',
        ageHours: 50,
        pinned: true,
        comments: [['minsu', '표준편차 7번 문제가 어려워요.']],
      },
    ],
    polls: [
      {
        createdBy: 'seoyeon',
        question: '모의고사는 언제 볼까요?',
        options: ['토요일 오전', '토요일 오후', '일요일 오후'],
        multi: true,
        ageHours: 8,
        closingTime: [3, 21],
        optionIndexesByUserId: { seoyeon: [0, 1], doyun: [1] },
      },
    ],
  },
  {
    groupId: SEED_GROUPS.englishTeam.groupId,
    posts: [
      {
        authorId: 'emma',
        kind: 'notice',
        title: 'Weekly sync moves to Tuesdays',
        body: 'From next week we meet at 10:00 in room B.\n\nAdd your topics the day before: https://example.com/agenda',
        ageHours: 30,
        pinned: true,
        comments: [
          ['minsu', 'Good, that no longer clashes with the Monday release.'],
          ['daniel', "I'm with the agency that week, so I'll dial in."],
          ['emma', "No problem. I'll record it as usual."],
        ],
      },
      {
        authorId: 'daniel',
        kind: 'idea',
        title: 'A referral code for beta users',
        body: 'One month of free delivery for each friend.',
        ageHours: 20,
      },
    ],
    polls: [
      {
        createdBy: 'emma',
        question: 'Where do we hold the launch party?',
        options: ['Seongsu rooftop', 'Our office', 'Hangang park'],
        ageHours: 3,
        closingTime: [1, 18],
        optionIndexesByUserId: { emma: [0], minsu: [0], daniel: [1], jiwoo: [2] },
      },
      {
        createdBy: 'jiwoo',
        question: 'Which dishes go in the first box?',
        options: ['Braised beef', 'Glazed anchovies', 'Perilla leaves'],
        multi: true,
        ageHours: 120,
        closingTime: [-2, 18],
        optionIndexesByUserId: { emma: [0, 2], minsu: [0], jiwoo: [1, 2] },
      },
    ],
  },
];
