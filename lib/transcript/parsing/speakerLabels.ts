import { LIMITS } from '~/api/model/limits';

/** Text that can be a label. The bounded length keeps every pattern that uses it linear. */
export const LABEL = `[^:：?!"“”{}<>=;]{1,${LIMITS.speakerNameLength}}?`;

/** The colon after a label, which is not the colon of a URL, a clock time or a ratio. */
export const LABEL_COLON = '(?!(?<=\\d):\\d)[:：](?![/\\\\])';

const MAX_NAME_WORD_COUNT = 4;

/** A field of a file header, or a label within speech. */
const FIELD_LABEL_PATTERN = new RegExp(
  '^(?:title|subject|topic|date|time|duration|location|attendees|participants|speakers|agenda|' +
    'summary|source|notes?|todo|action(?: items?)?|decisions?|links?|url|example|ps|re|' +
    '제목|주제|일시|일자|날짜|시간|장소|안건|작성자|작성일|요약|참고|결론|결정|메모|링크|예시?)$',
  'i'
);

/** The end of a clause that leads into a time or a list: "See you at", "마감은 오후". */
const CLAUSE_END_PATTERN =
  /(?: (?:at|by|is|are|until|around|from|before|after)|오전|오후|요일|까지|부터|니다|[는를])$/;

/** A word of a title ("Weekly Sync", "정기 회의"), or a date. */
const TITLE_PATTERN = new RegExp(
  '\\b(?:meeting|minutes|transcript|notes|recording|recorded|exported|generated|created|' +
    'sync|stand-?up|kick-?off|review|planning|retro|interview|lecture|session)\\b|' +
    '(?:회의[록명]?|미팅|모임|스터디|인터뷰|강의|녹취록|녹음)(?![가-힣])|\\d[./-] ?\\d+[./-] ?\\d|\\d월',
  'i'
);

/** A header field when it occurs once ("참석자: 민수, 지은"), and a speaker when it recurs. */
const PARTICIPANT_FIELD_PATTERN = /^참[석가여]자?$/;

/** A lower-case word after a capitalized one, unless it is a particle such as "van". */
const SENTENCE_CASE_PATTERN = /^[A-Z].* (?!(?:van|von|de[lnr]?|d[aiu]|l[ae]|bin|al)\b)[a-z]+\b/;

export function isNameLike(label: string): boolean {
  const name = label.replace(/ ?\(.*?\)/g, '');
  return (
    /^(?:\p{L}|\d+\p{L})/u.test(name) &&
    name.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !SENTENCE_CASE_PATTERN.test(name) &&
    !TITLE_PATTERN.test(name) &&
    !PARTICIPANT_FIELD_PATTERN.test(name)
  );
}

/**
 * Returns the elements of `labels` that are speakers. A label that does not look like a name
 * ("Project manager") counts only when it recurs.
 */
export function selectSpeakerLabels(labels: string[]): Set<string> {
  const labelCounts = new Map<string, number>();
  for (const label of labels) {
    labelCounts.set(label, (labelCounts.get(label) ?? 0) + 1);
  }

  const speakerEntries = [...labelCounts].filter(
    ([label, count]) =>
      !FIELD_LABEL_PATTERN.test(label) &&
      !CLAUSE_END_PATTERN.test(label) &&
      (count > 1 || isNameLike(label))
  );
  return new Set(speakerEntries.map(([label]) => label));
}
