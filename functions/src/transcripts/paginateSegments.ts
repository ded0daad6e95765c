import type { TranscriptPage, TranscriptSegment } from '~/api/model/transcript';

const MAX_PAGE_SEGMENT_COUNT = 200;

/** Leaves most of Firestore's 1 MiB document limit for translations and corrections. */
const MAX_PAGE_TEXT_BYTES = 96 * 1024;

/** Groups `segments` into pages. A page's `id` is its index. */
export function paginateSegments(segments: TranscriptSegment[]): TranscriptPage[] {
  const pages: TranscriptPage[] = [];
  let pageTextBytes = 0;

  for (const segment of segments) {
    const textBytes = Buffer.byteLength(segment.text);
    const page = pages.at(-1);
    if (
      page &&
      page.segments.length < MAX_PAGE_SEGMENT_COUNT &&
      pageTextBytes + textBytes <= MAX_PAGE_TEXT_BYTES
    ) {
      page.segments.push(segment);
      pageTextBytes += textBytes;
    } else {
      const id = String(pages.length);
      pages.push({ id, firstSegmentIndex: segment.index, segments: [segment] });
      pageTextBytes = textBytes;
    }
  }
  return pages;
}
