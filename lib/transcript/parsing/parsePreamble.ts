import type { SpeechSegment } from '~/api/model/transcript';

const MAX_HEADER_LINE_COUNT = 10;

const NAME = "(?:[가-힣]{2,4}|\\p{Lu}[\\p{L}'-]*(?: \\p{Lu}[\\p{L}'-]*){0,2})";
const NAME_LIST = `${NAME}(?:, ?${NAME})*`;
const FULL_DATE = '\\d{4}(?:[./-]|년) ?\\d{1,2}(?:[./-]|월) ?\\d{1,2}';
/** A date, a weekday, a time or a duration, without other words. */
const TIME_DETAILS = '(?:[\\d .,:/()~년월화수목금토일요시간분초-]|오[전후]|[AP]M)*';

/** `2027.01.13 수 오후 2:03 ・ 32분 10초`, between the title and the attendees. */
const CLOVA_DATE_LINE_PATTERN = new RegExp(`^${FULL_DATE}${TIME_DETAILS}[・·]${TIME_DETAILS}$`);
const CLOVA_ATTENDEE_LINE_PATTERN = new RegExp(`^${NAME_LIST}$`, 'u');

/** `Wed, Jan 13, 2027 2:03PM • 32:10`, below the title. */
const OTTER_DATE_LINE_PATTERN = /^\w{3}, [\w ,/]+ \d{1,2}:\d\d ?[AP]M • [\d:]+$/;
/** Otter writes the value of these fields on the following line. */
const OTTER_FIELD_NAMES = ['SUMMARY KEYWORDS', 'SPEAKERS'];

/** Lines that describe the file or the meeting, in an export of any app. */
const METADATA_LINE_PATTERNS = [
  /^WEBVTT(?: |$)/,
  /^(?:title|subject|location|제목|장소) ?[:：]/i,
  new RegExp(`^(?:[Aa]ttendees|[Pp]articipants|참[석가여]자|작성자) ?[:：] ?${NAME_LIST}$`, 'u'),
  new RegExp(`^(?:date|time|duration|일시|일자|날짜|시간|작성일) ?[:：]${TIME_DETAILS}$`, 'i'),
];
const DATE_LINE_PATTERN = new RegExp(`^${FULL_DATE}${TIME_DETAILS}$`);

/** Returns how many of `lines` are a CLOVA Note header, an Otter header or an opening date. */
function countHeaderLines(lines: string[]): number {
  const [firstLine = '', secondLine = '', thirdLine = ''] = lines;
  if (CLOVA_DATE_LINE_PATTERN.test(secondLine)) {
    return CLOVA_ATTENDEE_LINE_PATTERN.test(thirdLine) ? 3 : 2;
  }
  if (OTTER_DATE_LINE_PATTERN.test(secondLine)) {
    let lineCount = 2;
    while (OTTER_FIELD_NAMES.includes(lines[lineCount] ?? '')) {
      lineCount += 2;
    }
    return lineCount;
  }
  return DATE_LINE_PATTERN.test(firstLine) ? 1 : 0;
}

function isMetadataLine(line: string, lineIndex: number): boolean {
  return (
    lineIndex < MAX_HEADER_LINE_COUNT &&
    METADATA_LINE_PATTERNS.some((pattern) => pattern.test(line))
  );
}

/**
 * Parses the non-blank lines before the first turn as speech without a speaker. Only a recognised
 * header is omitted: a title of no known format cannot be told from unpunctuated speech.
 */
export function parsePreamble(lines: string[]): SpeechSegment[] {
  return lines
    .slice(countHeaderLines(lines))
    .filter((line, lineIndex) => !isMetadataLine(line, lineIndex))
    .map((text) => ({ speakerLabel: '', startMs: 0, endMs: 0, text }));
}
