import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';

import { paginateSegments } from './paginateSegments';

function createTranscript(segmentCount, text) {
  return range(segmentCount).map((index) => ({
    index,
    speakerLabel: 'SPK0',
    startMs: 0,
    endMs: 0,
    text,
    translation: null,
  }));
}

describe('paginateSegments', () => {
  it('starts a page every 200 short segments', () => {
    expect(paginateSegments(createTranscript(401, '네'))).toMatchObject([
      { id: '0', firstSegmentIndex: 0 },
      { id: '1', firstSegmentIndex: 200 },
      { id: '2', firstSegmentIndex: 400 },
    ]);
  });

  it('keeps a page of long segments under 128 KiB', () => {
    const pages = paginateSegments(createTranscript(200, '가'.repeat(LIMITS.segmentTextLength)));

    const byteCounts = pages.map((page) => Buffer.byteLength(JSON.stringify(page)));
    expect(Math.max(...byteCounts)).toBeLessThan(128 * 1024);
  });

  it('keeps every segment in order', () => {
    const segments = createTranscript(450, '가'.repeat(300));

    expect(paginateSegments(segments).flatMap((page) => page.segments)).toEqual(segments);
  });
});
