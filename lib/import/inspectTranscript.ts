import { attempt, compact, uniq } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';

import { parseTranscript } from '../transcript/parseTranscript';
import type { ByteSource, FileRejection, TranscriptContent } from './types';

const HEADER_BYTES = 4096;

/** PDF, RTF, HTML, XML and JSON can be valid UTF-8, and their markup would be imported as speech. */
const MARKUP_SIGNATURE_PATTERN = /^\s*(?:%PDF-|\{\\rtf|<(?:\?xml|!doctype|html)|[{[]\s*["{])/i;

/** A zero byte marks a binary file, unless the file starts with a UTF-16 byte order mark. */
function isPlainText(header: Uint8Array): boolean {
  const hasUtf16Mark = [0xfe, 0xff].every((byte) => header.subarray(0, 2).includes(byte));
  const isBinary = header.includes(0) && !hasUtf16Mark;
  return !isBinary && !MARKUP_SIGNATURE_PATTERN.test(new TextDecoder().decode(header));
}

export async function inspectTranscript(
  file: ByteSource
): Promise<TranscriptContent | FileRejection> {
  if (!isPlainText(await file.readBytes(0, HEADER_BYTES))) {
    return { kind: 'rejection', cause: 'unsupported' };
  }
  if (file.byteCount > LIMITS.transcriptFileBytes) {
    return { kind: 'rejection', cause: 'text-too-large' };
  }
  const bytes = await file.readBytes(0, file.byteCount);
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) {
    return { kind: 'rejection', cause: 'not-utf8' };
  }

  const segments = parseTranscript(text);
  const speakerLabels = uniq(segments.map(({ speakerLabel }) => speakerLabel));
  if (segments.length === 0) {
    return { kind: 'rejection', cause: text.trim() === '' ? 'empty' : 'no-speech' };
  }
  if (segments.length > LIMITS.importedSegmentCount) {
    return { kind: 'rejection', cause: 'too-many-segments' };
  }
  if (speakerLabels.length > LIMITS.speakerCount) {
    return { kind: 'rejection', cause: 'too-many-speakers' };
  }
  return {
    kind: 'transcript',
    text,
    segmentCount: segments.length,
    speakerLabels: compact(speakerLabels),
  };
}
