const ENGLISH_STOP_WORDS = `
  a about according actually after again all alright also am an and any anybody anyone anything are
  around as at back be because been before being better bit both but by can come could day did do
  does doing down each else end even every far first for from get give go going gonna good got great
  guess had has have he her here him his hmm how if in into is it item its just kind know last
  lately latest let like little look lot make many may maybe me meeting meetings might mm mm-hmm
  more most much my need new next no not now of off oh ok okay on once one only or other our out over
  people please pretty probably put quite really recent recently right said say second see she should
  so some somebody someone something sort still such sure take tell than thank thanks that the their
  them theme then there these they thing things think third this those though thought three time to
  today too two uh uh-huh um up us use very wanna want was way we week well were what when where which
  who why will with would yeah yep yes you your`;

const KOREAN_STOP_WORDS = `
  가장 같아요 같은 거 거기 건 것 게 경우 곳 관련 그 그거 그건 그것 그냥 그때 그래서 그런 그런데 그럼 그리고 근데
  나 내 내용 너무 네 다 다음 대한 대해 대해서 더 데 두 등 때 또 많이 모두 및 번
  번째 부분 사항 생각 세 수 시간 씨 안 안건 여기 오늘 왜 우리 이 이거 이건
  이것 이런 이번 이제 일단 있나요 있는 있어요 잘 저 저희 전 점 정도 제 좀 주 주제 중 지금 지난 진짜 첫 최근 하나
  하는 하지만 한 할 했나요 했어요 했지 회의 님`;

const JAPANESE_AND_CHINESE_STOP_WORDS = `今日 最初 議題 今天 我们 你们 这个 那个 什么 怎么 第一 一个 议题 讨论`;

const KOREAN_QUESTION_WORD_PATTERN = /^(?:누[가구]|무[슨엇]|[뭐뭔뭘몇]|어[느디떤떻때땠]|언제|얼마)/;

const STOP_WORDS = new Set(
  [ENGLISH_STOP_WORDS, KOREAN_STOP_WORDS, JAPANESE_AND_CHINESE_STOP_WORDS]
    .join(' ')
    .trim()
    .split(/\s+/)
);

/** Returns whether `word` is a function word, a filler or part of any meeting's vocabulary. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word) || KOREAN_QUESTION_WORD_PATTERN.test(word);
}
