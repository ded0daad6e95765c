import type { SampleMeeting } from '../types';

export const userInterview: SampleMeeting = {
  template: 'interview',
  speakerNames: { ko: ['서연', '하준'], en: ['Daniel', 'Olivia'] },
  lines: [
    {
      speakerIndex: 0,
      ko: '시간 내 주셔서 감사해요. 오늘은 베타 사용자의 첫 주문 경험을 들어 볼게요.',
      en: "Thanks for making the time. Today we're talking about a beta tester's first order.",
    },
    { speakerIndex: 0, ko: '앱은 주로 언제 쓰세요?', en: 'When do you usually open the app?' },
    {
      speakerIndex: 1,
      ko: '퇴근길 지하철에서 다음 날 먹을 반찬을 주문할 때 써요.',
      en: "On the subway home, when I order the next day's groceries.",
    },
    {
      speakerIndex: 0,
      ko: '첫 주문에서 불편한 점은 없었나요?',
      en: 'Did anything get in the way of your first order?',
    },
    {
      speakerIndex: 1,
      ko: '배송비가 결제 직전에야 보여서 장바구니를 비우고 나간 적이 있어요.',
      en: 'The delivery fee only showed up at checkout, so I emptied my cart and left.',
    },
    { speakerIndex: 0, ko: '마음에 든 기능은 무엇이었나요?', en: 'Which feature did you like?' },
    {
      speakerIndex: 1,
      ko: '배송 알림이 정확해서 좋았어요. 알림을 보고 도착 시간에 맞춰 집에 가요.',
      en: 'The delivery alerts are accurate. I time my trip home by the alerts.',
    },
    {
      speakerIndex: 0,
      ko: '하나만 바꿀 수 있다면 무엇을 바꾸고 싶으세요?',
      en: 'If you could change one thing, what would it be?',
    },
    {
      speakerIndex: 1,
      ko: '지난 주문을 장바구니에 한 번에 다시 담고 싶어요.',
      en: 'I want to put my last order back in the cart with one tap.',
    },
    {
      speakerIndex: 0,
      ko: '정리하면 배송비를 늦게 알려 주는 것이 주문을 포기하는 가장 큰 이유예요.',
      en: 'In short, showing the delivery fee late is the biggest reason for abandoning an order.',
    },
    {
      speakerIndex: 1,
      ko: '맞아요. 결국 할인보다 주문이 빨리 끝나는 게 더 중요해요.',
      en: 'Exactly. In the end, a quick checkout matters more than a discount.',
    },
    {
      speakerIndex: 0,
      ko: '큰 도움이 됐어요. 배송비 표시 개선안은 제가 모레까지 정리할게요.',
      en: "That helps a lot. I'll write up the delivery fee proposal by Monday.",
    },
  ],
};
