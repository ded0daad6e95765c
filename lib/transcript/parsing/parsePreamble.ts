import type { SpeechSegment } from '~/api/model/transcript';

const MAX_HEADER_LINE_COUNT = 10;
const MAX_HEADER_LINE_LENGTH = 120;

/** Sentence punctuation, or a polite Korean verb ending. "Dr." and "1." end no sentence. */
const SENTENCE_END_PATTERN =
  /[?!。？！…]|(?:[가-힣]|[a-z]{5})\.(?!\w)|(?:\D\.|니[다까]|[어아해세에예게네데고까나가]요|죠)$/;

/** Otter writes the value of these header fields on the following line. */
const OTTER_FIELD_NAMES = ['SUMMARY KEYWORDS', 'SPEAKERS'];

function isSpeech(line: string): boolean {
  return line.length > MAX_HEADER_LINE_LENGTH || SENTENCE_END_PATTERN.test(line);
}

/**
 * Parses the non-blank lines before the first turn. The title, date and participant lines that
 * precede the first sentence are dropped; the rest is speech without a speaker.
 */
export function parsePreamble(lines: string[]): SpeechSegment[] {
  const speechIndex = lines.findIndex(
    (line, index) => isSpeech(line) && !OTTER_FIELD_NAMES.includes(lines[index - 1] ?? '')
  );
  const headerLineCount = speechIndex === -1 ? lines.length : speechIndex;

  return lines
    .slice(headerLineCount > MAX_HEADER_LINE_COUNT ? 0 : headerLineCount)
    .map((text) => ({ speakerLabel: '', startMs: 0, endMs: 0, text }));
}
