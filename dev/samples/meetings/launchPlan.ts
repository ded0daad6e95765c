import type { SampleMeeting } from '../types';

export const launchPlan: SampleMeeting = {
  template: 'minutes',
  speakerNames: { ko: ['지우', '민수'], en: ['Emma', 'Minsu'] },
  lines: [
    {
      speakerIndex: 0,
      ko: '오늘은 앱 출시 계획과 광고 예산을 논의할게요.',
      en: "Today we're going over the app launch plan and ad budget.",
    },
    {
      speakerIndex: 0,
      ko: '첫 번째 안건은 출시 일정이에요. 베타는 어떻게 되고 있어요?',
      en: 'The first item is the launch schedule. How is the beta going?',
    },
    {
      speakerIndex: 1,
      ko: '베타 신청자가 300명을 넘었고, 그중 절반이 매일 앱을 쓰고 있어요.',
      en: 'Beta sign-ups passed 300, and half of the testers open the app every day.',
    },
    {
      speakerIndex: 1,
      ko: '다만 결제 화면에 오류가 두 건 남아 있어서 고치는 데 일주일쯤 걸려요.',
      en: 'There are still two bugs on the payment screen, and fixing them will take about a week.',
    },
    {
      speakerIndex: 0,
      ko: '결제가 그때까지 고쳐지면 괜찮아요. 출시는 다음 달 둘째 주로 확정하죠.',
      en: "That's fine if payment works by then. Let's keep the launch in the second week of next month.",
    },
    {
      speakerIndex: 0,
      ko: '두 번째 안건은 광고 예산이에요.',
      en: 'The second item is the ad budget.',
    },
    {
      speakerIndex: 1,
      ko: '지난 분기 마케팅 보고서를 보면 검색 광고가 영상 광고보다 가입률이 두 배 높았어요.',
      en: 'According to the quarterly marketing report, search ads brought in twice as many sign-ups as video ads.',
    },
    {
      speakerIndex: 1,
      ko: '처음 제안한 예산 2,000만 원은 베타 결과가 나오기 전에 쓰기에는 부담스러워요.',
      en: 'The 20 million won budget we first proposed is a lot to spend before the beta results are in.',
    },
    {
      speakerIndex: 0,
      ko: '그럼 광고 예산은 1,200만 원으로 결정할게요.',
      en: "Then we've decided to cap the ad budget at 12 million won.",
    },
    {
      speakerIndex: 1,
      ko: '좋아요. 예산의 70%는 검색 광고에 쓰기로 하죠.',
      en: "Sounds good. Let's put 70% of the budget into search ads.",
    },
    {
      speakerIndex: 0,
      ko: '민수 씨, 예산 보고서를 금요일까지 보내 주세요.',
      en: 'Minsu sends the report by Friday.',
    },
    {
      speakerIndex: 1,
      ko: '네, 알겠습니다. 광고 대행사 견적도 받아야 해요.',
      en: 'Will do. We also need to collect quotes from ad agencies.',
    },
    {
      speakerIndex: 0,
      ko: '맞아요. 베타 설문 결과는 제가 내일까지 공유할게요.',
      en: "Right. I'll share the beta survey results by tomorrow.",
    },
    { speakerIndex: 1, ko: '감사합니다. 수고하셨어요.', en: 'Thanks. See you next time.' },
  ],
};
