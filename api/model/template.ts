import { z } from 'zod';

export const templateSchema = z.enum(['minutes', 'lecture', 'brainstorm', 'interview', 'blank']);
export type Template = z.infer<typeof templateSchema>;

/** The `##` heading of each section. Headings are document content, so they follow its language. */
export const SECTION_HEADINGS = {
  summary: { ko: '요약', en: 'Summary', ja: '要約', zh: '摘要' },
  agenda: { ko: '안건', en: 'Agenda', ja: '議題', zh: '议程' },
  discussion: { ko: '논의 내용', en: 'Discussion', ja: '議論', zh: '讨论内容' },
  decisions: { ko: '결정 사항', en: 'Decisions', ja: '決定事項', zh: '决定事项' },
  keyConcepts: { ko: '핵심 개념', en: 'Key concepts', ja: '重要な概念', zh: '核心概念' },
  examples: { ko: '예시', en: 'Examples', ja: '例', zh: '示例' },
  reviewQuestions: { ko: '복습 질문', en: 'Review questions', ja: '復習問題', zh: '复习问题' },
  ideas: { ko: '주제별 아이디어', en: 'Ideas by theme', ja: 'テーマ別アイデア', zh: '分主题想法' },
  shortlist: { ko: '최종 후보', en: 'Shortlist', ja: '最終候補', zh: '入选方案' },
  questionsAndAnswers: {
    ko: '질문과 답변',
    en: 'Questions and answers',
    ja: '質疑応答',
    zh: '问答',
  },
  insights: { ko: '인사이트', en: 'Insights', ja: '気づき', zh: '洞察' },
} as const;
export type SectionKey = keyof typeof SECTION_HEADINGS;

export const TEMPLATE_SECTIONS: Record<Template, SectionKey[]> = {
  minutes: ['summary', 'agenda', 'discussion', 'decisions'],
  lecture: ['summary', 'keyConcepts', 'examples', 'reviewQuestions'],
  brainstorm: ['summary', 'ideas', 'shortlist'],
  interview: ['summary', 'questionsAndAnswers', 'insights'],
  blank: ['summary'],
};
