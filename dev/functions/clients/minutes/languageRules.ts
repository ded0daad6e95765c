import type { ContentLanguage } from '~/api/model/language';

/** A pattern and its replacement, as `String.prototype.replace` takes them. */
export type Rewrite = [RegExp, string];

/** The cue phrases of one language. Each pattern is matched against a single sentence. */
export interface LanguageRules {
  /** Leading words that carry no content. */
  filler: RegExp;
  /** Group 1 is the subject of the meeting. */
  topic: RegExp;
  /** Group 1 is an agenda item or a brainstorming theme. */
  agendaItem: RegExp;
  /** Group 1 is the title of a referenced source. */
  source: RegExp;
  decision: RegExp;
  definition: RegExp;
  example: RegExp;
  idea: RegExp;
  insight: RegExp;
  /** Matches the words that address a task to a person. Group 1 is the name. */
  assignee: RegExp;
  /** The speaker takes a task. */
  commitment: RegExp;
  /** A task that may have no assignee. */
  obligation: RegExp;
  deadline: RegExp;
  /** Turn a sentence, without its assignee and deadline, into a task title. Applied in order. */
  taskRewrites: Rewrite[];
  /** Turn a spoken sentence into a written one. Applied in order. */
  statementRewrites: Rewrite[];
}

const KOREAN_RULES: LanguageRules = {
  filler: /^(?:(?:그럼|그러면|그리고|그래서|다만|우선|일단|자|네|음|어),? )+/,
  topic: /^오늘은 (.+?)(?:[을를]|에 대해서?) (?:논의|이야기|얘기|공부|검토|살펴|모아|들어)/,
  agendaItem: /(?:안건|주제)[은는] (.+?)(?:이에요|예요|입니다)/,
  source:
    /^(.*?(?:보고서|자료|문서|논문|기사|교재)(?: \d+장)?)(?:[을를] 보면|에 따르면|[을를] 참고)/,
  decision:
    /(?:결정|확정|합의)(?:하죠|할게|합시다|합니다|하겠|했)|기로 (?:하죠|해요|합시다|했)|로 (?:하죠|가죠|합시다)/,
  definition: /(?:[을를] (?:말|뜻|의미)|라고 )(?:해요|합니다)/,
  example: /^(?:예를 들어|예를 들면|예컨대)/,
  idea: /어떨까요|어때요|좋겠어요|좋겠습니다/,
  insight: /^(?:정리하면|요약하면|결국)/,
  assignee: /([가-힣]{2,4} ?[씨님])(?:[,은는이가]|께서)? (?=.*(?:주세요|주시겠|주실|부탁|기로))/,
  commitment: /(?:^| )(?:제가|저는) .*(?:게요|겠습니다)/,
  obligation: /야 (?:해요|합니다|돼요)/,
  deadline:
    /(?:(?:이번|다음|다다음) ?[주달] |차주 |\d+월 )?(?:[월화수목금토일]요일|오늘|내일|모레|월말|주말|\d+일|(?:이번|다음) ?[주달](?: 말)?)(?: (?:오전 |오후 )?\d+시)?까지/,
  taskRewrites: [
    [/(?:^| )(?:제가|저는) /, ' '],
    [/ ?부탁\S*$/, ''],
    [/(?:해 ?주\S+|할게요|하겠습니다|해야 \S+)$/, '하기'],
    [/(?:만들어 ?주\S+|만들게요)$/, '만들기'],
    [/(?:려 ?주\S+|릴게요)$/, '리기'],
    [/낼게요$/, '내기'],
    [/(?:[아어]? ?주세요|[아어]?야 \S+|을게요|겠습니다|기로 \S+)$/, '기'],
    [/(?<=\S\S)[은는을를도] +(?=\S+기$)/, ' '],
  ],
  statementRewrites: [
    [/^(?:오늘은|정리하면|요약하면|결국|예를 들어|예를 들면) /, ''],
    [/(?:하죠|할게요|합시다)\.$/, '했어요.'],
    [/볼게요\.$/, '봤어요.'],
  ],
};

