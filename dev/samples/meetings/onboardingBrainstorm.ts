import type { SampleMeeting } from '../types';

export const onboardingBrainstorm: SampleMeeting = {
  template: 'brainstorm',
  speakerNames: { ko: ['지우', '민수', '서연'], en: ['Emma', 'Minsu', 'Daniel'] },
  lines: [
    {
      speakerIndex: 0,
      ko: '오늘은 온보딩 개선 아이디어를 모아 볼게요.',
      en: "Today we're collecting ideas for better onboarding.",
    },
    {
      speakerIndex: 2,
      ko: '사용자 이탈 분석 자료를 보면 신규 사용자의 40%가 가입 도중에 그만둬요.',
      en: 'According to the drop-off analysis, 40% of the new users give up during sign-up.',
    },
    { speakerIndex: 0, ko: '첫 번째 주제는 가입 절차예요.', en: 'The first theme is sign-up.' },
    {
      speakerIndex: 1,
      ko: '가입을 다섯 단계에서 두 단계로 줄이면 어떨까요?',
      en: 'What if we cut the sign-up from five steps to two?',
    },
    {
      speakerIndex: 2,
      ko: '가입 전에 체험 화면을 먼저 보여 주는 것도 좋겠어요.',
      en: 'We could show a preview of the app before sign-up.',
    },
    {
      speakerIndex: 0,
      ko: '두 번째 주제는 첫 주 경험이에요.',
      en: 'The second theme is the first week.',
    },
    {
      speakerIndex: 2,
      ko: '긴 튜토리얼 대신 세 칸짜리 체크리스트를 넣으면 어떨까요?',
      en: 'How about a checklist with three items instead of the long tutorial?',
    },
    {
      speakerIndex: 1,
      ko: '친구를 초대한 사용자에게 쿠폰을 주는 것도 좋겠어요.',
      en: 'We could give a coupon to the users who invite a friend.',
    },
    {
      speakerIndex: 0,
      ko: '쿠폰은 비용이 커서 이번에는 어려워요.',
      en: 'The coupon costs too much for this round.',
    },
    {
      speakerIndex: 0,
      ko: '우선 두 단계 가입부터 실험하기로 하죠. 튜토리얼은 체크리스트로 바꾸기로 하죠.',
      en: "Let's start with the two-step sign-up. Let's replace the tutorial with the checklist.",
    },
    {
      speakerIndex: 2,
      ko: '체크리스트 시안은 제가 다음 주 화요일까지 만들게요.',
      en: "I'll design the checklist by next Tuesday.",
    },
    {
      speakerIndex: 0,
      ko: '민수 씨, 가입 실험 계획을 월말까지 정리해 주세요.',
      en: 'Minsu, please write the sign-up experiment plan by the end of the month.',
    },
  ],
};
