import type { SampleMeeting } from '../types';

export const launchFollowUp: SampleMeeting = {
  template: 'minutes',
  speakerNames: { ko: ['지우', '민수', '서연'], en: ['Emma', 'Minsu', 'Daniel'] },
  lines: [
    {
      speakerIndex: 0,
      ko: '오늘은 출시 준비 상황과 광고 예산 조정을 논의할게요.',
      en: "Today we're going over launch readiness and the revised ad budget.",
    },
    {
      speakerIndex: 0,
      ko: '첫 번째 안건은 베타 결과예요.',
      en: 'The first item is the beta results.',
    },
    {
      speakerIndex: 2,
      ko: '베타 설문 보고서를 보면 응답자의 82%가 앱을 친구에게 추천하겠다고 답했어요.',
      en: 'According to the beta survey report, 82% of the testers would recommend the app to a friend.',
    },
    {
      speakerIndex: 1,
      ko: '결제 오류는 두 건 모두 고쳤고, 베타에서 결제가 실패한 사례도 더는 없어요.',
      en: 'Both payment bugs are fixed, and no payment has failed in the beta since.',
    },
    {
      speakerIndex: 0,
      ko: '좋네요. 출시는 예정대로 진행하기로 하죠.',
      en: "Great. Let's go ahead with the app launch as planned.",
    },
    {
      speakerIndex: 0,
      ko: '두 번째 안건은 광고 예산 조정이에요.',
      en: 'The second item is the revised ad budget.',
    },
    {
      speakerIndex: 1,
      ko: '대행사 세 곳에서 견적을 받았는데, 검색 광고 수수료는 한빛기획이 10%로 가장 낮아요.',
      en: 'Three agencies sent quotes, and Hanbit has the lowest fee for search ads at 10%.',
    },
    {
      speakerIndex: 2,
      ko: '베타 반응이 좋아서 출시 첫 주에는 검색 광고를 더 늘려도 될 것 같아요.',
      en: 'With the beta going this well, more search ads in the launch week should pay off.',
    },
    {
      speakerIndex: 0,
      ko: '그럼 광고 예산은 1,500만 원으로 늘리기로 결정할게요. 대행사는 한빛기획으로 확정하죠.',
      en: "Then we've decided to raise the ad budget to 15 million won. Let's go with Hanbit as the agency.",
    },
    {
      speakerIndex: 0,
      ko: '민수 씨, 대행사 계약서를 다음 주 수요일까지 검토해 주세요.',
      en: 'Minsu, please review the agency contract by next Wednesday.',
    },
    {
      speakerIndex: 2,
      ko: '스토어 스크린샷은 제가 목요일까지 준비할게요.',
      en: "I'll prepare the store screenshots by Thursday.",
    },
    {
      speakerIndex: 1,
      ko: '출시 공지 초안도 작성해야 해요.',
      en: 'We also need to draft the launch announcement.',
    },
  ],
};