const ENGLISH_RULES: LanguageRules = {
  filler: /^(?:(?:so|then|and|but|okay|well|yeah|oh|um|uh)\b[\s,]+)+/i,
  topic:
    /^Today,? we(?:'re| are|'ll| will) (?:go(?:ing)? over|talk(?:ing)? about|(?:discuss|study|review|collect)(?:ing)?) (?:the )?(.+?)\W*$/i,
  agendaItem: /\b(?:first|second|third|next|last) (?:item|topic|theme) is (?:the )?(.+?)\W*$/i,
  source:
    /\b(?:according to|described in|refer to) (?:the )?([^,.]{0,60}(?:report|analysis|survey|paper|article|document|book))\b/i,
  decision:
    /\bwe(?:'ve| have)? (?:decided|agreed)\b|^let's (?:keep|put|set|use|replace|start with|go (?:with|ahead|for))\b/i,
  definition: /\b(?:is defined as|refers to|is called|measures how|means that)\b/i,
  example: /\bfor (?:example|instance)\b/i,
  idea: /^(?:what if|how about|(?:maybe )?we could)\b/i,
  insight: /^(?:in short|in the end|overall|to sum up)\b/i,
  assignee:
    /^(?!(?:It|That|This|There|We|You|They|He|She|What|Who|Which|Now|Yes|No)\b)([A-Z][a-z]+(?: [A-Z][a-z]+)?)(?:, (?:please|(?:can|could) you(?: please)?) | will | (?=[a-z]+s (?:the|an?|our) .* by ))/,
  commitment: /^I(?:['’]ll| will) /,
  obligation: /^(?:we|someone) (?:also |still )?needs? to /i,
  deadline:
    /\b(?:by|before) (?:(?:next |this )?(?:\w+day|week|month)|tomorrow|tonight|the end of (?:the|this|next) \w+|the \d+\w\w)(?: at \d[\d:]*(?: ?[ap]m)?)?/i,
  taskRewrites: [
    [/^(?:I(?:['’]ll| will)|(?:we|someone) (?:also |still )?needs? to) (?:just )?/i, ''],
    [/^([a-z]+(?:sh|ch|x))es\b|^([a-z]+[^su\W])s\b/, '$1$2'],
  ],
  statementRewrites: [
    [
      /^Today,? we(?:'re| are) (?:going over|talking about|discussing|studying|reviewing)/i,
      'Covered',
    ],
    [/^Today,? we(?:'re| are) collecting/i, 'Collected'],
    [/^let's/i, 'Agreed to'],
    [/^we(?:'ve| have)? (?=decided|agreed)/i, ''],
    [/^(?:in short|in the end|overall|to sum up|for example|for instance), /i, ''],
  ],
};

const JAPANESE_RULES: LanguageRules = {
  filler: /^(?:では|それでは|えっと|はい)、/,
  topic: /^今日は(.+?)について/,
  agendaItem: /(?:議題|テーマ)は(.+?)です/,
  source: /^(.+?)によると/,
  decision: /決め(?:ましょう|ました)|決定し|にしましょう/,
  definition: /とは/,
  example: /例えば/,
  idea: /どうでしょう|どうですか/,
  insight: /^(?:つまり|結局)/,
  assignee: /^(.{1,8}?さん)、(?=.*(?:ください|お願い))/,
  commitment: /^私が.*ます/,
  obligation: /必要があります/,
  deadline: /(?:来週の?)?(?:.曜日|明日|月末)までに?/,
  taskRewrites: [
    [/^私が/, ''],
    [/(?:してください|します)$/, 'する'],
  ],
  statementRewrites: [
    [/^今日は(.+)ます。$/, '$1ました。'],
    [/ましょう。$/, 'ました。'],
  ],
};

const CHINESE_RULES: LanguageRules = {
  filler: /^(?:那么|然后|好的)，/,
  topic: /^今天我们(?:讨论|学习)(.+?)。/,
  agendaItem: /(?:议题|主题)是(.+?)。/,
  source: /根据(.+?)，/,
  decision: /决定|确定/,
  definition: /是指/,
  example: /例如|比如/,
  idea: /怎么样|建议/,
  insight: /^(?:总之|总的来说)/,
  assignee: /^(.{2,4})，请/,
  commitment: /^我来/,
  obligation: /^我们还?需要/,
  deadline: /在?(?:下?周.|明天|月底)之?前/,
  taskRewrites: [[/^(?:我来|我们还?需要)/, '']],
  statementRewrites: [[/^今天我们(讨论|学习)/, '$1了']],
};

export const RULES_BY_LANGUAGE: Record<ContentLanguage, LanguageRules> = {
  ko: KOREAN_RULES,
  en: ENGLISH_RULES,
  ja: JAPANESE_RULES,
  zh: CHINESE_RULES,
};
