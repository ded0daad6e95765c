import type { GroupDefinition } from './writeGroup';

export interface SeedGroup extends GroupDefinition {
  projectNameById: Record<string, string>;
  tagLabelById: Record<string, string>;
  aliasesByUserId: Record<string, string[]>;
  customVocabulary: string[];
}

/** User ids are those of `TEST_LOGINS`. The first test login is a member of every group. */
export const SEED_GROUPS = {
  koreanTeam: {
    groupId: 'korean-team',
    name: '오늘반찬 출시팀',
    type: 'project',
    adminId: 'jiwoo',
    memberIds: ['minsu', 'seoyeon', 'doyun'],
    projectNameById: { launch: '앱 출시', onboarding: '온보딩 개선', research: '사용자 조사' },
    tagLabelById: { budget: '예산', beta: '베타', ads: '광고', signUp: '가입', orders: '주문' },
    aliasesByUserId: { jiwoo: ['Jiwoo', '박 팀장'], minsu: ['Minsu'], seoyeon: ['Seoyeon'] },
    customVocabulary: ['오늘반찬', '한빛기획', '온보딩', '리텐션'],
  },
  studyGroup: {
    groupId: 'study-group',
    name: '기초 통계 스터디',
    type: 'study',
    adminId: 'seoyeon',
    memberIds: ['jiwoo', 'minsu', 'doyun'],
    projectNameById: { textbook: '교재 진도', exam: '자격증 준비' },
    tagLabelById: { mean: '평균', median: '중앙값', deviation: '표준편차' },
    aliasesByUserId: { seoyeon: ['스터디장'], minsu: ['Minsu'] },
    customVocabulary: ['중앙값', '표준편차', '이상치', '사분위수'],
  },
  englishTeam: {
    groupId: 'english-team',
    name: 'Supper Box',
    type: 'company',
    adminId: 'emma',
    memberIds: ['daniel', 'minsu', 'jiwoo'],
    projectNameById: { launch: 'App launch', onboarding: 'Onboarding', research: 'User research' },
    tagLabelById: {
      budget: 'budget',
      beta: 'beta',
      ads: 'ads',
      signUp: 'sign-up',
      orders: 'order',
    },
    aliasesByUserId: { daniel: ['Dan'], minsu: ['Minsu'], jiwoo: ['Jiwoo'] },
    customVocabulary: ['Supper Box', 'Hanbit', 'banchan'],
  },
  family: {
    groupId: 'family',
    name: '우리 가족',
    type: 'family',
    adminId: 'jiwoo',
    memberIds: [],
    projectNameById: {},
    tagLabelById: {},
    aliasesByUserId: {},
    customVocabulary: [],
  },
} satisfies Record<string, SeedGroup>;
