import type { SampleMeeting } from '../types';

export const statisticsLecture: SampleMeeting = {
  template: 'lecture',
  speakerNames: { ko: ['서연', '민수'], en: ['Daniel', 'Minsu'] },
  lines: [
    {
      speakerIndex: 0,
      ko: '오늘은 평균과 중앙값, 표준편차를 공부할게요.',
      en: "Today we're studying the mean, median and standard deviation.",
    },
    {
      speakerIndex: 0,
      ko: '평균이란 모든 값을 더해서 값의 개수로 나눈 수를 말해요.',
      en: 'The mean is defined as the sum of all values divided by their count.',
    },
    {
      speakerIndex: 0,
      ko: '중앙값이란 데이터를 크기순으로 놓았을 때 한가운데에 오는 값을 말해요.',
      en: 'The median is defined as the middle value when the data is sorted.',
    },
    {
      speakerIndex: 0,
      ko: '예를 들어 점수가 10점, 20점, 90점이면 평균은 40점이고 중앙값은 20점이에요.',
      en: 'For example, scores of 10, 20 and 90 have a mean of 40 and a median of 20.',
    },
    {
      speakerIndex: 1,
      ko: '그럼 평균 대신 중앙값을 쓰는 경우는 언제인가요?',
      en: 'So when is the median a better choice than the mean?',
    },
    {
      speakerIndex: 0,
      ko: '이상치가 있을 때예요. 이상치란 나머지 데이터에서 멀리 떨어진 값을 말해요.',
      en: 'When there is an outlier. An outlier refers to a value far from the rest of the data.',
    },
    {
      speakerIndex: 0,
      ko: '표준편차란 데이터가 평균에서 얼마나 퍼져 있는지 나타내는 수를 말해요.',
      en: 'The standard deviation measures how far the data spreads around the mean.',
    },
    {
      speakerIndex: 0,
      ko: '예를 들어 모두가 70점을 받은 반은 표준편차가 0이에요.',
      en: 'For example, a class where everyone scores 70 has a standard deviation of zero.',
    },
    {
      speakerIndex: 1,
      ko: '이상치가 하나 늘어나면 표준편차는 어떻게 달라지나요?',
      en: 'How does one more outlier change the standard deviation?',
    },
    {
      speakerIndex: 0,
      ko: '크게 늘어나요. 기초 통계 교재 3장을 보면 계산 과정이 나와 있어요.',
      en: 'It grows a lot. The calculation is described in chapter 3 of the statistics textbook.',
    },
    {
      speakerIndex: 0,
      ko: '민수 씨, 연습 문제 풀이를 다음 주 월요일까지 준비해 주세요.',
      en: 'Minsu, please prepare the exercise solutions by next Monday.',
    },
    {
      speakerIndex: 0,
      ko: '요약 노트는 제가 토요일까지 올릴게요.',
      en: "I'll post the study notes by Saturday.",
    },
  ],
};
