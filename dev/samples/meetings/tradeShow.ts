import type { SampleMeeting } from '../types';

export const tradeShow: SampleMeeting = {
  template: 'minutes',
  speakerNames: { ja: ['ユイ', 'ミンス'], zh: ['小林', '敏秀'] },
  lines: [
    {
      speakerIndex: 0,
      ja: '今日はイベント出展の準備について話します。',
      zh: '今天我们讨论参展的准备工作。',
      ko: '오늘은 전시회 참가 준비를 논의할게요.',
      en: "Today we're going over the trade show preparations.",
    },
    {
      speakerIndex: 0,
      ja: '最初の議題はブースの予算です。',
      zh: '第一个议题是场地预算。',
      ko: '첫 번째 안건은 부스 예산이에요.',
      en: 'The first item is the booth budget.',
    },
    {
      speakerIndex: 1,
      ja: '昨年の出展レポートによると、入口に近いブースは来場者が二倍でした。',
      zh: '根据去年的参展报告，靠近入口的场地观众多了一倍。',
      ko: '작년 참가 보고서를 보면 입구 근처 부스는 방문객이 두 배였어요.',
      en: "According to last year's report, booths near the entrance had twice as many visitors.",
    },
    {
      speakerIndex: 1,
      ja: 'ブースで製品のデモを見せるのはどうでしょうか？',
      zh: '在现场做产品演示怎么样？',
      ko: '부스에서 제품 시연을 하면 어떨까요?',
      en: 'How about a product demo at the booth?',
    },
    {
      speakerIndex: 0,
      ja: 'いいですね。デモを含めて予算は五百万ウォンに決めましょう。',
      zh: '好的。我们决定把包括演示在内的预算定为五百万韩元。',
      ko: '좋아요. 시연을 포함해서 예산은 500만 원으로 결정하죠.',
      en: "Good idea. Let's set the budget at five million won, demo included.",
    },
    {
      speakerIndex: 0,
      ja: 'ミンスさん、金曜日までにブースを予約してください。',
      zh: '敏秀，请在周五之前预订场地。',
      ko: '민수 씨, 부스를 금요일까지 예약해 주세요.',
      en: 'Minsu, please book the booth by Friday.',
    },
    {
      speakerIndex: 1,
      ja: 'はい。私が製品のパンフレットも準備します。',
      zh: '没问题。我来准备产品手册。',
      ko: '네. 제품 안내서도 제가 준비할게요.',
      en: "Sure. I'll prepare the product brochure too.",
    },
  ],
};
