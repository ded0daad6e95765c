const TIMESTAMP = '((?:\\d{1,3}:)?\\d{1,2}:\\d{1,2})[.,](\\d{1,3})\\d*';
const CUE_SETTING = ' (?:vertical|line|position|size|align|region|[XY][12]):\\S+';
const TIMING_LINE_PATTERN = new RegExp(`^${TIMESTAMP} ?--> ?${TIMESTAMP}(?:${CUE_SETTING})*`);

/** A cue number, or a Teams identifier such as `0f1e…/12-0`. */
const GENERATED_IDENTIFIER_PATTERN = /^(?:\d+|[\da-f]{8}-[\w/-]+)$/i;
const METADATA_BLOCK_PATTERN = /^(?:(?:WEBVTT|NOTE)(?: |$)|STYLE$|REGION$)/;

export function isTimingLine(line = ''): boolean {
  return TIMING_LINE_PATTERN.test(line);
}

interface NonBlankLine {
  text: string;
  startsBlock: boolean;
  endsBlock: boolean;
}

/** Removes the WebVTT header, comments, styles and regions. */
function removeMetadataBlocks(lines: NonBlankLine[]): NonBlankLine[] {
  let isInMetadataBlock = false;
  return lines.filter(({ text, startsBlock }, index) => {
    if (isTimingLine(text) || isTimingLine(lines[index - 1]?.text)) {
      isInMetadataBlock = false;
    } else if (startsBlock) {
      isInMetadataBlock = METADATA_BLOCK_PATTERN.test(text);
    }
    return !isInMetadataBlock;
  });
}

/** The line before a timing line is either the cue's identifier or the previous cue's text. */
function removeCueIdentifiers(lines: NonBlankLine[]): NonBlankLine[] {
  const firstCueIndex = lines.findIndex(({ text }) => isTimingLine(text));
  const hasIdentifiers = GENERATED_IDENTIFIER_PATTERN.test(lines[firstCueIndex - 1]?.text ?? '');

  const isIdentifier = ({ text, startsBlock, endsBlock }: NonBlankLine, index: number): boolean => {
    if (!isTimingLine(lines[index + 1]?.text) || isTimingLine(text)) {
      return false;
    }
    if (startsBlock !== endsBlock) {
      return startsBlock;
    }
    // The file has no blank lines, or one after every line, so only the text can decide.
    return hasIdentifiers && GENERATED_IDENTIFIER_PATTERN.test(text);
  };
  return lines.filter((line, index) => !isIdentifier(line, index));
}

/** Returns the non-blank lines that are neither metadata nor cue identifiers. */
export function getContentLines(lines: string[]): string[] {
  const nonBlankLines = lines.flatMap((text, index) =>
    text === '' ? [] : { text, startsBlock: !lines[index - 1], endsBlock: !lines[index + 1] }
  );
  return removeMetadataBlocks(removeCueIdentifiers(nonBlankLines)).map(({ text }) => text);
}

function formatTimestamp(clockTime = '', fraction = ''): string {
  return `${clockTime},${fraction.padEnd(3, '0')}`;
}

function formatCueLine(line: string, nextLine: string | undefined): string[] {
  const match = TIMING_LINE_PATTERN.exec(line);
  if (!match) {
    return [line];
  }

  const [timing, start, startFraction, end, endFraction] = match;
  const timestamps = [formatTimestamp(start, startFraction), formatTimestamp(end, endFraction)];
  const cueStartLines = ['', timestamps.join(' --> ')];

  const trailingText = line.slice(timing.length);
  if (trailingText !== '') {
    return [...cueStartLines, trailingText];
  }

  const isEmptyCue = nextLine === undefined || isTimingLine(nextLine);
  return isEmptyCue ? [] : cueStartLines;
}

/**
 * Joins content lines, starting at a timing line, into the only form that the subtitle parser
 * reads correctly: one blank line between cues, three-digit milliseconds and no empty cue.
 */
export function formatStrictSrt(cueLines: string[]): string {
  return cueLines.flatMap((line, index) => formatCueLine(line, cueLines[index + 1])).join('\n');
}
